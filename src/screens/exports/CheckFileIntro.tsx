import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import type { CheckScope } from '../../hooks/exports/useFileCheck';
import { useIsWide } from '../../hooks/useLayout';

const FEATURE_ICONS = {
  exact: 'finger-print-outline',
  local: 'phone-portrait-outline',
  documents: 'lock-closed-outline',
  copies: 'globe-outline',
} as const;

export function CheckFileIntro({ scope }: { scope: CheckScope }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <>
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('exporting.check.introTitle')}
        message={t(`exporting.check.introMessages.${scope}`)}
      />
      <Card isList style={isWide && styles.row}>
        {(['exact', 'local', scope] as const).map((key) => (
          <View key={key} style={isWide && styles.column}>
            <ListRow
              icon={FEATURE_ICONS[key]}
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
