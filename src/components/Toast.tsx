import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SECOND_MS } from '../../core/durations';
import { LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { useSheetStore } from '../stores/sheetStore';
import { useToastStore } from '../stores/toastStore';

const TOAST_DURATION_MS = 4 * SECOND_MS;

/** A sheet covers the app's toast, so it shows the message in a toast of its own. */
export function Toast({ isInSheet = false }: { isInSheet?: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isSheetOpen = useSheetStore(({ openCount }) => openCount > 0);
  const message = useToastStore((store) => (isInSheet === isSheetOpen ? store.message : null));
  const isBottomCovered = isInSheet || Keyboard.isVisible();
  const position = isBottomCovered
    ? { top: top + SPACE.sm }
    : { bottom: bottom + LAYOUT.tabBarHeight + SPACE.xxl };

  useAnnouncement(message);
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View role="status" style={[styles.region, position]}>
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
