import { HOUR_MS, MINUTE_MS } from '../../../core/durations';
import { queryBatchEntries } from '../../../core/queries/outbox';
import type { CallerContext, CallHandler, StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

// A batch holds the messages of many commits until it is finished, so each reader gets one digest.

export const BATCH_HOLD_MS = 5 * MINUTE_MS;
/** Covers many runs of a job, each of which ends at the function's timeout of five minutes. */
const RESUMABLE_BATCH_HOLD_MS = HOUR_MS;

type BulkWork = (batchParts: ServerParts) => Promise<void>;

/** For bulk work on the server: every commit that `work` makes with `batchParts` joins the batch. */
export async function runAsBatch(parts: ServerParts, key: string, work: BulkWork): Promise<void> {
  try {
    await work({ ...parts, outboxBatch: { key, holdMs: BATCH_HOLD_MS } });
  } finally {
    await releaseHeldEntries(parts, key);
  }
}

/** Like `runAsBatch`, but a failure leaves the batch open for the run that resumes `work`. */
export async function runAsResumableBatch(
  parts: ServerParts,
  key: string,
  work: BulkWork,
): Promise<void> {
  await work({ ...parts, outboxBatch: { key, holdMs: RESUMABLE_BATCH_HOLD_MS } });
  await releaseHeldEntries(parts, key);
}

function releaseHeldEntries(parts: ServerParts, batchKey: string): Promise<void> {
  return runUnitOfWork(parts, async (context) => {
    const [heldEntry] = await context.store.list(queryBatchEntries({ batchKey }), 1);
    if (!heldEntry) return;
    // A concurrent dispatch can take the batch first, and then leaves nothing to release.
    context.store.requireUnchanged('outbox', heldEntry.id);
    releaseBatch(context, batchKey);
  });
}

/** For bulk work that the app drives, a call for each document, and ends with `finishBatch`. */
export function joinBatch(context: CallerContext, batchId: string | null): CallerContext {
  if (!batchId) return context;
  const key = getCallerBatchKey(context, batchId);
  return { ...context, outboxBatch: { key, holdMs: BATCH_HOLD_MS } };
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
