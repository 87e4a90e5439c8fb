import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { FIXED_COLORS, SPACE } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline, useNetworkStore } from '../stores/networkStore';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? t('common.offline') : null);
  if (!isOffline) return null;
  return (
    <View
      role="status"
      onLayout={({ nativeEvent }) =>
        useNetworkStore.setState({ bannerHeight: nativeEvent.layout.height })
      }
      style={[styles.banner, { paddingTop: top + SPACE.sm }]}
    >
      <Icon name="cloud-offline-outline" size={16} color={FIXED_COLORS.onAccent} />
      <AppText variant="badge" color={FIXED_COLORS.onAccent}>
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.sm,
    backgroundColor: FIXED_COLORS.accent,
  },
});
