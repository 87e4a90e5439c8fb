import type { ServerParts } from './parts';
import { logFailure } from '../logging/logFailure';

/** Runs the work of a trigger or of the schedule. */
export type TaskRunner = (task: (parts: ServerParts) => Promise<void>) => Promise<void>;

export function createTaskRunner(getParts: () => ServerParts): TaskRunner {
  return async function runTask(task) {
    try {
      await task(getParts());
    } catch (error) {
      logFailure('Background task failed', { error });
      // The platform needs a rejection in order to retry, and logs its message and cause unfiltered.
      throw new Error('Background task failed; the preceding log entry describes the error');
    }
  };
}
