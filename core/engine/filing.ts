import { DAY_MS, HOUR_MS } from '../durations';
import { assertThat } from '../errors';
import { assertAllowed } from './permissions';
import { getContributorIds } from './selectors';
import {
  type Command,
  createTransition,
  excludeActor,
  getNextRecordId,
  type Transition,
} from './transition';
import type { DocumentState, FilingStatus } from '../schemas/document';
import type { FileInfo } from '../schemas/file';
import type { FilingDetails, FilingOutcome } from '../schemas/filing';

/** A date begins first in UTC+14. */
const MAX_ZONE_OFFSET_MS = 14 * HOUR_MS;
/** A date ends last in UTC-12. */
const MIN_ZONE_OFFSET_MS = -12 * HOUR_MS;

type WithReceipt<Fields> = Fields & { receipt: FileInfo | null };

export function getEntryStatus(entry: FilingDetails | FilingOutcome): FilingStatus {
  return 'outcome' in entry ? entry.outcome : 'filed';
}

/** Whether the ISO `date` has begun in any time zone. */
export function hasDateBegun(date: string, now: number): boolean {
  return Date.parse(date) <= now + MAX_ZONE_OFFSET_MS;
}

/** Whether the ISO `date` had ended in every time zone at `time`. */
export function hasDateEnded(date: string, time: number): boolean {
  return Date.parse(date) + DAY_MS <= time + MIN_ZONE_OFFSET_MS;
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
  assertThat(
    !hasDateEnded(entry.filedOn, state.createdAt),
    'filing_date_too_early',
    `filedOn ${entry.filedOn} is before the document's createdAt ${state.createdAt}`,
  );
  const detail = [entry.authority, entry.referenceNumber, entry.filedOn].join(' · ');
  return appendEntry(state, command, entry, { events: [{ action: 'filed', detail }] });
}

export function appendFilingOutcome(
  state: DocumentState,
  command: Command,
  { isCorrection, ...entry }: WithReceipt<FilingOutcome> & { isCorrection: boolean | null },
): Transition {
  assertAllowed(
    state,
    command.actor.userId,
    isCorrection ? 'correctFilingOutcome' : 'recordFilingOutcome',
  );
  assertThat(hasRequiredReason(entry), 'reason_required');
  const { outcome, reason: detail } = entry;
  const userIds = excludeActor(getContributorIds(state), command);
  return appendEntry(
    state,
    command,
    { ...entry, ...(isCorrection && { isCorrection }) },
    {
      events: [{ action: `filing_${outcome}`, detail }],
      notices: outcome === 'rejected' ? [{ type: 'filing_rejected', userIds, detail }] : [],
    },
  );
}

function appendEntry(
  state: DocumentState,
  { actor, at }: Command,
  entry: WithReceipt<FilingDetails | FilingOutcome>,
  effects: Partial<Pick<Transition, 'events' | 'notices'>>,
): Transition {
  const id = getNextRecordId(state);
  const record = { ...entry, id, documentId: state.id, recordedBy: actor, createdAt: at };
  return createTransition(
    { ...state, filingStatus: getEntryStatus(entry), updatedAt: at },
    { ...effects, records: [{ collection: 'filings', record }] },
  );
}
