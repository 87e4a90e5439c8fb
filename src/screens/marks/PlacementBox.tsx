import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { movePlacement, resizePlacement, toBoxStyle } from './placementGeometry';
import { usePageDrag } from './usePageDrag';
import type { Size } from '../../../core/scan/geometry';
import type { Placement } from '../../../core/schemas/signatureMark';
import { AppText } from '../../components/AppText';
import type { ZoomContext } from '../../components/zoom/ZoomableBox';
import { FIXED_COLORS, LAYOUT, RADIUS } from '../../constants/theme';

const KNOB_SIZE = 18;

interface PlacementBoxProps {
  name: string;
  placement: Placement;
  /** The page's size on screen before zoom. */
  pageSize: Size;
  zoomContext: ZoomContext;
  isSelected: boolean;
  onSelect: () => void;
  /** Called once, at the end of a drag. */
  onChange: (placement: Placement) => void;
}

/** A box that can be dragged, and resized by its corner. Screen readers use `PlacementControls`. */
export function PlacementBox({
  name,
  placement,
  pageSize,
  zoomContext,
  isSelected,
  onSelect,
  onChange,
}: PlacementBoxProps) {
  const [draggedPlacement, setDraggedPlacement] = useState<Placement | null>(null);

  function finishDrag(nextPlacement: Placement): void {
    setDraggedPlacement(null);
    onSelect();
    onChange(nextPlacement);
  }

  const moveGesture = usePageDrag(pageSize, zoomContext, {
    onDrag: (offset) => setDraggedPlacement(movePlacement(placement, offset)),
    onDrop: (offset) => finishDrag(movePlacement(placement, offset)),
  });
  const resizeGesture = usePageDrag(pageSize, zoomContext, {
    onDrag: (offset) => setDraggedPlacement(resizePlacement(placement, offset)),
    onDrop: (offset) => finishDrag(resizePlacement(placement, offset)),
  });
  const { zoom } = zoomContext;
  const constantSizeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / zoom.get().scale }],
  }));
  const box = toBoxStyle(draggedPlacement ?? placement, pageSize);
  const handlePosition = {
    left: box.left + box.width - KNOB_SIZE / 2,
    top: box.top + box.height - KNOB_SIZE / 2,
  };

  return (
    <>
      <GestureDetector gesture={moveGesture}>
        <View
          aria-hidden
          collapsable={false}
          style={[styles.box, isSelected && styles.selectedBox, box]}
        >
          <AppText
            variant="badge"
            color={FIXED_COLORS.ink}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {name}
          </AppText>
        </View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={resizeGesture}>
          <Animated.View style={[styles.handle, handlePosition, constantSizeStyle]}>
            <View style={styles.knob} />
          </Animated.View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: 3,
    borderColor: FIXED_COLORS.ink,
    backgroundColor: FIXED_COLORS.inkFill,
    cursor: 'pointer',
  },
  selectedBox: {
    zIndex: 1,
    borderColor: FIXED_COLORS.accent,
    backgroundColor: FIXED_COLORS.accentFill,
  },
  // The target extends away from the box, so that a small box can still be grabbed.
  handle: {
    position: 'absolute',
    zIndex: 2,
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    transformOrigin: `${KNOB_SIZE / 2}px ${KNOB_SIZE / 2}px`,
    cursor: 'pointer',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.ink,
    backgroundColor: FIXED_COLORS.accent,
  },
});
