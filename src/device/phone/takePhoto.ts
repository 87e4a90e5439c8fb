import type { CameraCapturedPicture } from 'expo-camera';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';

import { PHOTO_QUALITY, type ScanTools } from '../scanTools';

/** Clockwise quarter turns from the sensor's own landscape frame to each orientation of the screen. */
const SCREEN_QUARTER_TURNS = {
  [Orientation.LANDSCAPE_RIGHT]: 0,
  [Orientation.PORTRAIT_UP]: 1,
  [Orientation.UNKNOWN]: 1,
  [Orientation.LANDSCAPE_LEFT]: 2,
  [Orientation.PORTRAIT_DOWN]: 3,
};
const EXIF_QUARTER_TURNS: Partial<Record<number, number>> = { 6: 1, 3: 2, 8: 3 };

function getAppliedQuarterTurns({ exif, width, height }: CameraCapturedPicture): number {
  // Some Android cameras rotate the pixels, and record no rotation.
  return EXIF_QUARTER_TURNS[Number(exif?.Orientation)] ?? (height > width ? 1 : 0);
}

/** expo-camera orients a photo by the accelerometer, whose reading is arbitrary above a desk. */
export const takePhoto: ScanTools['takePhoto'] = async (camera) => {
  const [picture, screenOrientation] = await Promise.all([
    // Without `skipProcessing`, Android decodes the photo at the sensor's full size.
    camera.takePictureAsync({ quality: PHOTO_QUALITY, exif: true, skipProcessing: true }),
    getOrientationAsync(),
  ]);
  const difference =
    (SCREEN_QUARTER_TURNS[screenOrientation] - getAppliedQuarterTurns(picture) + 4) % 4;
  // A half turn cannot be told from a correct photo of a sensor that is mounted upside down.
  return { uri: picture.uri, quarterTurns: difference === 2 ? 0 : difference };
};
