import { onDocumentCreated } from 'firebase-functions/firestore';

import { retryDueDeliveries } from './attemptDelivery';
import { dispatchDueEntries, dispatchEntry } from './dispatchEntry';
import { finishBatch } from './finishBatch';
import type { OutboxEntry } from '../../../core/schemas/outbox';
import type { TaskRunner } from '../server/backgroundTask';

export const outboxHandlers = { finishBatch };
export const outboxJobs = [dispatchDueEntries, retryDueDeliveries];

export function createOutboxTriggers(runTask: TaskRunner) {
  return {
    dispatchOutbox: onDocumentCreated(
      { document: 'outbox/{entryId}', timeoutSeconds: 300 },
      async ({ data }) => {
        const entry = data?.data() as OutboxEntry | undefined;
        if (entry && !entry.isHeld) await runTask((parts) => dispatchEntry(parts, entry.id));
      },
    ),
  };
}
