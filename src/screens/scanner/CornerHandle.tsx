import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '../../../core/scan/geometry';
import { Touchable } from '../../components/Touchable';
import type { ZoomContext } from '../../components/zoom/ZoomableBox';
import { FIXED_COLORS, RADIUS } from '../../constants/theme';

const HANDLE_SIZE = 52;
const KNOB_SIZE = 24;

interface CornerHandleProps {
  label: string;
  /** Fractions of `photoSize`, as is the point that `onDrag` gets. */
  corner: Point;
  /** The photo's size on screen before zoom. */
  photoSize: Size;
  zoomContext: ZoomContext;
  isSelected: boolean;
  onSelect: () => void;
  onDrag: (target: Point) => void;
  onDragEnd: () => void;
}

/** A corner that can be dragged, or selected for the arrow buttons to move. */
export function CornerHandle({
  label,
  corner,
  photoSize,
  zoomContext: { zoom, pan },
  isSelected,
  onSelect,
  onDrag,
  onDragEnd,
}: CornerHandleProps) {
  const { width, height } = photoSize;
  const dragStart = useSharedValue({ corner, absoluteX: 0, absoluteY: 0 });

  // Window coordinates, because the handle moves under the finger and its parent is scaled.
  const followPointer = ({ absoluteX, absoluteY }: PanGestureHandlerEventPayload) => {
    'worklet';
    const start = dragStart.get();
    const { scale } = zoom.get();
    scheduleOnRN(onDrag, {
      x: start.corner.x + (absoluteX - start.absoluteX) / (width * scale),
      y: start.corner.y + (absoluteY - start.absoluteY) / (height * scale),
    });
  };
  const drag = Gesture.Pan()
    .minDistance(1)
    .blocksExternalGesture(pan)
    .onBegin(({ absoluteX, absoluteY }) => {
      dragStart.set({ corner, absoluteX, absoluteY });
      scheduleOnRN(onSelect);
    })
    .onUpdate(followPointer)
    .onEnd(followPointer)
    .onFinalize(() => {
      scheduleOnRN(onDragEnd);
    });
  const constantSizeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / zoom.get().scale }],
  }));
  const position = {
    left: corner.x * width - HANDLE_SIZE / 2,
    top: corner.y * height - HANDLE_SIZE / 2,
  };

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.anchor, position, constantSizeStyle]}>
        <Touchable
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.handle}
        >
          <View style={[styles.knob, isSelected && styles.selectedKnob]} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.accent,
    backgroundColor: FIXED_COLORS.onDarkFill,
  },
  selectedKnob: { borderColor: FIXED_COLORS.onDark, backgroundColor: FIXED_COLORS.accent },
});
