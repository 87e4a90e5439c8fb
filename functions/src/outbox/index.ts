import { onDocumentCreated } from 'firebase-functions/firestore';

import { finishBatch } from './batches';
import { dispatchEntry } from './dispatchEntry';
import { sendDueMessages } from './sendDueMessages';
import type { OutboxEntry } from '../../../core/schemas/outbox';
import type { TaskRunner } from '../server/backgroundTask';
import type { Deployment } from '../server/deployment';

export const outboxHandlers = { finishBatch };
export const outboxJobs = [sendDueMessages];

export function createOutboxTriggers(runTask: TaskRunner, { database, optionsByName }: Deployment) {
  return {
    dispatchOutbox: onDocumentCreated(
      {
        database,
        document: 'outbox/{entryId}',
        timeoutSeconds: 300,
        ...optionsByName.dispatchOutbox,
      },
      async ({ data }) => {
        const entry = data?.data() as OutboxEntry | undefined;
        if (entry && !entry.isHeld) await runTask((parts) => dispatchEntry(parts, entry));
      },
    ),
  };
}
