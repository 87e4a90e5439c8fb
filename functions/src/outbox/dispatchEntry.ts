import pLimit from 'p-limit';

import { listChannels } from './channels';
import { drainQueue, LEASE_MS } from './drainQueue';
import { listMessageRecords } from './listMessageRecords';
import { hashText } from '../../../core/hashing';
import { queryBatchEntries } from '../../../core/queries/outbox';
import type { Delivery, OutboxEntry, OutboxMessage } from '../../../core/schemas/outbox';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

const MAX_MESSAGES_PER_COMMIT = 1200;
const SEND_CONCURRENCY = 8;

/**
 * Moves the messages of an entry, and of the rest of its batch, into their recipients' queues, and
 * only then sends those queues. A repeated call finds nothing to move.
 */
export async function dispatchEntry(parts: ServerParts, entry: OutboxEntry): Promise<void> {
  const deliveriesByQueue = new Map<string, Delivery>();
  for (;;) {
    const deliveries = await runUnitOfWork(parts, (context) => moveToQueues(context, entry));
    if (!deliveries) break;
    for (const delivery of deliveries)
      deliveriesByQueue.set(delivery.queueId ?? delivery.id, delivery);
    if (entry.batchKey === null) break;
  }
  await pLimit(SEND_CONCURRENCY).map(deliveriesByQueue.values(), (delivery) =>
    drainQueue(parts, delivery),
  );
}

/** Replaces as many entries as one commit can with deliveries. Null if no entry is left. */
async function moveToQueues(
  context: StoreContext,
  { id, batchKey }: OutboxEntry,
): Promise<Delivery[] | null> {
  const { store } = context;
  const entries = batchKey
    ? await listMessageRecords(context, queryBatchEntries({ batchKey }), MAX_MESSAGES_PER_COMMIT)
    : await store.getMany('outbox', [id]);
  if (entries.length === 0) return null;

  const deliveries = createDeliveries(
    context,
    entries.flatMap(({ messages }) => messages),
  );
  for (const entry of entries) store.delete('outbox', entry.id);
  for (const delivery of deliveries) store.save('deliveries', delivery);
  return deliveries;
}

function createDeliveries(context: StoreContext, messages: OutboxMessage[]): Delivery[] {
  const now = context.clock.now();
  const deliveries = new Map<string, Delivery>();
  for (const message of messages) {
    for (const channel of listChannels(context, message)) {
      const queueId = `${channel}_${message.kind}_${getQueueSubject(message)}`;
      const existing = deliveries.get(queueId);
      if (existing) {
        existing.messages.push(message);
        continue;
      }
      deliveries.set(queueId, {
        // A query lists records in id order, which makes a queue chronological.
        id: `${queueId}_${now}_${context.store.createId('deliveries')}`,
        queueId,
        channel,
        messages: [message],
        attemptCount: 0,
        dueAt: now + LEASE_MS,
      });
    }
  }
  return [...deliveries.values()];
}

/** Messages of one kind with the same subject are sent as one. */
function getQueueSubject(message: OutboxMessage): string {
  switch (message.kind) {
    case 'notice': {
      const { workspaceId, userId, documentId, actorId } = message.notice;
      const readerId = getMembershipId(workspaceId, userId);
      // A digest lists documents, so a notice about a former member is sent alone.
      return documentId === null ? `${readerId}_${actorId}` : readerId;
    }
    case 'invitation':
      return message.membershipId ?? hashText(message.email + message.workspaceName);
    case 'new_key':
      return `${message.userId}_${message.fingerprint}`;
  }
}
