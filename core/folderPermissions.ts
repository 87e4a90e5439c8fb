import { LIMITS } from './limits';
import type { Folder } from './schemas/folder';
import type { Membership } from './schemas/workspace';

export function canChangeFolder(folder: Folder, { userId, role }: Membership): boolean {
  return folder.createdBy === userId || role === 'admin';
}

export function canAddSubfolder(folder: Folder): boolean {
  return folder.depth < LIMITS.folderDepth;
}
