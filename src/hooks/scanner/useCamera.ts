import type { CameraView } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';

import { DeviceError } from '../../device/DeviceError';
import type { CameraTraits } from '../../device/scanTools';
import { useAction } from '../useAction';
import { useErrorToast } from '../useErrorMessage';

/** The shutter and the torch of the camera view that gets `cameraRef`. `traits` is null until it is ready. */
export function useCamera(onPhotos: (uris: string[]) => void) {
  const cameraRef = useRef<CameraView>(null);
  const [traits, setTraits] = useState<CameraTraits | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    // Without `imageType`, a browser captures PNG.
    const picture = await cameraRef.current
      ?.takePictureAsync({ quality: 0.92, imageType: 'jpg' })
      .catch((cause: unknown) => {
        throw new DeviceError('scanner.errors.capture', { cause });
      });
    if (!picture) throw new DeviceError('scanner.errors.capture');
    onPhotos([picture.uri]);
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
