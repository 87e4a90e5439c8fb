import { assertThat } from '../../../core/errors';
import { hashText } from '../../../core/hashing';
import type { Folder } from '../../../core/schemas/folder';
import { foldForSearch } from '../../../core/text';
import type { StoreContext } from '../server/context';

/** Sibling names that differ only in letter case have the same id. */
export function getFolderNameId({ workspaceId, parentId, name }: Folder): string {
  return hashText(JSON.stringify([workspaceId, parentId, foldForSearch(name)]));
}

/** Of two concurrent commits that reserve one name, the second fails its precondition. */
export async function reserveFolderName({ store }: StoreContext, folder: Folder): Promise<void> {
  const id = getFolderNameId(folder);
  assertThat(!(await store.get('folderNames', id)), 'folder_name_taken');
  store.save('folderNames', { id, workspaceId: folder.workspaceId });
}

export function releaseFolderName({ store }: StoreContext, folder: Folder): void {
  store.delete('folderNames', getFolderNameId(folder));
}
