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

/** What a removal changes: documents that still need the user, are shared with them, or reached them as a guest. */
export function queryAttachedDocuments({
  workspaceId,
  userId,
}: MemberScope): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [['workspaceId', '==', workspaceId]],
    anyOf: [
      ['outstandingIds', 'array-contains', userId],
      ['sharedWithIds', 'array-contains', userId],
      ['guestIds', 'array-contains', userId],
    ],
  };
}

/** Includes every route on which the user is an observer or has still to act. */
export function queryRoutedDocuments({ workspaceId, userId }: MemberScope): QuerySpec<'documents'> {
  return {
    collection: 'documents',
    filters: [['workspaceId', '==', workspaceId]],
    anyOf: [
      ['outstandingIds', 'array-contains', userId],
      ['watcherIds', 'array-contains', userId],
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
