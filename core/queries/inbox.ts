import type { FieldFilter, QuerySpec } from './querySpec';
import type { DocumentStatus } from '../schemas/document';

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

function queryInitiatedByStatus({ workspaceId, userId }: MemberScope, status: DocumentStatus) {
  return queryByUrgency(
    workspaceId,
    ['initiatorId', '==', userId],
    ['isArchived', '==', false],
    ['status', '==', status],
  );
}

export function queryPendingDocuments({ workspaceId, userId }: MemberScope) {
  return queryByUrgency(workspaceId, ['pendingIds', 'array-contains', userId]);
}

export function queryInitiatedDocuments({ workspaceId, userId }: MemberScope) {
  return queryByUrgency(workspaceId, ['initiatorId', '==', userId], ['isArchived', '==', false]);
}

export function queryDraftDocuments(scope: MemberScope) {
  return queryInitiatedByStatus(scope, 'draft');
}

export function queryReturnedDocuments(scope: MemberScope) {
  return queryInitiatedByStatus(scope, 'returned');
}

export function queryArchivedDocuments({ workspaceId, userId }: MemberScope) {
  return queryByUrgency(workspaceId, ['initiatorId', '==', userId], ['isArchived', '==', true]);
}

export function queryWatchedDocuments({ workspaceId, userId }: MemberScope) {
  return queryByUrgency(workspaceId, ['watcherIds', 'array-contains', userId]);
}

/** Every document that the user may open, the most recently updated first. */
export function queryUpdatedDocuments({
  workspaceId,
  userId,
}: MemberScope): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [['workspaceId', '==', workspaceId]],
    anyOf: [
      ['initiatorId', '==', userId],
      ['watcherIds', 'array-contains', userId],
    ],
    orderBy: ['updatedAt', 'desc'],
  };
}

/** The documents that have reached a guest. */
export function queryGuestDocuments({ workspaceId, userId }: MemberScope) {
  return queryByUrgency(workspaceId, ['guestIds', 'array-contains', userId]);
}
