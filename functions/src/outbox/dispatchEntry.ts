import pLimit from 'p-limit';

import { attemptDelivery, LEASE_MS } from './attemptDelivery';
import { listChannels } from './channels';
import { queryBatchEntries, queryDueOutboxEntries } from '../../../core/queries/outbox';
import type { Delivery, OutboxEntry, OutboxMessage } from '../../../core/schemas/outbox';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

// These two keep a commit below Firestore's 10 MiB. The rest of a batch goes when its hold ends.
const MAX_BATCH_ENTRIES = 200;
const MAX_BATCH_MESSAGES = 1200;
const SEND_CONCURRENCY = 8;

/**
 * Replaces an entry, and the rest of its batch, with one leased delivery per recipient and channel,
 * then attempts each. The replacement is one commit, so a repeated call finds nothing to do.
 */
export async function dispatchEntry(parts: ServerParts, entryId: string): Promise<void> {
  const deliveries = await runUnitOfWork(parts, async (context) => {
    const entries = await loadBatch(context, entryId);
    const leased = createDeliveries(
      context,
      entries.flatMap(({ messages }) => messages),
    );
    for (const { id } of entries) context.store.delete('outbox', id);
    for (const delivery of leased) context.store.save('deliveries', delivery);
    return leased;
  });
  await pLimit(SEND_CONCURRENCY).map(deliveries, (delivery) => attemptDelivery(parts, delivery));
}

/** Dispatches the entries whose trigger failed, and the batches that were never ended. */
export function dispatchDueEntries(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueOutboxEntries({ now: parts.clock.now() }), ({ id }) =>
    dispatchEntry(parts, id),
  );
}

async function loadBatch({ store }: StoreContext, entryId: string): Promise<OutboxEntry[]> {
  const entry = await store.get('outbox', entryId);
  if (!entry) return [];
  const { batchKey } = entry;
  if (batchKey === null) return [entry];

  const entries: OutboxEntry[] = [];
  let messageCount = 0;
  for (const batchEntry of await store.list(queryBatchEntries({ batchKey }), MAX_BATCH_ENTRIES)) {
    if (messageCount >= MAX_BATCH_MESSAGES) break;
    entries.push(batchEntry);
    messageCount += batchEntry.messages.length;
  }
  return entries.sort((first, second) => first.dueAt - second.dueAt);
}

function createDeliveries(context: StoreContext, messages: OutboxMessage[]): Delivery[] {
  const deliveries = new Map<string, Delivery>();
  for (const [index, message] of messages.entries()) {
    for (const channel of listChannels(context, message)) {
      const key = `${channel}/${message.kind === 'notice' ? message.notice.userId : index}`;
      const existing = deliveries.get(key);
      if (existing) {
        existing.messages.push(message);
        continue;
      }
      deliveries.set(key, {
        id: context.store.createId('deliveries'),
        channel,
        messages: [message],
        attemptCount: 1,
        dueAt: context.clock.now() + LEASE_MS,
      });
    }
  }
  return [...deliveries.values()];
}
