import { useQueries } from '@tanstack/react-query';

import { useWorkspaceChoices } from './useWorkspaceChoices';
import { queryWorkspaceMemberships } from '../../../core/queries/workspaces';
import type { Membership } from '../../../core/schemas/workspace';
import { fetchRecords } from '../../services/recordService';

async function needsAnotherAdmin({ workspaceId, userId }: Membership): Promise<boolean> {
  const members = await fetchRecords(queryWorkspaceMemberships({ workspaceId }));
  const others = members.filter(
    (member) => member.status === 'active' && !member.isGuest && member.userId !== userId,
  );
  return others.length > 0 && others.every(({ role }) => role !== 'admin');
}

/** The names of the workspaces that would keep members, but no admin, if the user left. */
export function useLastAdminWorkspaces(): string[] {
  const memberships = useWorkspaceChoices().memberships.filter(({ role }) => role === 'admin');
  const results = useQueries({
    queries: memberships.map((membership) => ({
      queryKey: ['needsAnotherAdmin', membership.id],
      queryFn: () => needsAnotherAdmin(membership),
    })),
  });
  return memberships
    .filter((_, index) => results[index]?.data)
    .map(({ workspaceName }) => workspaceName);
}
