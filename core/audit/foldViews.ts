import type { AuditEvent } from '../schemas/auditEvent';

export interface HistoryEntry {
  id: string;
  /** The entry's newest event. */
  event: AuditEvent;
  /** Greater than 1 only for a run of views. */
  eventCount: number;
  userNames: string[];
  startedAt: number;
}

/** Folds each run of consecutive views into one entry. `events` and the result are newest first. */
export function foldViews(events: AuditEvent[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const event of events) {
    const { id, action, userName, at } = event;
    const lastEntry = entries.at(-1);
    if (action === 'viewed' && lastEntry?.event.action === 'viewed') {
      lastEntry.eventCount += 1;
      lastEntry.startedAt = at;
      if (!lastEntry.userNames.includes(userName)) lastEntry.userNames.push(userName);
    } else {
      entries.push({ id, event, eventCount: 1, userNames: [userName], startedAt: at });
    }
  }
  return entries;
}
