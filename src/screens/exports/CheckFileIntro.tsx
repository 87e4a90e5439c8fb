import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useIsWide } from '../../hooks/useLayout';

const FEATURES = [
  { key: 'exact', icon: 'finger-print-outline' },
  { key: 'local', icon: 'phone-portrait-outline' },
  { key: 'private', icon: 'lock-closed-outline' },
] as const;

export function CheckFileIntro() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('exporting.check.introTitle')}
        message={t('exporting.check.introMessage')}
      />
      <Card isList style={isWide && styles.row}>
        {FEATURES.map(({ key, icon }) => (
          <View key={key} style={isWide && styles.column}>
            <ListRow
              icon={icon}
              title={t(`exporting.check.features.${key}.title`)}
              subtitle={t(`exporting.check.features.${key}.message`)}
            />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, column: { flex: 1 } });
