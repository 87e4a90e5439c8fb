import { createScreenChunk } from './createScreenChunk';

export const { deferScreen, usePreload: useScreenPreload } = createScreenChunk(
  () => import('./secondaryScreens'),
);

// The scanner's libraries are large, and most visits do not need them.
export const { deferScreen: deferScannerScreen } = createScreenChunk(
  () => import('../screens/scanner/ScannerScreen'),
);
