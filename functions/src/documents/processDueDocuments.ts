import { changeDocumentAsSystem } from './changeDocumentAsSystem';
import { clearIntegrityFailure, recordIntegrityFailure } from '../../../core/engine/integrity';
import { applyScheduledTransitions } from '../../../core/engine/reminders';
import type { Command, Transition } from '../../../core/engine/transition';
import { queryDueDocuments } from '../../../core/queries/schedule';
import { SYSTEM_USER_ID } from '../../../core/schemas/auditEvent';
import type { DocumentState } from '../../../core/schemas/document';
import { hashStoredFile } from '../files/hashStoredFile';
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
      return changeDocumentAsSystem(parts, row.id, decideDueTransition, batchKey);
    });
  } finally {
    await runUnitOfWork(parts, async (context) => {
      for (const batchKey of batchKeys) releaseBatch(context, batchKey);
    });
  }
}

/** A document that waits for its completion has its stored file checked first. */
async function decideDueTransition(
  state: DocumentState,
  command: Command,
  parts: ServerParts,
): Promise<Transition> {
  const { completesAt, sentFile } = state;
  if (completesAt === null || !sentFile) return applyScheduledTransitions(state, command);

  const storedSha256 = await hashStoredFile(parts, sentFile);
  return storedSha256 === sentFile.sha256
    ? applyScheduledTransitions(clearIntegrityFailure(state, sentFile, command.at), command)
    : recordIntegrityFailure(state, sentFile, storedSha256);
}
