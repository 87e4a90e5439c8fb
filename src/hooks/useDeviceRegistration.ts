import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppParts } from './useAppParts';
import { syncDeviceRegistration } from '../services/deviceService';
import { useIsOffline } from '../stores/networkStore';
import { useSessionStore } from '../stores/sessionStore';
import { isExpectedError, shouldRetryInBackground } from '../utils/errorHandling';

/** Syncs at each launch, sign-in, sign-out and reconnect. A failure is not shown. */
export function useDeviceRegistration(): void {
  const parts = useAppParts();
  const isOffline = useIsOffline();
  const signedInAt = useSessionStore((store) => store.signedInAt);
  const { mutate: syncRegistration } = useMutation({
    mutationFn: () => syncDeviceRegistration(parts),
    // Mutations of one scope run in turn, so a sign-out's deletion cannot overtake the next sign-in.
    scope: { id: 'deviceRegistration' },
    retry: shouldRetryInBackground,
    onError(error) {
      if (!isExpectedError(error)) parts.crashReporter.reportError(error);
    },
  });

  useEffect(() => {
    if (!isOffline) syncRegistration();
  }, [isOffline, signedInAt, syncRegistration]);
}
