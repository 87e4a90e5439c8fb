import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useDevice } from './useAppParts';
import { useCompleteList } from './useCompleteList';
import { useLiveRecord } from './useLiveRecord';
import type { Session } from './useSession';
import { hasErrorCode } from '../../core/errors';
import { queryUserMemberships } from '../../core/queries/workspaces';
import { signOutUser, subscribeToUserId } from '../services/authService';
import { clearFileCache } from '../services/fileCache';
import { clearOfflineCache, pruneOfflineCache } from '../services/offlineCache';
import { selectWorkspace, usePreferencesStore } from '../stores/preferencesStore';
import type { Loadable } from '../types/loadable';

/** Undefined until Auth has restored its state. A sign-out clears everything cached for the user. */
export function useSignedInUserId(): string | null | undefined {
  const queryClient = useQueryClient();
  const { files } = useDevice();
  const [userId, setUserId] = useState<string | null>();
  useEffect(() => subscribeToUserId(setUserId), []);
  useEffect(() => {
    if (userId !== null) return;
    selectWorkspace(null);
    queryClient.clear();
    clearFileCache();
    void clearOfflineCache();
    files.deleteTemporaryFiles?.();
  }, [userId, queryClient, files]);
  return userId;
}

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

  const language = user?.language;
  useEffect(() => {
    if (language) usePreferencesStore.setState({ language });
  }, [language]);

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
