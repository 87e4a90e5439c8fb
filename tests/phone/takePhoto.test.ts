import { expect, it, jest } from '@jest/globals';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';

import { takePhoto } from '../../src/device/phone/takePhoto';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
}));

const SENSOR_SIZE = { width: 4000, height: 3000 };
/** ExpoCameraView.kt and CameraPhotoCapture.swift orient a photo by the accelerometer's last reading. */
const PICTURES = {
  upright: { ...SENSOR_SIZE, exif: { Orientation: 6 } },
  'tilted left': { ...SENSOR_SIZE, exif: { Orientation: 1 } },
  'tilted right': { ...SENSOR_SIZE, exif: { Orientation: 3 } },
  'upright, with rotated pixels': { width: 3000, height: 4000, exif: { Orientation: 0 } },
  'upright, with an inverted sensor': { ...SENSOR_SIZE, exif: { Orientation: 8 } },
};

it.each([
  ['PORTRAIT_UP', 'upright', 0],
  ['PORTRAIT_UP', 'tilted left', 1],
  ['PORTRAIT_UP', 'tilted right', 3],
  ['PORTRAIT_UP', 'upright, with rotated pixels', 0],
  ['PORTRAIT_UP', 'upright, with an inverted sensor', 0],
  ['LANDSCAPE_RIGHT', 'tilted left', 0],
  ['LANDSCAPE_RIGHT', 'upright', 3],
  ['LANDSCAPE_LEFT', 'upright', 1],
])(
  'on a %s screen, a phone that reads %s needs %i quarter turns',
  async (orientation, reading, expectedTurns) => {
    jest.mocked(getOrientationAsync).mockResolvedValue(Orientation[orientation]);
    const { quarterTurns } = await takePhoto({ takePictureAsync: async () => PICTURES[reading] });
    expect(quarterTurns).toBe(expectedTurns);
  },
);
