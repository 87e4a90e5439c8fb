import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

import { runExclusively } from './runExclusively';
import { UnitOfWork } from './UnitOfWork';
import { SECOND_MS } from '../../../core/durations';
import { AppError } from '../../../core/errors';
import type { StoreContext } from '../server/context';
import type { ServerParts } from '../server/parts';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

const BACKOFFS = {
  normal: { minTimeout: 10, maxTimeout: 250, factor: 1.2 },
  low: { minTimeout: 100, maxTimeout: 2 * SECOND_MS, factor: 2 },
};

/** Gets `parts`, which can be an enclosing context, with a new `store`. */
type Work<Parts, Result> = (context: Parts & StoreContext) => Promise<Result>;

/** A refusal that keeps the writes staged before it, such as the audit event of a failed check. */
export class CommittedRefusal extends AppError {}

class WriteConflictError extends AppError {
  readonly store: UnitOfWork;

  constructor(store: UnitOfWork) {
    super('server_busy', 'A record changed between the read and the commit');
    this.store = store;
  }
}

/** Runs `work` and commits its writes. After a conflict it runs again, so it must send nothing itself. */
export async function runUnitOfWork<Parts extends ServerParts, Result>(
  parts: Parts,
  work: Work<Parts, Result>,
): Promise<Result> {
  const { store, result } = await runAttempt(parts, work).catch((error: unknown) => {
    if (!(error instanceof WriteConflictError)) throw error;
    return retryAttempts(error.store, () => runAttempt(parts, work));
  });
  await store.runDeferredTasks();
  return result;
}

async function runAttempt<Parts extends ServerParts, Result>(
  parts: Parts,
  work: Work<Parts, Result>,
) {
  const store = new UnitOfWork(parts.db);
  const result = await work({ ...parts, store }).catch(async (error: unknown) => {
    if (!(error instanceof CommittedRefusal)) throw error;
    await commitWrites(store);
    // A plain error, so that an enclosing unit of work does not commit too.
    throw new AppError(error.code, error.message);
  });
  await commitWrites(store);
  return { store, result };
}

function commitWrites(store: UnitOfWork): Promise<void> {
  return store.commit().catch((error: Error & { code?: unknown }) => {
    throw CONFLICT_CODES.includes(error.code) ? new WriteConflictError(store) : error;
  });
}

/**
 * Every commit to a document extends its audit chain, so only one of the concurrent ones succeeds.
 * An instance therefore retries them one at a time: n callers cost 2n attempts, not n².
 */
function retryAttempts<Result>(
  failedStore: UnitOfWork,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const runRetries = () =>
    pRetry(attempt, {
      ...BACKOFFS[failedStore.retryPriority],
      retries: Infinity,
      maxRetryTime: 30 * SECOND_MS,
      randomize: true,
      shouldRetry: ({ error }) => error instanceof WriteConflictError,
    });
  const statePath = failedStore.findWrittenPath('documentStates');
  return statePath ? runExclusively(statePath, runRetries) : runRetries();
}
