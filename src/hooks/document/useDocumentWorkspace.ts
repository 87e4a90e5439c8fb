import { useEffect } from 'react';

import { selectWorkspace } from '../../stores/preferencesStore';
import { useSession } from '../useSession';

/** Selects the workspace of a document that a link has opened, if the user is a member of it. */
export function useDocumentWorkspace(workspaceId: string | undefined): void {
  const isMember = useSession().memberships.some(
    (membership) => membership.workspaceId === workspaceId && membership.status === 'active',
  );
  useEffect(() => {
    if (workspaceId && isMember) selectWorkspace(workspaceId);
  }, [workspaceId, isMember]);
}
