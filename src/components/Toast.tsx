import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SECOND_MS } from '../../core/durations';
import { LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { useToastStore } from '../stores/toastStore';

const TOAST_DURATION_MS = 4 * SECOND_MS;

export function Toast() {
  const { colors } = useTheme();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const message = useToastStore((store) => store.message);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View role="status" style={[styles.region, { marginBottom: bottom }]}>
      {message !== null && (
        <Surface elevation={2} style={styles.toast}>
          <AppText variant="label" color={colors.background}>
            {message}
          </AppText>
        </Surface>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  region: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    bottom: LAYOUT.tabBarHeight + SPACE.xxl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
}));
