import { utf8ToBytes } from '@noble/hashes/utils.js';

import { MINUTE_MS } from '../durations';
import { derivePublicKey, getKeyFingerprint, signMessage, verifyMessage } from './ed25519';
import type { DeviceSignature } from '../schemas/signature';

/** Largest accepted difference between `signedAt` and the server's clock. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface SignedContent {
  documentId: string;
  sha256: string;
  signedAt: number;
}

function formatSignedMessage({ documentId, sha256, signedAt }: SignedContent): string {
  return `${documentId}|${sha256}|${signedAt}`;
}

export function signDocument(content: SignedContent, secretKey: Uint8Array): DeviceSignature {
  return {
    signature: signMessage(utf8ToBytes(formatSignedMessage(content)), secretKey),
    publicKey: derivePublicKey(secretKey),
    signedAt: content.signedAt,
  };
}

export function verifyDocumentSignature(signed: SignedContent & DeviceSignature): boolean {
  return verifyMessage(
    utf8ToBytes(formatSignedMessage(signed)),
    signed.signature,
    signed.publicKey,
  );
}

/** A copy of a signature has the id of the original, whoever submits it. */
export function getSignatureId(
  documentId: string,
  { signedAt, publicKey }: DeviceSignature,
): string {
  return `${documentId}_${signedAt}_${getKeyFingerprint(publicKey)}`;
}
