import { compareNames } from '../../utils/compareNames';
import { useSession } from '../useSession';

/** The user's active memberships and open invitations, each by workspace name. */
export function useWorkspaceChoices() {
  const sorted = [...useSession().memberships].sort((first, second) =>
    compareNames(first.workspaceName, second.workspaceName),
  );
  return {
    memberships: sorted.filter(({ status }) => status === 'active'),
    invitations: sorted.filter(({ status }) => status === 'invited'),
  };
}
