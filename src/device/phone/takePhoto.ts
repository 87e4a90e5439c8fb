import type { CameraCapturedPicture } from 'expo-camera';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { getLastTiltAngle } from './TiltTracker';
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

function getCorrectingQuarterTurns(
  { exif, width, height }: CameraCapturedPicture,
  screenOrientation: Orientation,
  tiltAngle: number,
): number {
  const recordedTurns = EXIF_QUARTER_TURNS[Number(exif?.Orientation)];
  const appliedTurns = recordedTurns ?? (height > width ? 1 : 0);
  const quarterTurns = (SCREEN_QUARTER_TURNS[screenOrientation] - appliedTurns + 4) % 4;
  // On Android that can be off by a half turn: some cameras rotate the pixels and record no
  // rotation, and some sensors are mounted upside down.
  const isAmbiguous =
    Platform.OS === 'android' && (recordedTurns === undefined || quarterTurns === 2);
  const opposesTilt = Math.cos(tiltAngle - (quarterTurns * Math.PI) / 2) < -Math.SQRT1_2;
  return isAmbiguous && opposesTilt ? (quarterTurns + 2) % 4 : quarterTurns;
}

/** expo-camera orients a photo by the accelerometer, whose reading is arbitrary above a desk. */
export const takePhoto: ScanTools['takePhoto'] = async (camera) => {
  const tiltAngle = getLastTiltAngle();
  const [picture, screenOrientation] = await Promise.all([
    // Without `skipProcessing`, Android decodes the photo at the sensor's full size.
    camera.takePictureAsync({ quality: PHOTO_QUALITY, exif: true, skipProcessing: true }),
    getOrientationAsync(),
  ]);
  const quarterTurns = getCorrectingQuarterTurns(picture, screenOrientation, tiltAngle);
  return { uri: picture.uri, quarterTurns };
};
