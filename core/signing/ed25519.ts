import * as ed25519 from '@noble/ed25519';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { decode, encode } from 'base64-arraybuffer';

import { publicKeySchema, signatureValueSchema } from '../schemas/signature';

// Hermes has no WebCrypto, so the synchronous API needs a JavaScript SHA-512.
ed25519.hashes.sha512 = sha512;

export const SECRET_KEY_BYTES = 32;
const POINT_BYTES = 32;
const GROUP_ORDER = ed25519.Point.CURVE().n;

export function encodeBase64(bytes: Uint8Array): string {
  return encode(Uint8Array.from(bytes).buffer);
}

export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(decode(text));
}

/** The library builds its table of the base point at first use, which costs many signatures' time. */
export function precomputeSigningTable(): void {
  ed25519.Point.BASE.multiply(2n);
}

export function derivePublicKey(secretKey: Uint8Array): string {
  return encodeBase64(ed25519.getPublicKey(secretKey));
}

export function signMessage(message: Uint8Array, secretKey: Uint8Array): string {
  return encodeBase64(ed25519.sign(message, secretKey));
}

/**
 * Checks [S]B = R + [k]A, the cofactorless equation of RFC 8032, section 5.1.7, as OpenSSL does. The
 * library's own check is cofactored: it accepts an R with a small-order part, which OpenSSL rejects.
 */
export function verifyMessage(message: Uint8Array, signature: string, publicKey: string): boolean {
  const isWellFormed =
    signatureValueSchema.safeParse(signature).success &&
    publicKeySchema.safeParse(publicKey).success;
  if (!isWellFormed) return false;

  const keyBytes = decodeBase64(publicKey);
  const signatureBytes = decodeBase64(signature);
  const encodedR = signatureBytes.subarray(0, POINT_BYTES);
  const pointA = decodePoint(keyBytes);
  const pointR = decodePoint(encodedR);
  const scalarS = decodeLittleEndian(signatureBytes.subarray(POINT_BYTES));
  // Under a small-order key, one signature matches every message.
  if (!pointA || pointA.isSmallOrder() || !pointR || scalarS >= GROUP_ORDER) return false;

  const scalarK =
    decodeLittleEndian(sha512(concatBytes(encodedR, keyBytes, message))) % GROUP_ORDER;
  // `false` selects variable-time multiplication, which suits public scalars and allows zero.
  return ed25519.Point.BASE.multiply(scalarS, false).equals(
    pointR.add(pointA.multiply(scalarK, false)),
  );
}

/** Whether `publicKey` is a point of the prime-order subgroup, as every derived key is. */
export function isValidPublicKey(publicKey: string): boolean {
  const point = decodePoint(decodeBase64(publicKey));
  return point !== null && !point.isSmallOrder() && point.isTorsionFree();
}

/** Null unless `bytes` are the canonical encoding of a point of the curve. */
function decodePoint(bytes: Uint8Array): ed25519.Point | null {
  try {
    return ed25519.Point.fromBytes(bytes);
  } catch {
    return null;
  }
}

function decodeLittleEndian(bytes: Uint8Array): bigint {
  return BigInt(`0x${bytesToHex(Uint8Array.from(bytes).reverse())}`);
}

/** Hex SHA-256 of the 32 raw key bytes. */
export function getKeyFingerprint(publicKey: string): string {
  return bytesToHex(sha256(decodeBase64(publicKey)));
}

export function getSigningKeyId(userId: string, publicKey: string): string {
  return `${userId}_${getKeyFingerprint(publicKey)}`;
}
