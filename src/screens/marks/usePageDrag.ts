import { Gesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '../../../core/scan/geometry';
import type { ZoomContext } from '../../components/zoom/ZoomableBox';

interface DragHandlers {
  onDrag: (offset: Point) => void;
  onDrop: (offset: Point) => void;
}

/** A drag on a zoomable page. Offsets are from its start, in fractions of the page. */
export function usePageDrag(
  { width, height }: Size,
  { zoom, pan }: ZoomContext,
  { onDrag, onDrop }: DragHandlers,
) {
  const start = useSharedValue<Point>({ x: 0, y: 0 });

  // Window coordinates, because the dragged view moves under the finger and its parent is scaled.
  const getOffset = ({ absoluteX, absoluteY }: PanGestureHandlerEventPayload): Point => {
    'worklet';
    const { scale } = zoom.get();
    return {
      x: (absoluteX - start.get().x) / (width * scale),
      y: (absoluteY - start.get().y) / (height * scale),
    };
  };
  return Gesture.Pan()
    .minDistance(2)
    .maxPointers(1)
    .blocksExternalGesture(pan)
    .onBegin(({ absoluteX, absoluteY }) => start.set({ x: absoluteX, y: absoluteY }))
    .onUpdate((event) => scheduleOnRN(onDrag, getOffset(event)))
    .onEnd((event, isReleased) =>
      scheduleOnRN(onDrop, isReleased ? getOffset(event) : { x: 0, y: 0 }),
    );
}
