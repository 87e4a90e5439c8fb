import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';

import { TabButton, useTabNames } from './TabButton';
import { ToastAnchor } from '../components/ToastAnchor';
import { ELEVATION, LAYOUT, SPACE } from '../constants/theme';
import { createStylesHook, useTheme } from '../hooks/useTheme';

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tabNames = useTabNames();
  const bottom = Math.max(insets.bottom, LAYOUT.tabBarInset);
  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background, colors.background]}
        style={[styles.backdrop, { height: bottom + LAYOUT.tabBarHeight }]}
      />
      <ToastAnchor role="tablist" style={[styles.bar, { bottom }]}>
        {tabNames.map((name) => (
          <TabButton
            key={name}
            name={name}
            layout="bar"
            isActive={state.routes[state.index]?.name === name}

            onPress={() => navigation.navigate(name, undefined, { merge: true })}
          />
        ))}
      </ToastAnchor>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Fades out the content that would show around and below the floating bar.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: LAYOUT.tabBarInset,
    right: LAYOUT.tabBarInset,
    height: LAYOUT.tabBarHeight,
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: 34,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    ...ELEVATION.high,
  },
}));
