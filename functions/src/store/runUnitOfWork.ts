import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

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

class WriteConflictError extends AppError {
  constructor() {
    super('server_busy', 'A record changed between the read and the commit');
  }
}

/** Runs `work` and commits its writes. After a conflict it runs again, so it must send nothing itself. */
export async function runUnitOfWork<Result>(
  parts: ServerParts,
  work: (context: StoreContext) => Promise<Result>,
): Promise<Result> {
  async function runAttempt() {
    const store = new UnitOfWork(parts.db);
    const result = await work({ ...parts, store });
    await store.commit().catch((error: Error & { code?: unknown }) => {
      throw CONFLICT_CODES.includes(error.code) ? new WriteConflictError() : error;
    });
    return { store, result };
  }

  const { store, result } = await pRetry(runAttempt, {
    retries: Infinity,
    maxRetryTime: 30 * SECOND_MS,
    minTimeout: 10,
    maxTimeout: 500,
    factor: 1.2,
    randomize: true,
    shouldRetry: ({ error }) => error instanceof WriteConflictError,
  });
  await store.runDeferredTasks();
  return result;
}
