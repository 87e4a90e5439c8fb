import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDeviceKey } from './useDeviceKey';
import { hasErrorCode } from '../../../core/errors';
import { createUnlockFormSchema, type UnlockRequirements } from '../../../core/schemas/unlockForm';
import { DeviceError } from '../../device/DeviceError';
import type { Bytes } from '../../device/fileAccess';
import { useAction } from '../useAction';
import { useSession } from '../useSession';

export type UnlockFlow = ReturnType<typeof useUnlockFlow>;

function isWrongPassphrase(error: unknown): boolean {
  return error instanceof DeviceError && error.messageKey === 'validation.passphraseWrong';
}

/**
 * The steps between a tap on Sign and `sign`: consent, passphrase or screen lock, and a new key
 * where one is needed. The secret key is erased from memory when `sign` settles.
 */
export function useUnlockFlow(sign: (secretKey: Bytes) => Promise<void>) {
  const { user } = useSession();
  const deviceKey = useDeviceKey();
  // Fixed at mount, so that the form does not change when the first key is registered.
  const [needsConsent] = useState(user.publicKey === '');
  const passphraseKind = deviceKey.newKeyReason ? 'new' : 'existing';
  const requirements: UnlockRequirements = {
    passphrase: deviceKey.protection === 'passphrase' ? passphraseKind : 'none',
    needsConsent,
  };
  const form = useForm({
    resolver: zodResolver(createUnlockFormSchema(requirements)),
    defaultValues: { passphrase: '', repeatedPassphrase: '', hasConsented: false },
  });

  async function unlockAndSign(passphrase: string): Promise<void> {
    try {
      const secretKey = await deviceKey.getSecretKey(passphrase);
      if (secretKey) await sign(secretKey).finally(() => secretKey.fill(0));
    } finally {
      await deviceKey.refetch();
    }
  }

  const action = useAction(unlockAndSign, {
    onError(error) {
      if (!isWrongPassphrase(error)) return;
      form.setError('passphrase', { message: 'passphraseWrong' }, { shouldFocus: true });
    },
  });

  function submit(): void {
    void form.handleSubmit(({ passphrase }) => action.run(passphrase))();
  }

  function setIsKeyDiscarded(isDiscarded: boolean): void {
    if (action.isBusy) return;
    deviceKey.setIsDiscarded(isDiscarded);
    form.reset();
    action.reset();
  }

  return {
    deviceKey,
    requirements,
    control: form.control,
    isBusy: action.isBusy,
    error: isWrongPassphrase(action.error) ? null : action.error,
    needsReauthentication: hasErrorCode(action.error, 'recent_sign_in_required'),
    submit,
    clearError: action.reset,
    setIsKeyDiscarded,
  };
}
