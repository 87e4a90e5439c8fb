// Mocks the native modules that jest-expo's preset does not, with each library's own mock where it has one.
import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@shopify/react-native-skia', () => ({ AlphaType: {}, BlendMode: {}, ColorType: {} }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-camera', () => ({
  PermissionStatus: { DENIED: 'denied' },
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: jest.requireActual('./camera').CameraView,
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm, bytes) => createHash(algorithm).update(bytes).digest(),
    getRandomValues: jest.fn(),
    randomUUID,
  };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.requireActual('react-native').Linking.addEventListener,
  clearInitialURL: jest.fn(),
  createURL: () => 'quillane://',
  getInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  Orientation: { PORTRAIT_UP: 1 },
  getOrientationAsync: async () => 1,
}));
jest.mock('expo-secure-store', () => ({
  deleteItemAsync: jest.fn(async () => undefined),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  shareAsync: jest.fn(),
}));
jest.mock('react-native-pdf', () => jest.requireActual('./NativePdf').NativePdf);
jest.mock('react-native-pdf-light', () => ({
  PdfUtil: { getPageSizes: async () => [{ width: 595, height: 842 }] },
  PdfView: 'PdfView',
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
