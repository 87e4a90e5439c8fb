import type { MemberScope } from './inbox';
import type { QuerySpec } from './querySpec';

export function queryUserMemberships({ userId }: { userId: string }): QuerySpec<'memberships'> {
  return { collection: 'memberships', filters: [['userId', '==', userId]] };
}

export function queryWorkspaceMemberships({
  workspaceId,
}: {
  workspaceId: string;
}): QuerySpec<'memberships'> {
  return { collection: 'memberships', filters: [['workspaceId', '==', workspaceId]] };
}

export function queryActiveAdmins({
  workspaceId,
}: {
  workspaceId: string;
}): QuerySpec<'memberships'> {
  return {
    collection: 'memberships',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['status', '==', 'active'],
      ['role', '==', 'admin'],
    ],
  };
}

/** Documents whose route still needs the member's action, now or in a later step. */
export function queryOutstandingDocuments({
  workspaceId,
  userId,
}: MemberScope): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['outstandingIds', 'array-contains', userId],
    ],
  };
}

/** The member's own documents that can hold work which has not been sent. */
export function queryEditableDocuments({
  workspaceId,
  userId,
}: MemberScope): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [
      ['workspaceId', '==', workspaceId],
      ['initiatorId', '==', userId],
      ['status', 'in', ['draft', 'returned']],
    ],
  };
}
