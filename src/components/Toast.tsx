import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SECOND_MS } from '../../core/durations';
import { LAYOUT, RADIUS, SPACE, TYPOGRAPHY } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePressHandler } from '../hooks/usePressHandler';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { useHasOpenSheet } from '../stores/sheetStore';
import { hideToast, useToastStore } from '../stores/toastStore';

const DURATION_MS = 4 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;

/** The app's one toast: above the keyboard and every `ToastAnchor`, or at the top while a sheet is open. */
export function Toast() {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasOpenSheet = useHasOpenSheet();
  const { message, action, serialNumber, anchorTops } = useToastStore();
  const { handlePress } = usePressHandler({ onPress: () => action?.onPress() });
  useAnnouncement(message);

  const visibleBottom = Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
  const bottomEdge = Math.min(
    visibleBottom ?? height - insets.bottom,
    ...Object.values(anchorTops),
  );

  return (
    <View role="status" style={[styles.region, { height: bottomEdge }]}>
      {message !== null && (
        <Snackbar
          key={serialNumber}
          visible
          duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          action={
            action && {
              label: action.label,
              onPress: handlePress,
              labelStyle: styles.actionLabel,
              contentStyle: styles.actionContent,
            }
          }
          // `useAnnouncement` and the role above already announce it.
          accessibilityLiveRegion="none"
          wrapperStyle={[styles.wrapper, hasOpenSheet && { top: insets.top }]}
          style={styles.toast}
          onDismiss={hideToast}
        >
          <AppText variant="label" color={colors.background}>
            {message}
          </AppText>
        </Snackbar>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  region: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  wrapper: { alignItems: 'center', paddingHorizontal: SPACE.md, paddingBottom: 0 },
  toast: { width: '96%', maxWidth: 480, borderRadius: RADIUS.md, backgroundColor: colors.text },
  actionLabel: { ...TYPOGRAPHY.strong, color: colors.background },
  actionContent: { minHeight: LAYOUT.touchTarget },
}));
