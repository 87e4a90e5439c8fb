import { loadDocument, stageTransition } from './changeDocument';
import { moveToFolder } from '../../../core/engine/drafting';
import { incrementFolderRevision } from '../folders/incrementFolderRevision';
import type { CallHandler } from '../server/context';

export const moveDocument: CallHandler<'moveDocument'> = async (context) => {
  const state = await loadDocument(context, context.input.documentId);
  const folder = await incrementFolderRevision(context, state.workspaceId, context.input.folderId);
  stageTransition(context, state, (command) => moveToFolder(state, command, folder));
};
