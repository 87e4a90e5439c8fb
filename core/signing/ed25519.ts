import * as ed25519 from '@noble/ed25519';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { decode, encode } from 'base64-arraybuffer';

import { publicKeySchema, signatureValueSchema } from '../schemas/signature';

// Hermes has no WebCrypto, so the synchronous API needs a JavaScript SHA-512.
ed25519.hashes.sha512 = sha512;

export const SECRET_KEY_BYTES = 32;

export function encodeBase64(bytes: Uint8Array): string {
  return encode(Uint8Array.from(bytes).buffer);
}

export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(decode(text));
}

export function derivePublicKey(secretKey: Uint8Array): string {
  return encodeBase64(ed25519.getPublicKey(secretKey));
}

export function signMessage(message: Uint8Array, secretKey: Uint8Array): string {
  return encodeBase64(ed25519.sign(message, secretKey));
}

export function verifyMessage(message: Uint8Array, signature: string, publicKey: string): boolean {
  const isWellFormed =
    signatureValueSchema.safeParse(signature).success &&
    publicKeySchema.safeParse(publicKey).success;
  if (!isWellFormed) return false;
  // ZIP-215 accepts small-order keys, for which one signature matches every message.
  return ed25519.verify(decodeBase64(signature), message, decodeBase64(publicKey), {
    zip215: false,
  });
}

/** Whether `publicKey` is a point of the prime-order subgroup, as every derived key is. */
export function isValidPublicKey(publicKey: string): boolean {
  try {
    const point = ed25519.Point.fromBytes(decodeBase64(publicKey));
    return !point.isSmallOrder() && point.isTorsionFree();
  } catch {
    // `fromBytes` throws for bytes that encode no point of the curve.
    return false;
  }
}

/** Hex SHA-256 of the 32 raw key bytes. */
export function getKeyFingerprint(publicKey: string): string {
  return bytesToHex(sha256(decodeBase64(publicKey)));
}

export function getSigningKeyId(userId: string, publicKey: string): string {
  return `${userId}_${getKeyFingerprint(publicKey)}`;
}
