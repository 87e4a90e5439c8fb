import { EMPTY_AUDIT_HEAD, hashAuditEvent } from './chain';
import type { AuditEvent, AuditHead } from '../schemas/auditEvent';

interface ChainBreak {
  kind: 'dropped' | 'edited' | 'reordered' | 'truncated';
  /** Sequence number of the first event that is missing or altered. */
  sequence: number;
}

export type ChainVerdict = { isIntact: true } | ({ isIntact: false } & ChainBreak);

/**
 * Checks all of one document's `events`, given in any order, against `head`. Read `head` before
 * `events`: events appended in between then only have to link up, and raise no false alarm.
 */
export function verifyAuditChain(events: AuditEvent[], head: AuditHead): ChainVerdict {
  const sortedEvents = [...events].sort((first, second) => first.sequence - second.sequence);
  const chainBreak = findBrokenLink(sortedEvents) ?? findHeadMismatch(sortedEvents, head);
  return chainBreak ? { isIntact: false, ...chainBreak } : { isIntact: true };
}

function findBrokenLink(sortedEvents: AuditEvent[]): ChainBreak | null {
  for (const [index, event] of sortedEvents.entries()) {
    const previous = sortedEvents[index - 1] ?? EMPTY_AUDIT_HEAD;
    const sequence = index + 1;
    const isLinked = event.previousHash === previous.hash;

    if (!isLinked && sortedEvents.some(({ previousHash }) => previousHash === previous.hash)) {
      return { kind: 'reordered', sequence };
    }
    if (!isLinked && event.sequence > sequence) return { kind: 'dropped', sequence };
    if (event.sequence !== sequence || hashAuditEvent(event) !== event.hash) {
      return { kind: 'edited', sequence };
    }
    // This event is consistent in itself, so its predecessor was edited and given a new hash.
    if (!isLinked) return { kind: 'edited', sequence: Math.max(previous.sequence, 1) };
  }
  return null;
}

function findHeadMismatch(sortedEvents: AuditEvent[], head: AuditHead): ChainBreak | null {
  if (sortedEvents.length < head.sequence) {
    return { kind: 'truncated', sequence: sortedEvents.length + 1 };
  }
  const headEvent = sortedEvents[head.sequence - 1] ?? EMPTY_AUDIT_HEAD;
  return headEvent.hash === head.hash ? null : { kind: 'edited', sequence: head.sequence };
}
