import { assertThat } from '../../../core/errors';
import type { Folder } from '../../../core/schemas/folder';
import type { StoreContext } from '../server/context';

/** Checks the folder that a document or subfolder goes into, and makes a concurrent delete of it fail. */
export async function incrementFolderRevision(
  { store }: StoreContext,
  workspaceId: string,
  folderId: string | null,
): Promise<Folder | null> {
  if (folderId === null) return null;
  const folder = await store.get('folders', folderId);
  assertThat(folder?.workspaceId === workspaceId, 'folder_not_found');
  store.save('folders', { ...folder, revision: folder.revision + 1 });
  return folder;
}
