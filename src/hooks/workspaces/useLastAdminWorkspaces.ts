import { useQueries } from '@tanstack/react-query';

import { useWorkspaceChoices } from './useWorkspaceChoices';
import { queryWorkspaceMemberships } from '../../../core/queries/workspaces';
import { needsAnotherAdmin } from '../../../core/schemas/workspace';
import { fetchRecords } from '../../services/recordService';

/** The names of the workspaces that would keep members, but no admin, if the user left. */
export function useLastAdminWorkspaces(): string[] {
  const memberships = useWorkspaceChoices().memberships.filter(({ role }) => role === 'admin');
  const results = useQueries({
    queries: memberships.map(({ id, workspaceId, userId }) => ({
      queryKey: ['needsAnotherAdmin', id],
      queryFn: async () =>
        needsAnotherAdmin(await fetchRecords(queryWorkspaceMemberships({ workspaceId })), userId),
    })),
  });
  return memberships
    .filter((_, index) => results[index]?.data)
    .map(({ workspaceName }) => workspaceName);
}
