import { dispatchEntry } from './dispatchEntry';
import { drainQueue } from './drainQueue';
import { queryDueDeliveries, queryDueOutboxEntries } from '../../../core/queries/outbox';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';

/** Handles failed triggers and unfinished batches first, so that their messages join a due retry's digest. */
export async function sendDueMessages(parts: ServerParts): Promise<void> {
  const now = parts.clock.now();
  // One record of a batch or a queue is enough to process all of it.
  const visitedKeys = new Set<string>();
  async function runOnce(key: string, work: () => Promise<void>): Promise<void> {
    if (visitedKeys.has(key)) return;
    visitedKeys.add(key);
    await work();
  }

  try {
    await forEachRecord(parts, queryDueOutboxEntries({ now }), (entry) =>
      runOnce(entry.batchKey ?? entry.id, () => dispatchEntry(parts, entry)),
    );
  } finally {
    await forEachRecord(parts, queryDueDeliveries({ now }), (delivery) =>
      runOnce(delivery.queueId ?? delivery.id, () => drainQueue(parts, delivery)),
    );
  }
}
