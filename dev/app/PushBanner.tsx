import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { localPushGateway } from './localPushGateway';
import { SECOND_MS } from '../../core/durations';
import type { PushMessage } from '../../core/pushGateway';
import { AppText } from '../../src/components/AppText';
import { IconTile } from '../../src/components/IconTile';
import { ELEVATION, RADIUS, SPACE } from '../../src/constants/theme';
import { createStylesHook } from '../../src/hooks/useTheme';

const BANNER_DURATION_MS = 3.5 * SECOND_MS;

/** Shows a local push as a phone would. Taps pass through it. */
export function PushBanner() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => localPushGateway.onReceive(setMessage), []);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    // `usePushAnnouncements` announces the message to screen readers.
    <View aria-hidden style={[styles.region, { top: top + SPACE.sm }]}>
      <View testID="push-banner" style={styles.banner}>
        <IconTile icon="notifications" />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1}>
            {message.title}
          </AppText>
          <AppText variant="small" isSecondary numberOfLines={1}>
            {message.body}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  region: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  banner: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    ...ELEVATION.high,
  },
  text: { flex: 1 },
}));
