import { loadDocument, stageTransition } from './changeDocument';
import { editDetails } from '../../../core/engine/drafting';
import { incrementFolderRevision } from '../folders/incrementFolderRevision';
import type { CallHandler } from '../server/context';

export const updateDocument: CallHandler<'updateDocument'> = async (context) => {
  const { input } = context;
  const state = await loadDocument(context, input.documentId);
  const { folderId = state.folderId, counterparty = state.counterparty } = input;
  const details = {
    title: input.title ?? state.title,
    kind: input.kind ?? state.kind,
    folderId,
    counterparty: counterparty || null,
  };
  if (folderId !== state.folderId)
    await incrementFolderRevision(context, state.workspaceId, folderId);
  stageTransition(context, state, (command) => editDetails(state, command, details));
};
