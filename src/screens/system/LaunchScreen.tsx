import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Wordmark } from '../../components/Wordmark';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function LaunchScreen({ error, onRetry }: { error?: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (error && onRetry) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <View style={styles.screen}>
      <Wordmark />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xl },
});
