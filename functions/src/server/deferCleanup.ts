import type { StoreContext } from './context';
import { logFailure } from '../logging/logFailure';

/** A call handles this many documents before it returns. It leaves larger work to the schedule. */
export const MAX_INLINE_DOCUMENTS = 10;

/**
 * Runs `cleanUp` after the commit and before the call returns. Its failure does not fail the call,
 * so the same commit must store a record from which a scheduled job repeats it.
 */
export function deferCleanup({ store }: StoreContext, cleanUp: () => Promise<void>): void {
  store.runAfterCommit(() =>
    cleanUp().catch((error: unknown) => {
      logFailure('Cleanup failed; the schedule will repeat it', { error });
    }),
  );
}
