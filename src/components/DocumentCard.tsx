import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Chip, StatusChip } from './Chip';
import { IconTile } from './IconTile';
import { isOverdue } from '../../core/engine/selectors';
import type { DocumentRow } from '../../core/schemas/document';
import { FILING_APPEARANCE, KIND_ICONS } from '../constants/documentAppearance';
import { SPACE } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useFormat } from '../hooks/useFormat';
import { useNow } from '../hooks/useNow';
import { createStylesHook } from '../hooks/useTheme';

export const DocumentCard = memo(function DocumentCard({ row }: { row: DocumentRow }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <Card onPress={() => navigation.navigate('Document', { documentId: row.id })}>
      <View style={styles.header}>
        <IconTile icon={KIND_ICONS[row.kind]} />
        <View style={styles.titles}>
          <AppText variant="strong" numberOfLines={2}>
            {row.title}
          </AppText>
          <AppText variant="small" isSecondary numberOfLines={1}>
            {t(`common.kind.${row.kind}`)}
          </AppText>
        </View>
      </View>
      <View style={styles.facts}>
        <StatusChip status={row.status} />
        {row.filingStatus && (
          <Chip
            {...FILING_APPEARANCE[row.filingStatus]}
            label={t(`common.filingStatus.${row.filingStatus}`)}
          />
        )}
        {row.deadline !== null && (
          <Chip
            icon="calendar-outline"
            tone={isOverdue(row, now) ? 'danger' : 'neutral'}
            label={formatDateTime(row.deadline)}
          />
        )}
      </View>
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  header: { flexDirection: 'row', gap: SPACE.md },
  titles: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
