import '../../src/locales/i18n';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { phoneScanTools } from '../../src/device/phone/scanTools';
import { useCameraAccess } from '../../src/hooks/scanner/useCameraAccess';
import { AppPartsContext } from '../../src/hooks/useAppParts';
import { CaptureView } from '../../src/screens/scanner/CaptureView';

// With real timers, `findBy` and `waitFor` would time out on a busy machine.
jest.useFakeTimers();

jest.mock('expo-camera', () => ({
  PermissionStatus: { DENIED: 'denied' },
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/shot.jpg', exif: { Orientation: 1 } });
    render = () => null;
  },
}));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-screen-orientation', () => ({
  Orientation: { PORTRAIT_UP: 1 },
  getOrientationAsync: async () => 1,
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('../../src/components/Icon', () => ({ Icon: () => null }));
jest.mock('../../src/device/phone/scanCanvas', () => ({}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const scan = { pages: [], addPhotos: jest.fn(() => true) };

beforeEach(() => {
  jest.clearAllMocks();
});

function Capture() {
  return (
    <CaptureView
      scan={scan}
      access={useCameraAccess()}
      onReview={jest.fn()}
      onDone={jest.fn()}
      onBack={jest.fn()}
    />
  );
}

async function renderCapture(permission: typeof GRANTED): Promise<void> {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(permission);
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });
  render(
    <AppPartsContext value={{ device: { scanTools: phoneScanTools } }}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <Capture />
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </AppPartsContext>,
  );
  await act(async () => undefined);
}

const getCameraProps = () => screen.UNSAFE_getByType(CameraView).props;
const getShutter = () => screen.getByRole('button', { name: 'Take photo' });

it('asks for the camera when the scanner opens', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(GRANTED);
  await renderCapture(UNDETERMINED);
  expect(screen.UNSAFE_queryByType(CameraView)).not.toBeNull();
});

it('explains a denied camera and links to Settings', async () => {
  await renderCapture(DENIED);
  expect(screen.getByText(/needs the camera to scan paper/)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('starts the camera on return from Settings', async () => {
  await renderCapture(DENIED);
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(GRANTED);
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => handleAppState('active'));
  expect(screen.UNSAFE_queryByType(CameraView)).not.toBeNull();
});

it('takes a photo only once the camera is ready', async () => {
  await renderCapture(GRANTED);
  expect(getShutter()).toBeDisabled();
  await act(async () => getCameraProps().onCameraReady());
  fireEvent.press(getShutter());
  await waitFor(() => expect(scan.addPhotos).toHaveBeenCalledWith(['file:///cache/shot.jpg'], 1));
});

it('switches the torch on', async () => {
  await renderCapture(GRANTED);
  await act(async () => getCameraProps().onCameraReady());
  fireEvent.press(screen.getByRole('button', { name: 'Turn the torch on' }));
  expect(getCameraProps().enableTorch).toBe(true);
});

it('offers the photo library when the camera does not start', async () => {
  await renderCapture(GRANTED);
  await act(async () => getCameraProps().onMountError({ message: 'No device' }));
  expect(screen.getByText('No camera available')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeEnabled();
});
