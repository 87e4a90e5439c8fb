import { getRandomValues, randomUUID } from 'expo-crypto';

import { callServer } from './callService';
import { createIdempotentCaller } from './idempotentCaller';
import { getServerTime } from './serverClock';
import { hasErrorCode } from '../../core/errors';
import { signDocument } from '../../core/signing/documentSignature';
import { derivePublicKey, SECRET_KEY_BYTES } from '../../core/signing/ed25519';
import type { Bytes } from '../device/fileAccess';
import type { KeyPrompt, KeyVault } from '../device/keyVault';

/** The round and file hash that the signer saw. */
interface SignatureTarget {
  documentId: string;
  round: number;
  sha256: string;
  batchId?: string;
}

/**
 * Returns a function that signs and sends. While a request's outcome is unknown, the same target
 * gets the same signature and `requestId`, so a retry after a lost reply stores one signature.
 */
export function createSignatureSender() {
  const sendCall = createIdempotentCaller();
  return async function sendSignature(target: SignatureTarget, secretKey: Bytes): Promise<void> {
    const sendRequest = () =>
      sendCall('act', { ...target, action: 'sign' }, () => ({
        signature: signDocument({ ...target, signedAt: getServerTime() }, secretKey),
      }));
    try {
      await sendRequest();
    } catch (error) {
      if (!hasErrorCode(error, 'signature_time_invalid')) throw error;
      // The signature of a request that never arrived has expired. The next request signs again.
      await sendRequest();
    }
  };
}

/** The server ignores a key that it already has. It revokes `replacedPublicKey` in the same commit. */
export function registerKey(
  vault: KeyVault,
  secretKey: Bytes,
  replacedPublicKey?: string | null,
): Promise<void> {
  return callServer('registerKey', {
    requestId: randomUUID(),
    publicKey: derivePublicKey(secretKey),
    deviceName: vault.getDeviceName(),
    replacedPublicKey,
  });
}

/**
 * Returns a function that gives the user a new key on this device, or null if they cancel. The key
 * replaces the stored one only after the server has accepted it.
 */
export function createKeyEnroller(vault: KeyVault, prompt: KeyPrompt) {
  // A failed attempt may have registered its key, so the next attempt continues with that key.
  let unsavedKey: Bytes | null = null;

  return async function enrollKey(replacedPublicKey?: string | null): Promise<Bytes | null> {
    const saveKey = await prompt.authorizeNewKey();
    if (!saveKey) return null;
    // `getRandomBytes` can fall back to `Math.random` in a development build.
    const secretKey = unsavedKey ?? getRandomValues(new Uint8Array(SECRET_KEY_BYTES));
    unsavedKey = secretKey;
    await registerKey(vault, secretKey, replacedPublicKey);
    await saveKey(secretKey);
    unsavedKey = null;
    return secretKey;
  };
}
