import type { MemberScope } from './inbox';
import type { QuerySpec } from './querySpec';
import { querySentDocuments } from './workspaceRecords';

/** The documents on which a turn of the user is outstanding, their own or a delegated one. */
export function queryHeldDocuments({ workspaceId, userId }: MemberScope): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['outstandingIds', 'array-contains', userId],
    ],
  };
}

/** The sent documents that the user owns. */
export function queryOwnedDocuments(scope: MemberScope): QuerySpec<'documents'> {
  const spec = querySentDocuments(scope);
  return { ...spec, filters: [...spec.filters, ['initiatorId', '==', scope.userId]] };
}

export function queryUncheckedOwners(): QuerySpec<'uncheckedOwners'> {
  return { collection: 'uncheckedOwners', filters: [] };
}
