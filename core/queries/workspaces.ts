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
