import { stageTransition } from './changeDocument';
import { createDraftState } from '../../../core/engine/drafting';
import { changeConfidentiality } from '../../../core/engine/sharing';
import { chainTransitions } from '../../../core/engine/transition';
import { uploadRoute } from '../files/uploadFile';
import { incrementFolderRevision } from '../folders/incrementFolderRevision';
import type { CallHandler } from '../server/context';
import { createFileUrl } from '../server/fileUrl';
import { requireMembership } from '../workspaces/memberships';

export const createDraft: CallHandler<'createDraft'> = async (context) => {
  const { store } = context;
  const { workspaceId, fileName, isConfidential, ...details } = context.input;
  const membership = await requireMembership(context, workspaceId);
  store.requireUnchanged('memberships', membership.id);
  await incrementFolderRevision(context, workspaceId, details.folderId);

  const documentId = store.createId('documents');
  stageTransition(context, null, (command) =>
    chainTransitions(
      createDraftState({ ...details, id: documentId, workspaceId }, command),
      (draft) => changeConfidentiality(draft, command, isConfidential ?? false),
    ),
  );
  if (fileName === null) return { documentId };
  const uploadUrl = createFileUrl(context, uploadRoute, { documentId, fileName });
  return { documentId, uploadUrl };
};
