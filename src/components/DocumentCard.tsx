import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { StatusChip } from './Chip';
import { DocumentCardFacts } from './DocumentCardFacts';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { isOverdue } from '../../core/engine/selectors';
import type { DocumentRow } from '../../core/schemas/document';
import { KIND_ICONS } from '../constants/documentAppearance';
import { SPACE } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useNow } from '../hooks/useNow';
import { createStylesHook, useTheme } from '../hooks/useTheme';

interface DocumentCardProps {
  row: DocumentRow;
  /** With this handler the card is a checkbox. Without it, a press opens the document. */
  onToggle?: (documentId: string) => void;
  isSelected?: boolean;
  onLongPress?: (documentId: string) => void;
}

const BORDER_WIDTH = 2;
const TITLE_LINE_COUNT = 2;
/** With less room than this for the counterparty, the status chip wraps below it. */
const MIN_SUBTITLE_WIDTH = 96;

export const DocumentCard = memo(function DocumentCard({
  row,
  onToggle,
  isSelected = false,
  onLongPress,
}: DocumentCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const now = useNow();

  function handlePress(): void {
    if (onToggle) onToggle(row.id);
    else navigation.navigate('Document', { documentId: row.id });
  }

  return (
    <Card
      role={onToggle ? 'checkbox' : 'button'}
      aria-checked={onToggle && isSelected}
      onPress={handlePress}
      onLongPress={onLongPress && (() => onLongPress(row.id))}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        {onToggle ? (
          <View style={styles.checkbox}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={32}
              color={isSelected ? colors.primary : colors.textSecondary}
            />
          </View>
        ) : (
          <IconTile icon={KIND_ICONS[row.kind]} tone={isOverdue(row, now) ? 'danger' : 'primary'} />
        )}
        <View style={styles.titles}>
          <AppText variant="strong" numberOfLines={Math.round(TITLE_LINE_COUNT * fontScale)}>
            {row.title}
          </AppText>
          <View style={styles.subtitleRow}>
            <View style={[styles.subtitles, { flexBasis: MIN_SUBTITLE_WIDTH * fontScale }]}>
              {row.counterparty !== null && (
                <AppText variant="small" numberOfLines={1}>
                  {row.counterparty}
                </AppText>
              )}
              <AppText variant="caption" isSecondary>
                {t(`common.kind.${row.kind}`)}
              </AppText>
            </View>
            <StatusChip status={row.status} />
          </View>
        </View>
      </View>
      <DocumentCardFacts row={row} now={now} />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    padding: SPACE.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  header: { flexGrow: 1, flexDirection: 'row', gap: SPACE.md },
  checkbox: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  titles: { flex: 1, gap: 2 },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  subtitles: { flexGrow: 1 },
}));
