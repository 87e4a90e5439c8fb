import { loadDocument } from './changeDocument';
import { storeProjections } from './storeTransition';
import { assertAllowed } from '../../../core/engine/permissions';
import { queryAuditEvents, queryComments } from '../../../core/queries/documentRecords';
import { queryDueDraftDeletions } from '../../../core/queries/schedule';
import type { DocumentState } from '../../../core/schemas/document';
import { releaseUnsentFile } from '../files/fileStore';
import type { CallHandler, StoreContext } from '../server/context';
import { deferCleanup } from '../server/deferCleanup';
import type { ServerParts } from '../server/parts';
import { deleteRecords } from '../store/deleteRecords';
import { forEachRecord } from '../store/forEachRecord';

/** Stages the deletion of a never-sent draft and of everything that belongs to it. */
export async function stageDraftDeletion(
  context: StoreContext,
  state: DocumentState,
): Promise<void> {
  const { store, clock } = context;
  await releaseUnsentFile(context, state);
  storeProjections(context, state, null);
  store.delete('documentStates', state.id);
  store.save('draftDeletions', { id: state.id, dueAt: clock.now() });
  deferCleanup(context, () => finishDraftDeletion(context, state.id));
}

/** Events and comments have no limit, so they may not fit in one commit. */
async function finishDraftDeletion(parts: ServerParts, documentId: string): Promise<void> {
  await deleteRecords(parts, queryAuditEvents({ documentId }));
  await deleteRecords(parts, queryComments({ documentId }));
  await parts.db.collection('draftDeletions').doc(documentId).delete();
}

/** Finishes the deletions whose call was interrupted after its commit. */
export function finishDueDraftDeletions(parts: ServerParts): Promise<void> {
  return forEachRecord(parts, queryDueDraftDeletions({ now: parts.clock.now() }), ({ id }) =>
    finishDraftDeletion(parts, id),
  );
}

export const deleteDraft: CallHandler<'deleteDraft'> = async (context) => {
  const state = await loadDocument(context, context.input.documentId);
  assertAllowed(state, context.caller.id, 'delete');
  // The deletion fails if an upload attaches a file after this read, and the handler then runs again.
  if (context.input.onlyWithoutFile && state.file) return { isDeleted: false };
  await stageDraftDeletion(context, state);
  return { isDeleted: true };
};
