import { HOUR_MS } from '../durations';
import { assertThat } from '../errors';
import { assertAllowed } from './permissions';
import {
  type Command,
  createTransition,
  type EventDraft,
  getNextRecordId,
  type Transition,
} from './transition';
import type { DocumentState, FilingStatus } from '../schemas/document';
import type { FileInfo } from '../schemas/file';
import type { FilingDetails, FilingOutcome } from '../schemas/filing';

/** A date begins first in UTC+14. */
const MAX_ZONE_OFFSET_MS = 14 * HOUR_MS;

type WithReceipt<Fields> = Fields & { receipt: FileInfo | null };

export function getEntryStatus(entry: FilingDetails | FilingOutcome): FilingStatus {
  return 'outcome' in entry ? entry.outcome : 'filed';
}

/** Whether the ISO `date` has begun in any time zone. */
export function hasDateBegun(date: string, now: number): boolean {
  return Date.parse(date) <= now + MAX_ZONE_OFFSET_MS;
}

export function hasRequiredReason({ outcome, reason }: FilingOutcome): boolean {
  return outcome !== 'rejected' || reason !== null;
}

export function appendFiling(
  state: DocumentState,
  command: Command,
  entry: WithReceipt<FilingDetails>,
): Transition {
  assertAllowed(state, command.actor.userId, 'recordFiling');
  assertThat(hasDateBegun(entry.filedOn, command.at), 'filing_date_in_future');
  const detail = [entry.authority, entry.referenceNumber, entry.filedOn].join(' · ');
  return appendEntry(state, command, entry, { action: 'filed', detail });
}

export function appendFilingOutcome(
  state: DocumentState,
  command: Command,
  entry: WithReceipt<FilingOutcome>,
): Transition {
  assertAllowed(state, command.actor.userId, 'recordFilingOutcome');
  assertThat(hasRequiredReason(entry), 'reason_required');
  return appendEntry(state, command, entry, {
    action: `filing_${entry.outcome}`,
    detail: entry.reason,
  });
}

function appendEntry(
  state: DocumentState,
  { actor, at }: Command,
  entry: WithReceipt<FilingDetails | FilingOutcome>,
  event: EventDraft,
): Transition {
  const id = getNextRecordId(state);
  const record = { ...entry, id, documentId: state.id, recordedBy: actor, createdAt: at };
  return createTransition(
    { ...state, filingStatus: getEntryStatus(entry), updatedAt: at },
    { events: [event], records: [{ collection: 'filings', record }] },
  );
}
