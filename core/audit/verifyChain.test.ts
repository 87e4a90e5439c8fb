import { describe, expect, it } from 'vitest';

import { appendAuditEvent, EMPTY_AUDIT_HEAD, hashAuditEvent } from './chain';
import { verifyAuditChain } from './verifyChain';
import type { AuditEvent } from '../schemas/auditEvent';

function createChain(eventCount: number, userName = 'Ada'): AuditEvent[] {
  const chain: AuditEvent[] = [];
  for (let at = 1; at <= eventCount; at++) {
    chain.push(
      appendAuditEvent(chain.at(-1) ?? EMPTY_AUDIT_HEAD, {
        documentId: 'document',
        userId: 'ada',
        userName,
        userPosition: null,
        action: 'viewed',
        at,
        detail: null,
        round: 1,
        sha256: null,
      }),
    );
  }
  return chain;
}

const events = createChain(5);
const head = events[4];

function editEvents(changesBySequence: Record<number, Partial<AuditEvent>>): AuditEvent[] {
  return events.map((event) => ({ ...event, ...changesBySequence[event.sequence] }));
}

describe('verifyAuditChain', () => {
  it('accepts a whole chain, listed newest first', () => {
    expect(verifyAuditChain([...events].reverse(), head)).toEqual({ isIntact: true });
  });

  it('accepts events that were appended after the head was read', () => {
    expect(verifyAuditChain(events, events[2])).toEqual({ isIntact: true });
  });

  it.each([1, 3, 4])('locates dropped event %i', (sequence) => {
    const remaining = events.filter((event) => event.sequence !== sequence);
    expect(verifyAuditChain(remaining, head)).toMatchObject({ kind: 'dropped', sequence });
  });

  it.each([0, 4])('locates a truncation to %i events', (eventCount) => {
    expect(verifyAuditChain(events.slice(0, eventCount), head)).toMatchObject({
      kind: 'truncated',
      sequence: eventCount + 1,
    });
  });

  it.each<Partial<AuditEvent>>([
    { documentId: 'other' },
    { userId: 'ben' },
    { userName: 'Ben' },
    { action: 'approved' },
    { at: 99 },
    { detail: 'Added later' },
    { round: 2 },
    { sha256: 'a'.repeat(64) },
    { hash: 'a'.repeat(64) },
    { previousHash: 'a'.repeat(64) },
  ])('locates the edit %j', (changes) => {
    expect(verifyAuditChain(editEvents({ 3: changes }), head)).toMatchObject({
      kind: 'edited',
      sequence: 3,
    });
  });

  it.each([1, 3, 5])('locates edited event %i whose hash was recomputed', (sequence) => {
    const edited = { ...events[sequence - 1], userName: 'Ben' };
    const altered = editEvents({ [sequence]: { ...edited, hash: hashAuditEvent(edited) } });
    expect(verifyAuditChain(altered, head)).toMatchObject({ kind: 'edited', sequence });
  });

  it('locates two events that were swapped', () => {
    const swapped = editEvents({ 2: { sequence: 4 }, 4: { sequence: 2 } });
    expect(verifyAuditChain(swapped, head)).toMatchObject({ kind: 'reordered', sequence: 2 });
  });

  it('rejects a duplicated event', () => {
    expect(verifyAuditChain([...events, head], head).isIntact).toBe(false);
  });

  it('rejects a consistent chain that ends in another head', () => {
    expect(verifyAuditChain(createChain(5, 'Ben'), head).isIntact).toBe(false);
  });
});
