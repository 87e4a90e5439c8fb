import { changeDocumentAsSystem } from './changeDocumentAsSystem';
import { applyScheduledTransitions } from '../../../core/engine/reminders';
import { queryDueDocuments } from '../../../core/queries/schedule';
import { SYSTEM_USER_ID } from '../../../core/schemas/auditEvent';
import { getBatchKey, releaseBatch } from '../outbox/enqueueMessages';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';
import { runUnitOfWork } from '../store/runUnitOfWork';

/**
 * Raises the deadline reminders that are due, and completes signed documents. Each workspace is
 * one batch, shared by overlapping runs, so a reader gets one mail for all of their documents.
 */
export async function processDueDocuments(parts: ServerParts): Promise<void> {
  const batchKeys = new Set<string>();
  try {
    await forEachRecord(parts, queryDueDocuments({ now: parts.clock.now() }), (row) => {
      const batchKey = getBatchKey(SYSTEM_USER_ID, row.workspaceId);
      batchKeys.add(batchKey);
      return changeDocumentAsSystem(parts, row.id, applyScheduledTransitions, batchKey);
    });
  } finally {
    await runUnitOfWork(parts, async (context) => {
      for (const batchKey of batchKeys) releaseBatch(context, batchKey);
    });
  }
}
