import type { AuditEvent } from '../schemas/auditEvent';

export interface HistoryEntry {
  id: string;
  /** Newest first. Only a run of views has more than one. */
  events: [AuditEvent, ...AuditEvent[]];
}

/** Folds each run of consecutive views into one entry. `events` and the result are newest first. */
export function foldViews(events: AuditEvent[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const event of events) {
    const run = entries.at(-1)?.events;
    if (event.action === 'viewed' && run?.[0].action === 'viewed') run.push(event);
    else entries.push({ id: event.id, events: [event] });
  }
  return entries;
}
