import { isDeepStrictEqual } from 'node:util';

import { verifyAuditChain } from '../../../../core/audit/verifyChain';
import { listParticipants } from '../../../../core/engine/selectors';
import { querySignatures } from '../../../../core/queries/documentRecords';
import { queryAuditEventsUpTo } from '../../../../core/queries/exports';
import type { AuditEvent, AuditHead } from '../../../../core/schemas/auditEvent';
import type { DocumentState, Round } from '../../../../core/schemas/document';
import type { Participant } from '../../../../core/schemas/route';
import type { KeyValidity, Signature } from '../../../../core/schemas/signature';
import { listEventsWithoutSignature, verifySignature } from '../../../../core/signing/verification';
import type { StoreContext } from '../../server/context';
import { loadSignerKeys } from '../../signing/getSignerKeys';

export type SentRound = Pick<Round, 'round' | 'file' | 'steps'>;

export interface SigningRecords {
  head: AuditHead;
  /** In ascending order of `sequence`, up to `head`. */
  events: AuditEvent[];
  signatures: Signature[];
  keys: KeyValidity[];
}

export interface VerifiedRound {
  events: AuditEvent[];
  signatures: Signature[];
  isFullySigned: boolean;
}

export async function loadSigningRecords(
  context: StoreContext,
  { id: documentId, auditHead: head }: DocumentState,
): Promise<SigningRecords> {
  // One more than an intact document can have, so that a surplus record is read and detected.
  const limit = head.sequence + 1;
  const [events, signatures] = await Promise.all([
    context.store.list(queryAuditEventsUpTo({ documentId, sequence: head.sequence }), limit),
    context.store.list(querySignatures({ documentId }), limit),
  ]);
  return {
    head,
    events: events.reverse(),
    signatures,
    keys: await loadSignerKeys(context, signatures),
  };
}

/** One round's events and signatures; null unless the chain, the signatures and the route all agree. */
export function verifyRound(
  { round, file, steps }: SentRound,
  records: SigningRecords,
): VerifiedRound | null {
  const events = records.events.filter((event) => event.round === round);
  // A signature that was stored after `head` was read has no event yet, and is left out.
  const signatures = events
    .filter(({ action }) => action === 'signed')
    .flatMap(
      ({ detail }) => records.signatures.find(({ signature }) => signature === detail) ?? [],
    );
  const participants = listParticipants({ steps });
  const signatureEvidence = { fileSha256: file.sha256, keys: records.keys, events };

  const isConsistent =
    verifyAuditChain(records.events, records.head).isIntact &&
    events.some(({ action, sha256 }) => action === 'sent' && sha256 === file.sha256) &&
    listEventsWithoutSignature(events, signatures).length === 0 &&
    signatures.every((signature) => verifySignature(signature, signatureEvidence).isValid) &&
    doesRouteMatchEvents(participants, events);
  if (!isConsistent) return null;

  const signers = participants.filter(({ role }) => role === 'signer');
  const isFullySigned = signers.length > 0 && signers.every(({ state }) => state === 'signed');
  return { events, signatures, isFullySigned };
}

function isApprovalOrSignature(outcome: string): boolean {
  return outcome === 'approved' || outcome === 'signed';
}

/** Whether the route's approvals and signatures correspond one to one with the audit events. */
function doesRouteMatchEvents(participants: Participant[], events: AuditEvent[]): boolean {
  const routeActions = participants
    .filter(({ state }) => isApprovalOrSignature(state))
    .map(
      ({ userId, onBehalfOf, state, actedAt }) =>
        `${userId} ${onBehalfOf?.userId} ${state} ${actedAt}`,
    );
  const loggedActions = events
    .filter(({ action }) => isApprovalOrSignature(action))
    .map(({ userId, onBehalfOf, action, at }) => `${userId} ${onBehalfOf?.userId} ${action} ${at}`);
  return isDeepStrictEqual(routeActions.sort(), loggedActions.sort());
}
