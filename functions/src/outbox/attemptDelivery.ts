import { sendDelivery } from './sendDelivery';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../core/durations';
import { queryDueDeliveries } from '../../../core/queries/outbox';
import type { Delivery } from '../../../core/schemas/outbox';
import { logFailure } from '../logging/logFailure';
import { RecipientRefusedError } from '../mail/smtpMailer';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Longer than any function may run, so a lease expires only after its holder has stopped. */
export const LEASE_MS = 6 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** About three days of attempts. */
const MAX_ATTEMPTS = 80;

/**
 * Sends a delivery whose lease the caller holds, then deletes it or sets the time of its retry.
 * Only a crash between those two steps repeats it.
 */
export async function attemptDelivery(parts: ServerParts, delivery: Delivery): Promise<void> {
  const { id, channel, attemptCount } = delivery;
  try {
    await sendDelivery(parts, delivery);
  } catch (error) {
    const willRetry = attemptCount < MAX_ATTEMPTS && !(error instanceof RecipientRefusedError);
    logFailure('Delivery failed', { deliveryId: id, channel, attemptCount, willRetry, error });
    if (willRetry) return scheduleRetry(parts, delivery);
  }
  await runUnitOfWork(parts, async ({ store }) => store.delete('deliveries', id));
}

/** Attempts the deliveries whose retry is due or whose lease has expired. */
export function retryDueDeliveries(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueDeliveries({ now: parts.clock.now() }), async ({ id }) => {
    const delivery = await claimDelivery(parts, id);
    if (delivery) await attemptDelivery(parts, delivery);
  });
}

/** Null if another run holds the lease or has sent the delivery. */
function claimDelivery(parts: ServerParts, deliveryId: string): Promise<Delivery | null> {
  return runUnitOfWork(parts, async ({ store, clock }) => {
    const delivery = await store.get('deliveries', deliveryId);
    if (!delivery || delivery.dueAt > clock.now()) return null;
    const attemptCount = delivery.attemptCount + 1;
    const claimed = { ...delivery, attemptCount, dueAt: clock.now() + LEASE_MS };
    store.save('deliveries', claimed);
    return claimed;
  });
}

function scheduleRetry(parts: ServerParts, { id, attemptCount }: Delivery): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return runUnitOfWork(parts, async ({ store, clock }) => {
    const delivery = await store.get('deliveries', id);
    // A higher count means that the lease has passed to another run.
    if (delivery?.attemptCount === attemptCount)
      store.save('deliveries', { ...delivery, dueAt: clock.now() + delayMs });
  });
}
