import { createFolder } from './createFolder';
import { deleteFolder } from './deleteFolder';
import { renameFolder } from './renameFolder';

export const folderHandlers = { createFolder, deleteFolder, renameFolder };
