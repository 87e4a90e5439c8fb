import type { CameraView } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';

import { DeviceError } from '../../device/DeviceError';
import type { CameraTraits } from '../../device/scanTools';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';
import { useErrorToast } from '../useErrorMessage';

/** The shutter and the torch of the camera view that gets `cameraRef`. `traits` is null until it is ready. */
export function useCamera(onPhotos: (uris: string[], quarterTurns: number) => void) {
  const { scanTools } = useDevice();
  const cameraRef = useRef<CameraView>(null);
  const [traits, setTraits] = useState<CameraTraits | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    if (!cameraRef.current) throw new DeviceError('scanner.errors.capture');
    const { uri, quarterTurns } = await scanTools
      .takePhoto(cameraRef.current)
      .catch((cause: unknown) => {
        throw new DeviceError('scanner.errors.capture', { cause });
      });
    onPhotos([uri], quarterTurns);
  }

  const capture = useAction(takePhoto, { needsConnection: false, onError: useErrorToast() });
  return {
    cameraRef,
    traits,
    setTraits,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    capture,
  };
}
