import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { publicKeySchema } from '../../../core/schemas/signature';
import { decodeBase64, derivePublicKey, encodeBase64 } from '../../../core/signing/ed25519';
import { DeviceError } from '../DeviceError';
import type { Bytes } from '../fileAccess';

/** OWASP's figure for PBKDF2-HMAC-SHA256. Each record stores its own count, so this can be raised. */
const ITERATION_COUNT = 600_000;
const SALT_BYTES = 16;
const IV_BYTES = 12;

export const encryptedKeySchema = z.object({
  publicKey: publicKeySchema,
  iterationCount: z.int().positive(),
  salt: z.base64(),
  iv: z.base64(),
  ciphertext: z.base64(),
});
type EncryptedKey = z.infer<typeof encryptedKeySchema>;

async function deriveEncryptionKey(passphrase: string, salt: Bytes, iterations: number) {
  // Keyboards differ in how they compose the same accented letter.
  const passphraseBytes = utf8ToBytes(passphrase.normalize('NFKC'));
  return crypto.subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations },
    await crypto.subtle.importKey('raw', passphraseBytes, 'PBKDF2', false, ['deriveKey']),
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
}

export async function encryptKey(secretKey: Bytes, passphrase: string): Promise<EncryptedKey> {
  const salt = crypto.getRandomValues(new Uint8Array(SALT_BYTES));
  const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
  const encryptionKey = await deriveEncryptionKey(passphrase, salt, ITERATION_COUNT);
  const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, encryptionKey, secretKey);
  return {
    publicKey: derivePublicKey(secretKey),
    iterationCount: ITERATION_COUNT,
    salt: encodeBase64(salt),
    iv: encodeBase64(iv),
    ciphertext: encodeBase64(new Uint8Array(ciphertext)),
  };
}

export async function decryptKey(encryptedKey: EncryptedKey, passphrase: string): Promise<Bytes> {
  const { iterationCount, salt, iv, ciphertext } = encryptedKey;
  const encryptionKey = await deriveEncryptionKey(passphrase, decodeBase64(salt), iterationCount);
  const algorithm = { name: 'AES-GCM', iv: decodeBase64(iv) };
  try {
    return new Uint8Array(
      await crypto.subtle.decrypt(algorithm, encryptionKey, decodeBase64(ciphertext)),
    );
  } catch (cause) {
    throw new DeviceError('validation.passphraseWrong', { cause });
  }
}
