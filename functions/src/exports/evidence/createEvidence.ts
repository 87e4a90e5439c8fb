import { type Evidence, type EvidenceParticipant, evidenceSchema } from './evidenceSchema';
import {
  type SentRound,
  type SigningRecords,
  type VerifiedRound,
  verifyRound,
} from './signingRecords';
import { expandGuestView, toGuestView } from '../../../../core/engine/guestView';
import { listParticipants } from '../../../../core/engine/selectors';
import { assertThat } from '../../../../core/errors';
import type { AuditEvent } from '../../../../core/schemas/auditEvent';
import type { DocumentState } from '../../../../core/schemas/document';
import type { Signature } from '../../../../core/schemas/signature';
import type { Person } from '../../../../core/schemas/user';
import { getKeyFingerprint } from '../../../../core/signing/ed25519';

const ROLES_BY_ACTION = { sent: 'initiator', approved: 'coordinator', signed: 'signer' } as const;

/** All that an export states. Throws `evidence_invalid` unless `records` support it. */
export function createEvidence(
  state: DocumentState & SentRound,
  records: SigningRecords,
  exportedAt: number,
): Evidence {
  const verified = verifyRound(state, records);
  assertThat(verified?.isFullySigned, 'evidence_invalid');
  assertThat(state.title === findLoggedTitle(records.events), 'evidence_invalid');

  const { signatures } = verified;
  const keys = records.keys
    .filter((key) => signatures.some(({ publicKey }) => publicKey === key.publicKey))
    .map((key) => ({ ...key, fingerprint: getKeyFingerprint(key.publicKey) }));

  // Parsing drops unpublished fields, and checks the stored values that the pack's commands contain.
  const parsed = evidenceSchema.safeParse({
    format: 'quillane-evidence',
    version: 1,
    exportedAt,
    document: state,
    participants: [...listActors(state, verified), ...listObservers(state)],
    signatures,
    keys,
    audit: records,
  } satisfies Evidence);
  assertThat(parsed.success, 'evidence_invalid');
  return parsed.data;
}

/** Built from the guest view alone. The history is checked as for a member, and then left out. */
export function createGuestEvidence(
  state: DocumentState,
  records: SigningRecords,
  exportedAt: number,
): Evidence {
  const { file, ...guestState } = expandGuestView(toGuestView(state));
  assertThat(file, 'file_missing', `Document ${state.id} has no file`);
  return { ...createEvidence({ ...guestState, file }, records, exportedAt), audit: null };
}

function findLoggedTitle(events: AuditEvent[]): string | null | undefined {
  return events.findLast(({ action }) => action === 'created' || action === 'edited')?.detail;
}

/** Those who acted, in the order and with the names and positions that the audit chain records. */
function listActors(
  state: DocumentState,
  { events, signatures }: VerifiedRound,
): EvidenceParticipant[] {
  return events.flatMap((event) => {
    const { action, userId, userName, userPosition, isGuest, onBehalfOf, at, detail } = event;
    if (action !== 'sent' && action !== 'approved' && action !== 'signed') return [];
    const signature =
      action === 'signed' ? signatures.find((stored) => stored.signature === detail) : undefined;
    return {
      userId,
      fullName: userName,
      position: userPosition,
      isGuest,
      onBehalfOf,
      role: ROLES_BY_ACTION[action],
      action,
      at: signature?.signedAt ?? at,
      signatureNumber: signature ? signatures.indexOf(signature) + 1 : null,
      email: signature?.email,
      placement: signature && findPlacement(state, signatures, signature),
    };
  });
}

/** One person can sign in several steps: their nth signature belongs to their nth turn as a signer. */
function findPlacement(state: DocumentState, signatures: Signature[], signature: Signature) {
  const isSamePerson = ({ userId }: Person) => userId === signature.userId;
  const turns = listParticipants(state).filter(({ role }) => role === 'signer');
  return turns.filter(isSamePerson)[signatures.filter(isSamePerson).indexOf(signature)]?.placement;
}

function listObservers(state: DocumentState): EvidenceParticipant[] {
  const observers = listParticipants(state).filter(({ role }) => role === 'observer');
  const observersById = new Map(observers.map((observer) => [observer.userId, observer]));
  return [...observersById.values()].map((observer) => ({
    ...observer,
    action: null,
    at: null,
    signatureNumber: null,
  }));
}
