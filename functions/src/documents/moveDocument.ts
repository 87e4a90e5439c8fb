import { loadDocument, stageTransition } from './changeDocument';
import { moveToFolder } from '../../../core/engine/drafting';
import { addItemToFolder } from '../folders/addItemToFolder';
import type { CallHandler } from '../server/context';

export const moveDocument: CallHandler<'moveDocument'> = async (context) => {
  const state = await loadDocument(context, context.input.documentId);
  const folder = await addItemToFolder(context, state.workspaceId, context.input.folderId);
  stageTransition(context, state, (command) => moveToFolder(state, command, folder));
};
