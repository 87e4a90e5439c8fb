import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Lower-case hex SHA-256 of short text. Files are hashed natively, which is far faster on a phone. */
export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/** Groups of eight digits, so that people can compare a hash and it can wrap. */
export function formatHash(hash: string): string {
  return hash.replace(/.{8}(?!$)/g, '$& ');
}
