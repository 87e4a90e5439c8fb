import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT, SPACE } from '../constants/theme';
import { useIsOffline, useNetworkStore } from '../stores/networkStore';

/** True below the tab navigator, whose bar floats over the content. */
export const IsTabScreenContext = createContext(false);

export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= LAYOUT.wideWindowWidth && height >= LAYOUT.wideWindowHeight;
}

/** The status bar's height, unless the offline banner already covers it. */
export function useTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useIsOffline() ? 0 : top;
}

/** The distance from the window's top to a screen's, which `KeyboardAvoidingView` does not measure. */
export function useScreenOffset(): number {
  return useNetworkStore(({ isOffline, bannerHeight }) => (isOffline ? bannerHeight : 0));
}

/** The padding that keeps the end of scrolled content clear of the home bar and the tab bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasTabBar = use(IsTabScreenContext) && !isWide;
  return bottom + SPACE.gutter + (hasTabBar ? LAYOUT.tabBarHeight + LAYOUT.tabBarInset : 0);
}
