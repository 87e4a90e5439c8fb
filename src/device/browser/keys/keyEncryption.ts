import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { Passkey } from './passkey';
import { publicKeySchema } from '../../../../core/schemas/signature';
import { decodeBase64, derivePublicKey, encodeBase64 } from '../../../../core/signing/ed25519';
import type { Bytes } from '../../fileAccess';

/** OWASP's figure for PBKDF2-HMAC-SHA256. Each record stores its own count, so this can be raised. */
const ITERATION_COUNT = 600_000;
const SALT_BYTES = 16;
const IV_BYTES = 12;
const HKDF_INFO = utf8ToBytes('Quillane signing key');

const ciphertextSchema = z.object({
  publicKey: publicKeySchema,
  salt: z.base64(),
  iv: z.base64(),
  ciphertext: z.base64(),
});

/** A key under a passphrase has `iterationCount`, and a key under a passkey has `credentialId`. */
export const encryptedKeySchema = z.union([
  ciphertextSchema.extend({ iterationCount: z.int().positive() }),
  ciphertextSchema.extend({ credentialId: z.base64() }),
]);
export type EncryptedKey = z.infer<typeof encryptedKeySchema>;

type Protection = { iterationCount: number } | { credentialId: string };

export function encodePassphrase(passphrase: string): Bytes {
  // Keyboards differ in how they compose the same accented letter.
  return utf8ToBytes(passphrase.normalize('NFKC'));
}

/** A passphrase can be guessed, so it needs a slow derivation. A PRF output is 256 random bits. */
async function deriveEncryptionKey(keyMaterial: BufferSource, salt: Bytes, protection: Protection) {
  const algorithm =
    'iterationCount' in protection
      ? { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: protection.iterationCount }
      : { name: 'HKDF', hash: 'SHA-256', salt, info: HKDF_INFO };
  return crypto.subtle.deriveKey(
    algorithm,
    await crypto.subtle.importKey('raw', keyMaterial, algorithm.name, false, ['deriveKey']),
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
}

async function encryptKey(
  secretKey: Bytes,
  keyMaterial: BufferSource,
  protection: Protection,
): Promise<EncryptedKey> {
  const salt = crypto.getRandomValues(new Uint8Array(SALT_BYTES));
  const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
  const encryptionKey = await deriveEncryptionKey(keyMaterial, salt, protection);
  const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, encryptionKey, secretKey);
  return {
    ...protection,
    publicKey: derivePublicKey(secretKey),
    salt: encodeBase64(salt),
    iv: encodeBase64(iv),
    ciphertext: encodeBase64(new Uint8Array(ciphertext)),
  };
}

export function encryptWithPassphrase(secretKey: Bytes, passphrase: string): Promise<EncryptedKey> {
  return encryptKey(secretKey, encodePassphrase(passphrase), { iterationCount: ITERATION_COUNT });
}

export function encryptWithPasskey(secretKey: Bytes, passkey: Passkey): Promise<EncryptedKey> {
  return encryptKey(secretKey, passkey.prfOutput, { credentialId: passkey.credentialId });
}

/** `keyMaterial` is an encoded passphrase or a PRF output. Resolves to null if it is the wrong one. */
export async function decryptKey(
  encryptedKey: EncryptedKey,
  keyMaterial: BufferSource,
): Promise<Bytes | null> {
  const { salt, iv, ciphertext } = encryptedKey;
  const encryptionKey = await deriveEncryptionKey(keyMaterial, decodeBase64(salt), encryptedKey);
  return crypto.subtle
    .decrypt({ name: 'AES-GCM', iv: decodeBase64(iv) }, encryptionKey, decodeBase64(ciphertext))
    .then((plaintext) => new Uint8Array(plaintext))
    .catch(() => null);
}
