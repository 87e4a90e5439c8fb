import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { subscribeToSignInTime, subscribeToUserId } from '../../services/authService';
import { clearFileCache } from '../../services/fileCache';
import { clearOfflineCache } from '../../services/offlineCache';
import { selectWorkspace } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useDevice } from '../useAppParts';

/**
 * Gives the stored user at once, so that their saved lists wait for no request, and follows Auth
 * from then on. Undefined while no user is stored and Auth has not yet answered.
 */
export function useSignedInUserId(): string | null | undefined {
  const queryClient = useQueryClient();
  const { files, scanStorage } = useDevice();
  const userId = useSessionStore((store) => store.userId);
  const [hasAuthAnswered, setHasAuthAnswered] = useState(false);

  function clearUserData(): void {
    selectWorkspace(null);
    queryClient.removeQueries();
    clearFileCache();
    void clearOfflineCache();
    files.deleteTemporaryFiles?.();
    scanStorage?.deleteAllScans();
  }

  const handleUserId = useEffectEvent((nextUserId: string | null) => {
    const previousUserId = useSessionStore.getState().userId;
    setHasAuthAnswered(true);
    if (nextUserId === previousUserId && nextUserId !== null) return;
    useSessionStore.setState({ userId: nextUserId, signedInAt: null });
    if (previousUserId !== null) useSessionStore.setState({ codeRequest: null });
    if (previousUserId !== null || nextUserId === null) clearUserData();
  });
  useEffect(() => subscribeToUserId((nextUserId) => handleUserId(nextUserId)), []);
  useEffect(
    () => subscribeToSignInTime((signedInAt) => useSessionStore.setState({ signedInAt })),
    [],
  );

  return userId === null && !hasAuthAnswered ? undefined : userId;
}
