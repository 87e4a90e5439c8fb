import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Spinner } from '../../components/Spinner';
import { Wordmark } from '../../components/Wordmark';
import { SPACE } from '../../constants/theme';

export function LaunchScreen({ error, onRetry }: { error?: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (error && onRetry) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <View style={styles.screen}>
      <Wordmark />
      <Spinner aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xl },
});
