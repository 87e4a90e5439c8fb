import type { CollectionName } from '../collections';
import type { FieldFilter, QuerySpec } from './querySpec';
import { documentStatusSchema } from '../schemas/document';

function defineWorkspaceQuery<Name extends CollectionName>(
  collection: Name,
  ...filters: FieldFilter[]
) {
  return ({ workspaceId }: { workspaceId: string }): QuerySpec<Name> => ({
    collection,
    filters: [['workspaceId', '==', workspaceId], ...filters],
  });
}

const SENT_STATUSES = documentStatusSchema.exclude(['draft']).options;

export const queryFormerMembers = defineWorkspaceQuery('formerMembers');
export const querySentDocuments = defineWorkspaceQuery('documents', [
  'status',
  'in',
  SENT_STATUSES,
]);
export const queryWorkspaceDrafts = defineWorkspaceQuery('documents', ['status', '==', 'draft']);
export const queryWorkspaceFolderNames = defineWorkspaceQuery('folderNames');
export const queryWorkspaceNotices = defineWorkspaceQuery('notices');
export const queryWorkspaceSavedRoutes = defineWorkspaceQuery('savedRoutes');
