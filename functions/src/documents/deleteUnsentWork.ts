import { stageDraftDeletion } from './deleteDraft';
import { storeTransition } from './storeTransition';
import { createTransition, SYSTEM_ACTOR } from '../../../core/engine/transition';
import { releaseUnsentFile } from '../files/fileStore';
import type { ServerParts } from '../server/parts';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Deletes what only the initiator could open: a draft, or the replacement file of a returned document. */
export function deleteUnsentWork(parts: ServerParts, documentId: string): Promise<void> {
  return runUnitOfWork(parts, async (context) => {
    const state = await context.store.get('documentStates', documentId);
    if (!state) return;
    if (state.status === 'draft') return stageDraftDeletion(context, state);

    await releaseUnsentFile(context, state);
    const command = { actor: SYSTEM_ACTOR, at: parts.clock.now() };
    storeTransition(context, state, createTransition({ ...state, file: state.sentFile }), command);
  });
}
