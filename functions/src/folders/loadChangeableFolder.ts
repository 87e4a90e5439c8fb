import { assertThat } from '../../../core/errors';
import { canChangeFolder } from '../../../core/folderPermissions';
import type { Folder } from '../../../core/schemas/folder';
import type { CallerContext } from '../server/context';
import { requireMembership } from '../workspaces/memberships';

/** Loads a folder that the caller may rename or delete. To a non-member it does not exist. */
export async function loadChangeableFolder(
  context: CallerContext,
  folderId: string,
): Promise<Folder> {
  const folder = await context.store.get('folders', folderId);
  assertThat(folder, 'not_found');
  const membership = await requireMembership(context, folder.workspaceId);
  assertThat(canChangeFolder(folder, membership), 'folder_owner_required');
  return folder;
}
