import { useEffect } from 'react';
import { SensorType, useAnimatedReaction, useAnimatedSensor } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The interval and the threshold are those of Android's OrientationEventListener, which expo-camera uses. */
const SENSOR_INTERVAL_MS = 200;
const MIN_TILT_TANGENT = 0.5;

let lastTiltAngle = 0;

/**
 * How far the screen was turned counterclockwise from upright, in radians, when the phone was last
 * not flat. It is 0 while no `TiltTracker` has seen a tilt.
 */
export function getLastTiltAngle(): number {
  return lastTiltAngle;
}

/** The vector points to the ground. `x` runs to the right of the screen, and `y` to its top. */
function recordGravity({ x, y, z }: { x: number; y: number; z: number }): void {
  if (Math.hypot(x, y) > MIN_TILT_TANGENT * Math.abs(z)) lastTiltAngle = Math.atan2(-x, -y);
}

function resetTiltAngle(): void {
  lastTiltAngle = 0;
}

/** Feeds `getLastTiltAngle` for as long as it is mounted. */
export function TiltTracker() {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, { interval: SENSOR_INTERVAL_MS });
  useEffect(() => resetTiltAngle(), []);
  useAnimatedReaction(
    () => sensor.get(),
    ({ x, y, z }) => scheduleOnRN(recordGravity, { x, y, z }),
  );
  return null;
}
