import { getFolderNameId, releaseFolderName, reserveFolderName } from './folderNames';
import { loadChangeableFolder } from './loadChangeableFolder';
import type { CallHandler } from '../server/context';

export const renameFolder: CallHandler<'renameFolder'> = async (context) => {
  const folder = await loadChangeableFolder(context, context.input.folderId);
  const renamed = { ...folder, name: context.input.name };
  if (getFolderNameId(renamed) !== getFolderNameId(folder)) {
    await reserveFolderName(context, renamed);
    releaseFolderName(context, folder);
  }
  context.store.save('folders', renamed);
};
