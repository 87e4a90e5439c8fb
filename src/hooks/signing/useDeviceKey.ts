import { useState } from 'react';

import { useSigningKeys } from './useSigningKeys';
import type { Bytes } from '../../device/fileAccess';
import { createKeyEnroller, registerKey } from '../../services/signingService';
import { useDevice } from '../useAppParts';
import { useSession } from '../useSession';

/** `discarded`: the user has asked for a new key in place of the stored one. */
type NewKeyReason = 'missing' | 'revoked' | 'discarded';

/** This device's signing key: whether a new one is needed, and access to the secret key. */
export function useDeviceKey() {
  const { keyVault } = useDevice();
  const { user } = useSession();
  const { registeredKeys, storedPublicKey } = useSigningKeys();
  const [prompt] = useState(() => keyVault.createPrompt(user));
  const [enrollKey] = useState(() => createKeyEnroller(keyVault, prompt));
  const [isDiscarded, setIsDiscarded] = useState(false);
  const registration = registeredKeys.data?.find((key) => key.publicKey === storedPublicKey.data);
  const newKeyReason = getNewKeyReason();

  function getNewKeyReason(): NewKeyReason | null {
    if (isDiscarded) return 'discarded';
    // A read error says nothing about the key, and must never lead to its replacement.
    if (storedPublicKey.isError) return null;
    if (storedPublicKey.data === null) return 'missing';
    return registration?.revokedAt ? 'revoked' : null;
  }

  async function unlockStoredKey(): Promise<Bytes | null> {
    const secretKey = await prompt.unlockKey();
    if (secretKey && registeredKeys.data && !registration) await registerKey(keyVault, secretKey);
    return secretKey;
  }

  async function replaceStoredKey(): Promise<Bytes | null> {
    const secretKey = await enrollKey(storedPublicKey.data);
    if (secretKey) setIsDiscarded(false);
    return secretKey;
  }

  return {
    prompt,
    isLoading: storedPublicKey.isPending,
    isUnreadable: storedPublicKey.isError && !isDiscarded,
    newKeyReason,
    /** Resolves to null if the user cancels. */
    getSecretKey: newKeyReason ? replaceStoredKey : unlockStoredKey,
    setIsDiscarded,
    refetch: () => storedPublicKey.refetch(),
  };
}
