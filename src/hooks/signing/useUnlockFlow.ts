import { useEffect } from 'react';

import { useDeviceKey } from './useDeviceKey';
import { hasErrorCode } from '../../../core/errors';
import { precomputeSigningTable } from '../../../core/signing/ed25519';
import type { Bytes } from '../../device/fileAccess';
import { yieldToEvents } from '../../utils/yieldToEvents';
import { useAction } from '../useAction';

export type UnlockFlow = ReturnType<typeof useUnlockFlow>;

/**
 * The steps between a tap on Sign and `sign`: the device's prompt, and a new key where one is
 * needed. The secret key is erased from memory when `sign` settles.
 */
export function useUnlockFlow(sign: (secretKey: Bytes) => Promise<void>) {
  const deviceKey = useDeviceKey();
  // While the signer reads the sheet, and not after their tap.
  useEffect(() => void yieldToEvents().then(precomputeSigningTable), []);

  const action = useAction(async () => {
    try {
      const secretKey = await deviceKey.getSecretKey();
      if (secretKey) await sign(secretKey).finally(() => secretKey.fill(0));
    } finally {
      await deviceKey.refetch();
    }
  });

  function setIsKeyDiscarded(isDiscarded: boolean): void {
    if (action.isBusy) return;
    deviceKey.setIsDiscarded(isDiscarded);
    action.reset();
  }

  return {
    deviceKey,
    isBusy: action.isBusy,
    error: action.error,
    needsReauthentication: hasErrorCode(action.error, 'recent_sign_in_required'),
    submit: () => action.run(),
    clearError: action.reset,
    setIsKeyDiscarded,
  };
}
