import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';

import { getEntryQuote, getEntrySentence } from './describeEntry';
import type { HistoryEntry } from '../../../../core/audit/foldViews';
import { type AuditEvent, SYSTEM_USER_ID } from '../../../../core/schemas/auditEvent';
import { en } from '../../../locales/en';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });

function createEntry(...eventFields: Partial<AuditEvent>[]): HistoryEntry {
  const events = eventFields.map((fields) => ({
    userId: 'ada',
    userName: 'Ada',
    detail: null,
    ...fields,
  }));
  return { id: '1', events } as HistoryEntry;
}

describe('getEntrySentence', () => {
  const formatTime = (time: number) => new Date(time).toUTCString();

  it.each<[Partial<AuditEvent>, string]>([
    [{ action: 'signed', detail: 'c2lnbmF0dXJl' }, 'Ada signed the document'],
    [{ action: 'exported', detail: 'signed-copy' }, 'Ada exported the signed copy'],
    [{ action: 'exported', detail: 'evidence' }, 'Ada exported the evidence pack'],
    [{ action: 'moved', detail: 'Leases' }, 'Ada moved the document to “Leases”'],
    [{ action: 'moved' }, 'Ada took the document out of its folder'],
    [{ action: 'completed', userId: SYSTEM_USER_ID }, 'The document was completed automatically'],
    [
      { action: 'returned', userId: SYSTEM_USER_ID, detail: 'Ben' },
      'The document was returned because Ben left the workspace or did not join it',
    ],
  ])('describes %j', (fields, expected) => {
    expect(getEntrySentence(t, createEntry(fields), formatTime)).toBe(expected);
  });

  it('names two viewers of a run and counts the rest', () => {
    const userNames = ['Ada', 'Ben', 'Ada', 'Cy', 'Di'];
    const entry = createEntry(
      ...userNames.map((userName) => ({ action: 'viewed' as const, userName })),
    );
    expect(getEntrySentence(t, entry, formatTime)).toBe(
      'Ada, Ben and 2 more viewed the document 5 times',
    );
  });
});

describe('getEntryQuote', () => {
  it('quotes the reason for a return', () => {
    expect(getEntryQuote(createEntry({ action: 'returned', detail: 'Wrong sum' }))).toBe(
      'Wrong sum',
    );
  });

  it.each<Partial<AuditEvent>>([
    { action: 'signed' },
    { action: 'integrity_failed' },
    { action: 'exported' },
    { action: 'returned', userId: SYSTEM_USER_ID },
  ])('does not quote the detail of %j', (fields) => {
    expect(getEntryQuote(createEntry({ ...fields, detail: 'raw value' }))).toBeNull();
  });
});
