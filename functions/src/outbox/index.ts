import { onDocumentCreated } from 'firebase-functions/firestore';

import { finishBatch } from './batches';
import { dispatchEntry } from './dispatchEntry';
import { sendDueMessages } from './sendDueMessages';
import type { OutboxEntry } from '../../../core/schemas/outbox';
import type { TaskRunner } from '../server/backgroundTask';

export const outboxHandlers = { finishBatch };
export const outboxJobs = [sendDueMessages];

export function createOutboxTriggers(runTask: TaskRunner) {
  return {
    // One instance has one connection pool, and mail providers allow few connections.
    dispatchOutbox: onDocumentCreated(
      { document: 'outbox/{entryId}', timeoutSeconds: 300, maxInstances: 1 },
      async ({ data }) => {
        const entry = data?.data() as OutboxEntry | undefined;
        if (entry && !entry.isHeld) await runTask((parts) => dispatchEntry(parts, entry));
      },
    ),
  };
}
