import { describe, expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Platform } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import { takePhoto } from '../../src/device/phone/takePhoto';
import { TiltTracker } from '../../src/device/phone/TiltTracker';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (callback, value) => callback(value) }));
jest.mock('react-native-reanimated', () => ({
  SensorType: {},
  useAnimatedSensor: () => ({}),
  useAnimatedReaction: jest.fn(),
}));

const SENSOR_SIZE = { width: 4000, height: 3000 };
/** ExpoCameraView.kt and CameraPhotoCapture.swift orient a photo by the accelerometer's last reading. */
const PICTURES = {
  upright: { ...SENSOR_SIZE, exif: { Orientation: 6 } },
  'tilted left': { ...SENSOR_SIZE, exif: { Orientation: 1 } },
  'tilted right': { ...SENSOR_SIZE, exif: { Orientation: 3 } },
  'upside down': { ...SENSOR_SIZE, exif: { Orientation: 8 } },
};
/** As ReanimatedSensorListener.kt reports it. */
const GRAVITY = {
  upright: { x: 0, y: -7, z: -7 },
  'tilted left': { x: -7, y: 0, z: -7 },
  'tilted right': { x: 7, y: 0, z: -7 },
  'upside down': { x: 0, y: 7, z: -7 },
  'nearly flat': { x: 0, y: 2, z: -9.6 },
};

function simulateTilts(...readings: (keyof typeof GRAVITY)[]): void {
  render(<TiltTracker />);
  const [, handleGravity] = jest.mocked(useAnimatedReaction).mock.lastCall;
  for (const reading of readings) handleGravity(GRAVITY[reading]);
}

async function getQuarterTurns(picture, orientation = 'PORTRAIT_UP'): Promise<number> {
  jest.mocked(getOrientationAsync).mockResolvedValue(Orientation[orientation]);
  return (await takePhoto({ takePictureAsync: async () => picture })).quarterTurns;
}

it.each([
  ['upright', 0],
  ['tilted left', 1],
  ['upside down', 2],
  ['tilted right', 3],
])('on an upright screen, a phone that was last %s needs %i quarter turns', async (tilt, turns) => {
  simulateTilts(tilt, 'nearly flat');
  expect(await getQuarterTurns(PICTURES[tilt])).toBe(turns);
});

it.each([
  ['LANDSCAPE_RIGHT', 'tilted left', 0],
  ['LANDSCAPE_RIGHT', 'upright', 3],
  ['LANDSCAPE_LEFT', 'upright', 1],
])(
  'on a %s screen, a phone that reads %s needs %i quarter turns',
  async (orientation, reading, turns) => {
    simulateTilts();
    expect(await getQuarterTurns(PICTURES[reading], orientation)).toBe(turns);
  },
);

if (Platform.OS === 'android') {
  describe('on Android', () => {
    const PORTRAIT_SIZE = { width: 3000, height: 4000 };

    it.each([
      ['upright', 0, PORTRAIT_SIZE],
      ['tilted left', 1, SENSOR_SIZE],
      ['upside down', 2, PORTRAIT_SIZE],
      ['tilted right', 3, SENSOR_SIZE],
    ])(
      'a camera that rotates the pixels and was last %s needs %i quarter turns',
      async (tilt, turns, size) => {
        simulateTilts(tilt, 'nearly flat');
        expect(await getQuarterTurns({ ...size, exif: { Orientation: 0 } })).toBe(turns);
      },
    );

    it('an upright phone with an inverted sensor needs no turn', async () => {
      simulateTilts('upright', 'nearly flat');
      expect(await getQuarterTurns(PICTURES['upside down'])).toBe(0);
    });

    it('a tilt from an earlier camera session is ignored', async () => {
      simulateTilts('upside down');
      simulateTilts('nearly flat');
      expect(await getQuarterTurns({ ...PORTRAIT_SIZE, exif: {} })).toBe(0);
    });
  });
}
