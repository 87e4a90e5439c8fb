import type { OutboxMessage } from '../../../core/schemas/outbox';
import type { StoreContext } from '../server/context';

/** Stages mail and push for delivery after the commit, so that their failure never fails an action. */
export function enqueueMessages({ store, clock }: StoreContext, messages: OutboxMessage[]): void {
  if (messages.length === 0) return;
  store.save('outbox', {
    id: store.createId('outbox'),
    messages,
    attemptCount: 0,
    dueAt: clock.now(),
  });
}

/** Includes the caller, so that nobody can join or end another user's batch. */
export function getBatchKey(userId: string, batchId: string): string {
  return `${userId}_${batchId}`;
}
