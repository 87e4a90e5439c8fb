import { changeDocumentAsSystem } from './changeDocumentAsSystem';
import { clearIntegrityFailure, recordIntegrityFailure } from '../../../core/engine/integrity';
import { applyScheduledTransitions } from '../../../core/engine/reminders';
import type { Command, Transition } from '../../../core/engine/transition';
import { queryDueDocuments } from '../../../core/queries/schedule';
import type { DocumentState } from '../../../core/schemas/document';
import { hashStoredFile } from '../files/hashStoredFile';
import { runAsBatch } from '../outbox/batches';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';

/** Raises the deadline reminders that are due, and completes signed documents. Overlapping runs share one batch. */
export function processDueDocuments(parts: ServerParts): Promise<void> {
  return runAsBatch(parts, 'schedule', (batchParts) =>
    forEachRecord(parts, queryDueDocuments({ now: parts.clock.now() }), ({ id }) =>
      changeDocumentAsSystem(batchParts, id, decideDueTransition),
    ),
  );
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
