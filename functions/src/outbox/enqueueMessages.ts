import { listChannels } from './channels';
import { MINUTE_MS } from '../../../core/durations';
import type { OutboxMessage } from '../../../core/schemas/outbox';
import type { StoreContext } from '../server/context';

/** How long the messages of a batch wait for an app that never ends it. */
export const BATCH_HOLD_MS = 5 * MINUTE_MS;
/** An entry repeats a comment for each reader, and must stay below Firestore's 1 MiB per record. */
const MAX_EXCERPT_LENGTH = 500;

/** Stages mail and push for delivery after the commit, so that their failure never fails an action. */
export function enqueueMessages(context: StoreContext, messages: OutboxMessage[]): void {
  const { store, clock, outboxBatchKey: batchKey = null } = context;
  const deliverable = messages.filter((message) => listChannels(context, message).length > 0);
  if (deliverable.length === 0) return;

  const isHeld = batchKey !== null;
  store.save('outbox', {
    id: store.createId('outbox'),
    messages: deliverable.map(truncateDetail),
    batchKey,
    isHeld,
    dueAt: clock.now() + (isHeld ? BATCH_HOLD_MS : 0),
  });
}

/** Stages an empty entry that is due at once. Its dispatch takes the held entries of the batch along. */
export function releaseBatch({ store, clock }: StoreContext, batchKey: string): void {
  const id = store.createId('outbox');
  store.save('outbox', { id, messages: [], batchKey, isHeld: false, dueAt: clock.now() });
}

/** Includes the caller, so that nobody can join or end another user's batch. */
export function getBatchKey(userId: string, batchId: string): string {
  return `${userId}_${batchId}`;
}

function truncateDetail(message: OutboxMessage): OutboxMessage {
  if (message.kind !== 'notice') return message;
  const characters = [...(message.notice.detail ?? '')];
  if (characters.length <= MAX_EXCERPT_LENGTH) return message;
  const detail = `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`;
  return { ...message, notice: { ...message.notice, detail } };
}
