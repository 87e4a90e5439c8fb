import { loadDocument } from './changeDocument';
import { storeProjections } from './storeTransition';
import { assertAllowed } from '../../../core/engine/permissions';
import { queryAuditEvents, queryComments } from '../../../core/queries/documentRecords';
import type { QuerySpec } from '../../../core/queries/querySpec';
import type { DocumentState } from '../../../core/schemas/document';
import { releaseFile } from '../files/fileStore';
import type { CallHandler, StoreContext } from '../server/context';

/** Stages the deletion of a never-sent draft and of everything that belongs to it. */
export async function stageDraftDeletion(
  context: StoreContext,
  state: DocumentState,
): Promise<void> {
  const { store } = context;
  const childQueries: QuerySpec[] = [
    queryAuditEvents({ documentId: state.id }),
    queryComments({ documentId: state.id }),
  ];
  for (const query of childQueries) {
    // Each comment has an event, so the number of events bounds both lists.
    for (const { id } of await store.list(query, state.auditHead.sequence))
      store.delete(query.collection, id);
  }
  if (state.file) await releaseFile(context, state.file.fileId);
  storeProjections(context, state, null);
  store.delete('documentStates', state.id);
}

export const deleteDraft: CallHandler<'deleteDraft'> = async (context) => {
  const state = await loadDocument(context, context.input.documentId);
  assertAllowed(state, context.caller.id, 'delete');
  await stageDraftDeletion(context, state);
};
