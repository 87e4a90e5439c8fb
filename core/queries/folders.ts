import type { MemberScope } from './inbox';
import type { QuerySpec } from './querySpec';

export function queryWorkspaceFolders({
  workspaceId,
}: {
  workspaceId: string;
}): QuerySpec<'folders'> {
  return { collection: 'folders', filters: [['workspaceId', '==', workspaceId]] };
}

export function querySubfolders({ folderId }: { folderId: string }): QuerySpec<'folders'> {
  return { collection: 'folders', filters: [['parentId', '==', folderId]] };
}

/** Includes drafts and confidential documents, so the rules refuse it: only the server runs it. */
export function queryAllFolderDocuments({
  folderId,
}: {
  folderId: string;
}): QuerySpec<'documents'> {
  return { collection: 'documents', filters: [['folderId', '==', folderId]] };
}

/** The rows that the user may see. A null `folderId` selects those that are in no folder. */
export function queryVisibleFolderDocuments({
  workspaceId,
  userId,
  folderId,
}: MemberScope & { folderId: string | null }): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['folderId', '==', folderId],
    ],
    anyOf: [
      ['isVisibleToMembers', '==', true],
      ['readerIds', 'array-contains', userId],
    ],
    orderBy: ['createdAt', 'desc'],
  };
}
