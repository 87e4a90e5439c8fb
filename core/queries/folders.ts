import type { MemberScope } from './inbox';
import type { QuerySpec } from './querySpec';
import { documentStatusSchema } from '../schemas/document';

const SENT_STATUSES = documentStatusSchema.exclude(['draft']).options;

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

/** Includes every user's drafts, so the rules refuse it: only the server runs it. */
export function queryAllFolderDocuments({
  folderId,
}: {
  folderId: string;
}): QuerySpec<'documents'> {
  return { collection: 'documents', filters: [['folderId', '==', folderId]] };
}

/** Sent documents and the user's own drafts. A null `folderId` selects those that are in no folder. */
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
      ['status', 'in', SENT_STATUSES],
      ['initiatorId', '==', userId],
    ],
    orderBy: ['createdAt', 'desc'],
  };
}
