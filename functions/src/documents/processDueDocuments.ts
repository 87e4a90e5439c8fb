import { changeDocumentAsSystem } from './changeDocumentAsSystem';
import { applyDueWork } from '../../../core/engine/reminders';
import { queryDueDocuments } from '../../../core/queries/schedule';
import type { ServerParts } from '../server/parts';
import { forEachRecord } from '../store/forEachRecord';

/** Raises the deadline reminders that are due, and completes signed documents. */
export function processDueDocuments(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueDocuments({ now: parts.clock.now() }), ({ id }) =>
    changeDocumentAsSystem(parts, id, applyDueWork),
  );
}
