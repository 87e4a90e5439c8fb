import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChangedPassage, TextSegment } from '../../../core/fileText/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon, type IconName } from '../../components/Icon';
import { MarkedText } from '../../components/MarkedText';
import { SPACE, type Tone } from '../../constants/theme';

const APPEARANCES = {
  changed: { tone: 'info', icon: 'create-outline' },
  added: { tone: 'success', icon: 'add' },
  removed: { tone: 'danger', icon: 'remove' },
  margin: { tone: 'info', icon: 'browsers-outline' },
  moved: { tone: 'neutral', icon: 'swap-vertical' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface PassageCardProps {
  passage: ChangedPassage;
  oldRoundNumber: number;
  newRoundNumber: number;
  onOpenPage: (round: number, pageNumber: number) => void;
}

function getCategory({ kind, segments }: ChangedPassage): keyof typeof APPEARANCES {
  if (kind !== 'body') return kind;
  if (!segments.some(({ type }) => type === 'added')) return 'removed';
  return segments.some(({ type }) => type === 'removed') ? 'changed' : 'added';
}

/** A press opens the page of the new file, or of the old one for text that was only removed. */
export function PassageCard({
  passage,
  oldRoundNumber,
  newRoundNumber,
  onOpenPage,
}: PassageCardProps) {
  const { t } = useTranslation();
  const category = getCategory(passage);
  const isInOldFile = category === 'removed';
  const round = isInOldFile ? oldRoundNumber : newRoundNumber;
  const pageNumber = isInOldFile ? passage.oldPageNumber : passage.newPageNumber;
  const pageLabel = isInOldFile
    ? t('fileText.changes.oldPage', { pageNumber, round })
    : t('viewer.page', { pageNumber });
  const categoryLabel = t(`fileText.changes.categories.${category}`);

  // Screen readers do not speak a line through or under a word.
  const describeSegment = ({ type, text }: TextSegment) =>
    type === 'added' || type === 'removed' ? t(`fileText.changes.spoken.${type}`, { text }) : text;

  return (
    <Card
      aria-label={`${pageLabel}. ${categoryLabel}. ${passage.segments.map(describeSegment).join('')}`}
      onPress={() => onOpenPage(round, pageNumber)}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.labels}>
          <AppText variant="strong">{pageLabel}</AppText>
          <Chip {...APPEARANCES[category]} label={categoryLabel} />
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      <MarkedText segments={passage.segments} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
