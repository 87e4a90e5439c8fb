import type { FieldFilter, QuerySpec } from './querySpec';

export interface MemberScope {
  workspaceId: string;
  userId: string;
}

function queryByUrgency(workspaceId: string, ...filters: FieldFilter[]): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [['workspaceId', '==', workspaceId], ...filters],
    orderBy: ['urgencyKey', 'asc'],
  };
}

export function queryPendingDocuments({ workspaceId, userId }: MemberScope) {
  return queryByUrgency(workspaceId, ['pendingIds', 'array-contains', userId]);
}

export function queryInitiatedDocuments({ workspaceId, userId }: MemberScope) {
  return queryByUrgency(workspaceId, ['initiatorId', '==', userId], ['isArchived', '==', false]);
}

export function queryWatchedDocuments({ workspaceId, userId }: MemberScope) {
  return queryByUrgency(workspaceId, ['watcherIds', 'array-contains', userId]);
}
