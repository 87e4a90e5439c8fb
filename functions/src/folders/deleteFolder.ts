import { releaseFolderName } from './folderNames';
import { loadChangeableFolder } from './loadChangeableFolder';
import { assertThat } from '../../../core/errors';
import { queryAllFolderDocuments, querySubfolders } from '../../../core/queries/folders';
import type { CallHandler } from '../server/context';

export const deleteFolder: CallHandler<'deleteFolder'> = async (context) => {
  const { input, store } = context;
  // The folder is read before its items: an item added after this read changes its revision.
  const folder = await loadChangeableFolder(context, input.folderId);
  const [subfolders, documents] = await Promise.all([
    store.list(querySubfolders(input), 1),
    store.list(queryAllFolderDocuments(input), 1),
  ]);
  assertThat(subfolders.length === 0 && documents.length === 0, 'folder_not_empty');
  releaseFolderName(context, folder);
  store.delete('folders', folder.id);
};
