import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type HostedSheet, removeSheet } from '../../stores/sheetStore';
import { raiseTapShield } from '../../stores/tapShieldStore';

const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
/** Above a scroll view's touch slop, so that content which overflows scrolls instead. */
const DRAG_ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in and out over `slideDistance`, and lets a downward drag dismiss it. */
export function useSheetMotion(sheet: HostedSheet, slideDistance: number, isDraggable: boolean) {
  const { id, isOpen, onDismiss } = sheet;
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openFraction.set(
      withTiming(isOpen ? 1 : 0, TIMING, () => {
        if (!isOpen) scheduleOnRN(removeSheet, id);
      }),
    );
  }, [id, isOpen, openFraction]);

  const dragGesture = Gesture.Pan()
    .enabled(isDraggable)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY, absoluteX, absoluteY }, isReleased) => {
      dragOffset.set(withTiming(0, TIMING));
      // The control on which the drag began has followed the pointer, and must not take the release as a tap.
      scheduleOnRN(raiseTapShield, { x: absoluteX, y: absoluteY });
      if (isReleased && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY))
        scheduleOnRN(onDismiss);
    });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * slideDistance + dragOffset.get() }],
  }));
  return { dragGesture, fadeStyle, slideStyle };
}
