import { useEffect, useState } from 'react';

import { queryPendingDocuments } from '../../../core/queries/inbox';
import { subscribeToList } from '../../services/listService';
import { formatBadgeCount, MAX_BADGE_COUNT } from '../../utils/rowCounts';
import { useSession } from '../useSession';

/**
 * Badges for what waits outside the open workspace: documents that need the user's action, and
 * invitations. With no other workspace it reads nothing.
 */
export function useWaitingCounts() {
  const { user, memberships, membership } = useSession();
  const [counts, setCounts] = useState<Record<string, number>>({});
  const others = memberships.filter(({ id }) => id !== membership?.id);
  const workspaceIds = others
    .filter(({ status }) => status === 'active')
    .map(({ workspaceId }) => workspaceId);
  // A string, so that an unrelated change of a membership restarts no listener.
  const workspaceKey = workspaceIds.join();

  useEffect(() => {
    const subscriptions = workspaceKey
      .split(',')
      .filter(Boolean)
      .map((workspaceId) => {
        const setCount = (count: number) =>
          setCounts((previous) => ({ ...previous, [workspaceId]: count }));
        const query = queryPendingDocuments({ workspaceId, userId: user.id });
        return subscribeToList(query, MAX_BADGE_COUNT + 1, {
          onData: ({ items }) => setCount(items.length),
          onError: () => setCount(0),
        });
      });
    return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe());
  }, [workspaceKey, user.id]);

  const getCount = (workspaceId: string) =>
    workspaceIds.includes(workspaceId) ? (counts[workspaceId] ?? 0) : 0;
  const invitationCount = others.length - workspaceIds.length;
  const totalCount = workspaceIds.reduce((sum, id) => sum + getCount(id), invitationCount);
  return {
    totalBadge: formatBadgeCount(totalCount),
    getBadge: (workspaceId: string) => formatBadgeCount(getCount(workspaceId)),
  };
}
