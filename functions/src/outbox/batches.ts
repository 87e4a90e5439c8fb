import { queryBatchEntries } from '../../../core/queries/outbox';
import type { CallerContext, CallHandler, StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

// A batch holds the messages of many commits until it is finished, so each reader gets one digest.

/** For bulk work on the server: every commit that `work` makes with `batchParts` joins the batch. */
export async function runAsBatch(
  parts: ServerParts,
  batchKey: string,
  work: (batchParts: ServerParts) => Promise<void>,
): Promise<void> {
  try {
    await work({ ...parts, outboxBatchKey: batchKey });
  } finally {
    await runUnitOfWork(parts, async (context) => {
      const [heldEntry] = await context.store.list(queryBatchEntries({ batchKey }), 1);
      if (heldEntry) releaseBatch(context, batchKey);
    });
  }
}

/** For bulk work that the app drives, one call at a time, and ends with `finishBatch`. */
export function joinBatch(context: CallerContext, batchId: string | null): CallerContext {
  return batchId ? { ...context, outboxBatchKey: getCallerBatchKey(context, batchId) } : context;
}

export const finishBatch: CallHandler<'finishBatch'> = async (context) => {
  releaseBatch(context, getCallerBatchKey(context, context.input.batchId));
};

/** Includes the caller, so that nobody can join or finish another user's batch. */
function getCallerBatchKey({ caller }: CallerContext, batchId: string): string {
  return `${caller.id}_${batchId}`;
}

/** Stages an empty entry that is due at once. Its dispatch includes the held entries of the batch. */
function releaseBatch({ store, clock }: StoreContext, batchKey: string): void {
  const id = store.createId('outbox');
  store.save('outbox', { id, messages: [], batchKey, isHeld: false, dueAt: clock.now() });
}
