import { useCallback, useEffect, useMemo } from 'react';

import { useCompleteList } from './useCompleteList';
import { useLiveRecord } from './useLiveRecord';
import type { Session } from './useSession';
import { hasErrorCode } from '../../core/errors';
import { queryUserMemberships } from '../../core/queries/workspaces';
import { signOutUser } from '../services/authService';
import { pruneOfflineCache } from '../services/offlineCache';
import { usePreferencesStore } from '../stores/preferencesStore';
import type { Loadable } from '../types/loadable';

/** The user's profile and memberships, live, so that a removal or a sign-out elsewhere applies at once. */
export function useSessionState(userId: string): Loadable<Session> {
  const userRecord = useLiveRecord('users', userId, { keepOffline: true });
  const membershipList = useCompleteList(queryUserMemberships({ userId }));
  const workspaceId = usePreferencesStore((store) => store.workspaceId);
  const user = userRecord.data;
  const memberships = membershipList.data;

  const isSessionRevoked = user === null || hasErrorCode(userRecord.error, 'not_found');
  useEffect(() => {
    if (isSessionRevoked) void signOutUser();
  }, [isSessionRevoked]);

  const { refetch: refetchUser } = userRecord;
  const { refetch: refetchMemberships } = membershipList;
  const refetch = useCallback(() => {
    refetchUser();
    refetchMemberships();
  }, [refetchUser, refetchMemberships]);

  const session = useMemo(() => {
    if (!user || !memberships) return undefined;
    const membership = memberships.find(
      (candidate) => candidate.workspaceId === workspaceId && candidate.status === 'active',
    );
    return { user, memberships, membership, recheckAccess: refetch };
  }, [user, memberships, workspaceId, refetch]);

  useEffect(() => {
    if (!memberships) return;
    const activeMemberships = memberships.filter(({ status }) => status === 'active');
    void pruneOfflineCache(activeMemberships.map((membership) => membership.workspaceId));
  }, [memberships]);

  const error = userRecord.error ?? membershipList.error;
  return { data: session, error: isSessionRevoked ? null : error, refetch };
}
