import { MINUTE_MS } from '../durations';
import { verifyDocumentSignature } from './documentSignature';
import type { UnchainedEvent } from '../schemas/auditEvent';
import type { KeyValidity, Signature } from '../schemas/signature';

/** Server instances differ in their clocks, and a revocation is timed before it commits. */
const SERVER_TIME_TOLERANCE_MS = MINUTE_MS;

export interface SignatureEvidence {
  /** SHA-256 of the file of the signature's round. */
  fileSha256: string;
  /** Registered keys of the document's signers. */
  keys: KeyValidity[];
  /** The document's audit events. `verifyAuditChain` checks them separately. */
  events: UnchainedEvent[];
}

export interface SignatureChecks {
  matchesFile: boolean;
  /** The Ed25519 signature verifies under its public key. */
  isAuthentic: boolean;
  /** The key was registered to the signer, and not revoked, when the server took the signature. */
  wasKeyActive: boolean;
  /** A `signed` event holds this signature value, under the same signer, name, position and delegator. */
  isInAuditLog: boolean;
}

export interface SignatureVerdict {
  signature: Signature;
  isValid: boolean;
  checks: SignatureChecks;
}

export function verifySignature(
  signature: Signature,
  { fileSha256, keys, events }: SignatureEvidence,
): SignatureVerdict {
  const signedEvent = events.find((event) => isEventOfSignature(event, signature));
  const key = keys.find(
    ({ userId, publicKey }) => userId === signature.userId && publicKey === signature.publicKey,
  );
  // A key's dates are server times, like the event's. `signedAt` is a device time, and may be minutes off.
  const acceptedAt = signedEvent?.at ?? signature.signedAt;

  const checks = {
    matchesFile: signature.sha256 === fileSha256,
    isAuthentic: verifyDocumentSignature(signature),
    wasKeyActive: key !== undefined && isKeyActiveAt(key, acceptedAt),
    isInAuditLog: signedEvent !== undefined,
  };
  return { signature, checks, isValid: Object.values(checks).every(Boolean) };
}

/** The `signed` events whose signature record has been deleted or altered. */
export function listEventsWithoutSignature(
  events: UnchainedEvent[],
  signatures: Signature[],
): UnchainedEvent[] {
  return events.filter(
    (event) =>
      event.action === 'signed' &&
      !signatures.some((signature) => isEventOfSignature(event, signature)),
  );
}

function isEventOfSignature(event: UnchainedEvent, signature: Signature): boolean {
  return (
    event.action === 'signed' &&
    event.detail === signature.signature &&
    event.documentId === signature.documentId &&
    event.round === signature.round &&
    event.userId === signature.userId &&
    event.userName === signature.fullName &&
    event.userPosition === signature.position &&
    event.onBehalfOf?.userId === signature.onBehalfOf?.userId &&
    event.onBehalfOf?.fullName === signature.onBehalfOf?.fullName &&
    event.onBehalfOf?.position === signature.onBehalfOf?.position
  );
}

function isKeyActiveAt({ createdAt, revokedAt }: KeyValidity, time: number): boolean {
  return (
    time >= createdAt - SERVER_TIME_TOLERANCE_MS &&
    (revokedAt === null || time <= revokedAt + SERVER_TIME_TOLERANCE_MS)
  );
}
