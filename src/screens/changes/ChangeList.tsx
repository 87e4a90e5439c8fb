import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComparisonSummary } from './ComparisonSummary';
import { PassageCard } from './PassageCard';
import type { Round } from '../../../core/schemas/document';
import { Button } from '../../components/Button';
import { PendingText } from '../../components/PendingText';
import { SPACE } from '../../constants/theme';
import { useComparison } from '../../hooks/fileText/useComparison';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBottomPadding } from '../../hooks/useLayout';

interface ChangeListProps {
  oldRound: Round;
  newRoundNumber: number;
  newSha256: string;
}

export function ChangeList({ oldRound, newRoundNumber, newSha256 }: ChangeListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();
  const { documentId, round: oldRoundNumber } = oldRound;
  const source = useComparison({ documentId, round: oldRoundNumber, sha256: newSha256 });
  if (!source.data) return <PendingText source={source} />;

  function openPage(round: number, page: number): void {
    navigation.navigate('File', { documentId, round, page });
  }

  return (
    <FlashList
      data={source.data.passages}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PassageCard
            passage={item}
            oldRoundNumber={oldRoundNumber}
            newRoundNumber={newRoundNumber}
            onOpenPage={openPage}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={[styles.cell, styles.header]}>
          <ComparisonSummary
            comparison={source.data}
            oldRound={oldRound}
            newRoundNumber={newRoundNumber}
          />
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          <Button
            label={t('document.rounds.openFile', { round: oldRoundNumber })}
            icon="document-text-outline"
            variant="secondary"
            needsConnection
            onPress={() => openPage(oldRoundNumber, 1)}
          />
        </View>
      }
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  header: { gap: SPACE.md, paddingTop: SPACE.lg },
});
