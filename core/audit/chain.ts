import { hashText } from '../hashing';
import type { AuditEvent, AuditHead } from '../schemas/auditEvent';

export const EMPTY_AUDIT_HEAD: AuditHead = { sequence: 0, hash: '0'.repeat(64) };

type AuditEventContent = Omit<AuditEvent, 'id' | 'sequence' | 'hash' | 'previousHash'>;

/**
 * The field order is part of the stored format, and the last three fields exist only with
 * `onBehalfOf`. The JSON of this array is canonical under RFC 8785.
 */
export function hashAuditEvent(event: Omit<AuditEvent, 'id' | 'hash'>): string {
  const { onBehalfOf } = event;
  return hashText(
    JSON.stringify([
      event.documentId,
      event.sequence,
      event.previousHash,
      event.at,
      event.userId,
      event.userName,
      event.userPosition,
      event.action,
      event.round,
      event.sha256,
      event.detail,
      ...(onBehalfOf ? [onBehalfOf.userId, onBehalfOf.fullName, onBehalfOf.position] : []),
    ]),
  );
}

export function appendAuditEvent(head: AuditHead, content: AuditEventContent): AuditEvent {
  const linkedEvent = { ...content, sequence: head.sequence + 1, previousHash: head.hash };
  return {
    ...linkedEvent,
    id: `${content.documentId}_${linkedEvent.sequence}`,
    hash: hashAuditEvent(linkedEvent),
  };
}
