import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextComparison } from '../../../core/fileText/types';
import { LIMITS } from '../../../core/limits';
import type { Round } from '../../../core/schemas/document';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatName } from '../../utils/formatNames';
import { formatPageRanges } from '../../utils/formatPageRanges';

interface ComparisonSummaryProps {
  comparison: TextComparison;
  oldRound: Round;
  newRoundNumber: number;
}

/** The verdict, what it does not cover, and what was asked for when the earlier round ended. */
export function ComparisonSummary({
  comparison,
  oldRound,
  newRoundNumber,
}: ComparisonSummaryProps) {
  const { t } = useTranslation();
  const { isComparable, changeCount, passages } = comparison;
  const { cause, person, comment } = oldRound.interruption;
  const unreadLines = [
    { round: newRoundNumber, pageNumbers: comparison.newUnreadPageNumbers },
    { round: oldRound.round, pageNumbers: comparison.oldUnreadPageNumbers },
  ]
    .filter(({ pageNumbers }) => pageNumbers.length > 0)
    .map(({ round, pageNumbers }) =>
      t('fileText.changes.unreadPages', { round, pages: formatPageRanges(pageNumbers) }),
    );

  function describeVerdict(): string {
    if (!isComparable) return t('fileText.changes.notComparable');
    if (changeCount > 0)
      return t('fileText.changes.count', { count: changeCount, round: oldRound.round });
    if (unreadLines.length > 0) return t('fileText.changes.partlyCompared');
    return t(passages.length > 0 ? 'fileText.changes.onlyMoved' : 'fileText.changes.none');
  }
  const verdict = describeVerdict();
  useAnnouncement(verdict);

  return (
    <>
      <View style={styles.verdict}>
        <AppText role="heading" variant="section">
          {verdict}
        </AppText>
        <AppText variant="small" isSecondary>
          {t('fileText.changes.scope')}
        </AppText>
      </View>
      {unreadLines.length > 0 && (
        <Callout
          tone="warning"
          icon="image-outline"
          title={t('fileText.changes.unreadTitle')}
          message={[t('fileText.changes.unreadMessage'), ...unreadLines].join('\n')}
        />
      )}
      {changeCount > LIMITS.changedPassages && (
        <Callout
          tone="warning"
          icon="warning-outline"
          message={t('fileText.changes.truncated', { passageCount: LIMITS.changedPassages })}
        />
      )}
      <Callout
        icon="arrow-undo-outline"
        title={t(`document.interruption.${cause}`, { name: formatName(t, person) })}
        message={comment}
      />
    </>
  );
}

const styles = StyleSheet.create({ verdict: { gap: SPACE.xs } });
