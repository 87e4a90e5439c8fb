import { createScreenChunk } from './createScreenChunk';

export const { deferScreen, useChunk: useSecondaryScreens } = createScreenChunk(
  () => import('./secondaryScreens'),
);

// The scanner's libraries are large, and most visits do not need them.
export const { deferScreen: deferScannerScreen } = createScreenChunk(
  () => import('../screens/scanner/ScannerScreen'),
);
