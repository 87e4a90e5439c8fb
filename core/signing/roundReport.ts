import { listEventsWithoutSignature, type SignatureVerdict } from './verification';
import { listParticipants } from '../engine/selectors';
import type { UnchainedEvent } from '../schemas/auditEvent';
import type { Round } from '../schemas/document';
import type { PersonLabel } from '../schemas/user';

export type RoundDefinition = Pick<Round, 'round' | 'file' | 'steps'>;

/** A signature that the history or the route records, and that no signature record backs. */
interface MissingSignature extends PersonLabel {
  userId: string;
  signedAt: number | null;
}

export interface RoundReport {
  round: number;
  expectedSha256: string;
  /** Computed from the fetched file. Null if the reader may not open this round's file. */
  fileSha256: string | null;
  verdicts: SignatureVerdict[];
  missingSignatures: MissingSignature[];
  /** Signers on the route who have not signed. */
  unsignedSigners: PersonLabel[];
}

interface RoundFindings {
  fileSha256: string | null;
  verdicts: SignatureVerdict[];
  /** Only events that were committed before the signatures were read. */
  events: UnchainedEvent[];
}

export function createRoundReport(
  { round, file, steps }: RoundDefinition,
  { fileSha256, verdicts, events }: RoundFindings,
): RoundReport {
  const signers = listParticipants({ steps }).filter(({ role }) => role === 'signer');
  const signatures = verdicts.map(({ signature }) => signature);
  // An altered record also leaves its event unmatched. Its own verdict already reports that.
  const alteredSignerIds = verdicts
    .filter(({ checks }) => !checks.isInAuditLog)
    .map(({ signature }) => signature.userId);

  const missingByEvent = listEventsWithoutSignature(events, signatures)
    .filter((event) => event.round === round && !alteredSignerIds.includes(event.userId))
    .map(({ userId, userName, isGuest, onBehalfOf, at }) => ({
      userId,
      fullName: userName,
      isGuest,
      onBehalfOf,
      signedAt: at,
    }));
  const reportedIds = [...signatures, ...missingByEvent].map(({ userId }) => userId);
  const unreportedSigners = signers.filter(({ userId }) => !reportedIds.includes(userId));
  const missingByRoute = unreportedSigners
    .filter(({ state }) => state === 'signed')
    .map(({ userId, fullName, isGuest, onBehalfOf, actedAt }) => ({
      userId,
      fullName,
      isGuest,
      onBehalfOf,
      signedAt: actedAt,
    }));

  return {
    round,
    expectedSha256: file.sha256,
    fileSha256,
    verdicts,
    missingSignatures: [...missingByEvent, ...missingByRoute],
    unsignedSigners: signers.filter(({ state }) => state !== 'signed'),
  };
}

export function hasFileChanged({ fileSha256, expectedSha256 }: RoundReport): boolean {
  return fileSha256 !== null && fileSha256 !== expectedSha256;
}

export function countInvalidSignatures({ verdicts, missingSignatures }: RoundReport): number {
  return verdicts.filter(({ isValid }) => !isValid).length + missingSignatures.length;
}
