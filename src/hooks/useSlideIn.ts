import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const SLIDE_DURATION_MS = 240;

/** An offset that goes from `distance` to 0 after the mount, at once if the user has reduced motion. */
export function useSlideIn(distance: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(distance));
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (!isMounted) return;
      Animated.timing(offset, {
        toValue: 0,
        duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      isMounted = false;
    };
  }, [offset]);
  return offset;
}
