import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FittedBox } from './FittedBox';
import { fitSize, type Point, type Size } from '../../../core/scan/geometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
/** A single tap is reported only after this time. */
const DOUBLE_TAP_DELAY_MS = 250;

/** The content is scaled about the viewport's centre, then moved by `x` and `y`. */
interface Zoom extends Point {
  scale: number;
}

/** What a draggable child needs: the current zoom, and the pan that must wait for its own gesture. */
export interface ZoomContext {
  zoom: SharedValue<Zoom>;
  pan: PanGesture;
}

interface ZoomableBoxProps {
  shape: Size;
  margin: number;
  /** A single tap on the box, in fractions of its size. */
  onTap?: (point: Point) => void;
  children: (size: Size, context: ZoomContext) => ReactNode;
}

function clampOffset({ x, y, scale }: Zoom, center: Point): Zoom {
  'worklet';
  const maxX = center.x * (scale - 1);
  const maxY = center.y * (scale - 1);
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}

/** Keeps the content that is under `focus` in place. */
function zoomAbout(zoom: Zoom, targetScale: number, focus: Point, center: Point): Zoom {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const x = zoom.x - (focus.x - center.x - zoom.x) * growth;
  const y = zoom.y - (focus.y - center.y - zoom.y) * growth;
  return clampOffset({ x, y, scale }, center);
}

/** A `FittedBox` that zooms by pinch or double tap, and pans while zoomed. */
export function ZoomableBox({ shape, margin, onTap, children }: ZoomableBoxProps) {
  const zoom = useSharedValue({ x: 0, y: 0, scale: 1 });
  const center = useSharedValue<Point>({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(
      zoomAbout(zoom.get(), zoom.get().scale * scaleChange, { x: focalX, y: focalY }, center.get()),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      zoom.set(clampOffset({ x: x + changeX, y: y + changeY, scale }, center.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(20)
    .onStart((tap) => {
      const targetScale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming({ ...zoomAbout(zoom.get(), targetScale, tap, center.get()) }));
    });

  function reportTap(tap: Point): void {
    const { x, y, scale } = zoom.get();
    const middle = center.get();
    const size = fitSize(shape, {
      width: 2 * (middle.x - margin),
      height: 2 * (middle.y - margin),
    });
    const offsetX = (tap.x - middle.x - x) / (size.width * scale);
    const offsetY = (tap.y - middle.y - y) / (size.height * scale);
    if (Math.max(Math.abs(offsetX), Math.abs(offsetY)) <= 0.5)
      onTap?.({ x: 0.5 + offsetX, y: 0.5 + offsetY });
  }
  const singleTap = Gesture.Tap()
    .enabled(onTap !== undefined)
    .maxDistance(10)
    .onStart(({ x, y }) => scheduleOnRN(reportTap, { x, y }));
  const taps = Gesture.Exclusive(doubleTap, singleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, taps)}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          center.set({ x: layout.width / 2, y: layout.height / 2 })
        }
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          <FittedBox shape={shape} margin={margin}>
            {(size) => children(size, { zoom, pan })}
          </FittedBox>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
