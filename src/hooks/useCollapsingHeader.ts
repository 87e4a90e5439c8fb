import { createContext, useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

const COLLAPSE_OFFSET = 24;
/** More than the height that a collapse frees. A shorter list would then fit, and expand the header again. */
const MIN_SCROLL_RANGE = 120;

/** How a list reports its scrolling to the header above it. */
export const HeaderScrollContext = createContext<ScrollHandler | undefined>(undefined);

/** Collapsed from the moment a list is scrolled until it is back at its top, or `listKey` changes. */
export function useCollapsingHeader(listKey: string) {
  const [scrolledListKey, setScrolledListKey] = useState<string | null>(null);
  if (scrolledListKey !== null && scrolledListKey !== listKey) setScrolledListKey(null);

  const handleScroll = useCallback<ScrollHandler>(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const scrollRange = contentSize.height - layoutMeasurement.height;
      if (contentOffset.y <= 0) setScrolledListKey(null);
      else if (contentOffset.y > COLLAPSE_OFFSET && scrollRange > MIN_SCROLL_RANGE)
        setScrolledListKey(listKey);
    },
    [listKey],
  );
  return { isCollapsed: scrolledListKey === listKey, handleScroll };
}
