import { launchImageLibraryAsync } from 'expo-image-picker';

import { DeviceError } from '../../device/DeviceError';
import { useAction } from '../useAction';
import { useErrorToast } from '../useErrorMessage';

/** Opens the system's photo picker, which needs no permission. A browser ignores `selectionLimit`. */
export function usePhotoLibrary(onPhotos: (uris: string[]) => void) {
  async function pickPhotos(selectionLimit: number): Promise<void> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    }).catch((cause: unknown) => {
      throw new DeviceError('scanner.errors.library', { cause });
    });
    if (assets) onPhotos(assets.map(({ uri }) => uri));
  }
  return useAction(pickPhotos, { needsConnection: false, onError: useErrorToast() });
}
