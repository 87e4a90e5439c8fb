import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { TAB_NAMES, TabButton } from './TabButton';
import { ELEVATION, LAYOUT, SPACE } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';
import { useUnreadBadge } from '../hooks/useUnreadBadge';

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unreadBadge = useUnreadBadge();
  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom: Math.max(insets.bottom, LAYOUT.tabBarInset) }]}
    >
      {TAB_NAMES.map((name) => (
        <TabButton
          key={name}
          name={name}
          layout="bar"
          isActive={state.routes[state.index]?.name === name}
          unreadBadge={unreadBadge}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: LAYOUT.tabBarInset,
    right: LAYOUT.tabBarInset,
    height: LAYOUT.tabBarHeight,
    flexDirection: 'row',
    padding: SPACE.xs,
    borderRadius: 34,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    ...ELEVATION.high,
  },
}));
