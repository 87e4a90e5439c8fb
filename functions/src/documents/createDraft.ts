import { stageTransition } from './changeDocument';
import { createDraftState } from '../../../core/engine/drafting';
import { addItemToFolder } from '../folders/addItemToFolder';
import type { CallHandler } from '../server/context';
import { requireMembership } from '../workspaces/memberships';

export const createDraft: CallHandler<'createDraft'> = async (context) => {
  const { input, store } = context;
  const membership = await requireMembership(context, input.workspaceId);
  store.requireExists('memberships', membership.id);
  await addItemToFolder(context, input.workspaceId, input.folderId);

  const documentId = store.createId('documents');
  stageTransition(context, null, (command) =>
    createDraftState({ ...input, id: documentId }, command),
  );
  return { documentId };
};
