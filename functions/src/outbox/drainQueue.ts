import { listMessageRecords } from './listMessageRecords';
import { sendMessages } from './sendMessages';
import { MINUTE_MS, SECOND_MS } from '../../../core/durations';
import { queryQueuedDeliveries } from '../../../core/queries/outbox';
import type { Delivery } from '../../../core/schemas/outbox';
import { logFailure } from '../logging/logFailure';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Longer than any function may run, so a lease expires only after its holder has stopped. */
export const LEASE_MS = 6 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const MAX_DIGEST_MESSAGES = 4000;

/**
 * Sends everything in the queue of `delivery` as one mail or push, then whatever has arrived
 * meanwhile. A failure is retried without limit. Only a crash just after a send repeats it.
 */
export async function drainQueue(parts: ServerParts, delivery: Delivery): Promise<void> {
  for (;;) {
    const leased = await runUnitOfWork(parts, (context) => leaseQueue(context, delivery));
    if (leased.length === 0) return;

    const retry = await attemptSend(parts, delivery.channel, leased);
    await runUnitOfWork(parts, (context) => releaseLease(context, leased, retry));
    if (retry) return;
  }
}

/** Empty while another run holds the lease, and between a failure and its retry. */
async function leaseQueue(context: StoreContext, { id, queueId }: Delivery): Promise<Delivery[]> {
  const { store, clock } = context;
  const queue = queueId
    ? await listMessageRecords(context, queryQueuedDeliveries({ queueId }), MAX_DIGEST_MESSAGES)
    : await store.getMany('deliveries', [id]);
  const now = clock.now();
  if (queue.some(({ attemptCount, dueAt }) => attemptCount > 0 && dueAt > now)) return [];

  const leased = queue.map((delivery) => ({
    ...delivery,
    attemptCount: delivery.attemptCount + 1,
    dueAt: now + LEASE_MS,
  }));
  for (const delivery of leased) store.save('deliveries', delivery);
  return leased;
}

type Retry = Pick<Delivery, 'attemptCount' | 'dueAt'>;

/** Null if the deliveries are finished. */
async function attemptSend(
  parts: ServerParts,
  channel: Delivery['channel'],
  deliveries: Delivery[],
): Promise<Retry | null> {
  try {
    const outcome = await sendMessages(parts, channel, deliveries);
    const dueAt = parts.clock.now() + MAX_RETRY_DELAY_MS;
    // A delay is no failed attempt, so the next message for this recipient is handled at once.
    if (outcome === 'delayed') return { attemptCount: 0, dueAt };
    // A throttled queue can grow long, so a new message must not lease and rewrite all of it.
    return outcome === 'throttled' ? { attemptCount: 1, dueAt } : null;
  } catch (error) {
    const attemptCount = Math.max(...deliveries.map((delivery) => delivery.attemptCount));
    logFailure('Delivery failed', { deliveryId: deliveries[0]?.id, attemptCount, error });
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    return { attemptCount, dueAt: parts.clock.now() + delayMs };
  }
}

async function releaseLease(
  { store }: StoreContext,
  leased: Delivery[],
  retry: Retry | null,
): Promise<void> {
  const ids = leased.map(({ id }) => id);
  if (!retry) {
    for (const id of ids) store.delete('deliveries', id);
    return;
  }
  // Read again, so that a run that has outlived its lease cannot restore a sent delivery.
  for (const delivery of await store.getMany('deliveries', ids))
    store.save('deliveries', { ...delivery, ...retry });
}
