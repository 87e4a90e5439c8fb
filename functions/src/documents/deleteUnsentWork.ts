import { changeDocumentAsSystem } from './changeDocumentAsSystem';
import { stageDraftDeletion } from './deleteDraft';
import { createTransition } from '../../../core/engine/transition';
import { releaseUnsentFile } from '../files/fileStore';
import type { ServerParts } from '../server/parts';

/** Deletes what only the initiator could open: a draft, or the replacement file of a returned document. */
export function deleteUnsentWork(parts: ServerParts, documentId: string): Promise<void> {
  return changeDocumentAsSystem(parts, documentId, async (state, _command, context) => {
    if (state.status === 'draft') {
      await stageDraftDeletion(context, state);
      return createTransition(state);
    }
    await releaseUnsentFile(context, state);
    return createTransition({ ...state, file: state.sentFile });
  });
}
