import { useEffect, useEffectEvent, useState } from 'react';

import { selectWorkspace } from '../../stores/preferencesStore';
import { useAppNavigation } from '../useAppNavigation';
import { useSession } from '../useSession';

/**
 * Returns the function that selects a workspace and shows its Inbox. It waits for the active
 * membership, which the listener can deliver later than the reply of the call that created it.
 */
export function useOpenWorkspace(): (workspaceId: string) => void {
  const navigation = useAppNavigation();
  const { memberships, membership } = useSession();
  const [requestedId, setRequestedId] = useState<string>();
  const readyId = memberships.find(
    ({ workspaceId, status }) => workspaceId === requestedId && status === 'active',
  )?.workspaceId;

  const showInbox = useEffectEvent((workspaceId: string) => {
    // The screens below belong to the previous workspace. Without one, the navigator starts at Inbox.
    if (membership) navigation.reset({ routes: [{ name: 'Tabs' }] });
    selectWorkspace(workspaceId);
  });
  useEffect(() => {
    if (readyId) showInbox(readyId);
  }, [readyId]);

  return setRequestedId;
}
