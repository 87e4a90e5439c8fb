import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
import type { FindResult } from '../../../services/fileTextService';
import { formatPageRanges } from '../../../utils/formatPageRanges';
import { AppText } from '../../AppText';
import { Callout } from '../../Callout';
import { LiveText } from '../../LiveText';
import { MarkedText } from '../../MarkedText';
import { Touchable } from '../../Touchable';

interface MatchListProps {
  result: FindResult;
  unreadPageNumbers: number[];
  onSelect: (matchIndex: number) => void;
}

export function MatchList({ result, unreadPageNumbers, onSelect }: MatchListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { query, matches, hasMore } = result;

  function describeResult(): string {
    if (query === '') return t('fileText.find.hint');
    if (matches.length === 0) return t('fileText.find.noMatches');
    return hasMore
      ? t('fileText.find.firstMatches', { matchCount: matches.length })
      : t('fileText.find.matches', { count: matches.length });
  }

  const unreadWarning = (
    <View style={styles.warning}>
      <Callout
        tone="warning"
        icon="image-outline"
        message={t('fileText.find.unread', { pages: formatPageRanges(unreadPageNumbers) })}
      />
    </View>
  );

  return (
    <>
      <View style={styles.summary}>
        <LiveText variant="label" isSecondary>
          {describeResult()}
        </LiveText>
      </View>
      <FlashList
        key={query}
        data={matches}
        renderItem={({ item, index }) => (
          <Touchable onPress={() => onSelect(index)} style={styles.row}>
            <AppText variant="badge" color={colors.primary}>
              {t('viewer.page', { pageNumber: item.pageNumber })}
            </AppText>
            <MarkedText segments={item.segments} />
          </Touchable>
        )}
        ListHeaderComponent={unreadPageNumbers.length > 0 ? unreadWarning : null}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
  warning: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  row: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
