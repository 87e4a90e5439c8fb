import { Camera, PermissionStatus } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { ScanTools } from '../../device/scanTools';
import { useDevice } from '../useAppParts';

export type CameraProblem = 'denied' | 'unavailable';
type CameraStatus = 'checking' | 'granted' | CameraProblem;

async function readStatus(scanTools: ScanTools, shouldAsk: boolean): Promise<CameraStatus> {
  let permission = await Camera.getCameraPermissionsAsync();
  // A browser would report the request for a missing camera as a denial.
  if (permission.status !== PermissionStatus.DENIED && !(await scanTools.hasCamera()))
    return 'unavailable';
  if (shouldAsk && !permission.granted && permission.canAskAgain)
    permission = await Camera.requestCameraPermissionsAsync();
  return permission.granted ? 'granted' : 'denied';
}

/** Asks for the camera on mount. A denial is read again when the app returns from Settings. */
export function useCameraAccess() {
  const { scanTools } = useDevice();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const updateStatus = useCallback(
    ({ shouldAsk }: { shouldAsk: boolean }) => {
      readStatus(scanTools, shouldAsk).then(setStatus, () => setStatus('unavailable'));
    },
    [scanTools],
  );

  useEffect(() => updateStatus({ shouldAsk: true }), [updateStatus]);

  useEffect(() => {
    if (status !== 'denied') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateStatus({ shouldAsk: false });
    });
    return () => subscription.remove();
  }, [status, updateStatus]);

  return {
    status,
    askAgain: () => updateStatus({ shouldAsk: true }),
    markUnavailable: () => setStatus('unavailable'),
  };
}

export type CameraAccess = ReturnType<typeof useCameraAccess>;
