import { loadDocument, stageTransition } from './changeDocument';
import { editDetails } from '../../../core/engine/drafting';
import { incrementFolderRevision } from '../folders/incrementFolderRevision';
import type { CallHandler } from '../server/context';

export const updateDocument: CallHandler<'updateDocument'> = async (context) => {
  const { documentId, ...details } = context.input;
  const state = await loadDocument(context, documentId);
  await incrementFolderRevision(context, state.workspaceId, details.folderId);
  stageTransition(context, state, (command) => editDetails(state, command, details));
};
