import { reserveFolderName } from './folderNames';
import { incrementFolderRevision } from './incrementFolderRevision';
import { assertThat } from '../../../core/errors';
import { canAddSubfolder } from '../../../core/folderPermissions';
import type { Folder } from '../../../core/schemas/folder';
import type { CallHandler } from '../server/context';
import { requireMembership } from '../workspaces/memberships';

export const createFolder: CallHandler<'createFolder'> = async (context) => {
  const { input, store, caller, clock } = context;
  await requireMembership(context, input.workspaceId);
  const parent = await incrementFolderRevision(context, input.workspaceId, input.parentId);
  assertThat(!parent || canAddSubfolder(parent), 'folder_too_deep');

  const folder: Folder = {
    ...input,
    id: store.createId('folders'),
    depth: (parent?.depth ?? 0) + 1,
    revision: 0,
    createdBy: caller.id,
    createdAt: clock.now(),
  };
  await reserveFolderName(context, folder);
  store.save('folders', folder);
  return { folderId: folder.id };
};
