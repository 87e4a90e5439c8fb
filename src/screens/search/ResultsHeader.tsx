import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TransferProgress } from '../../components/TransferProgress';
import { SPACE } from '../../constants/theme';
import { useRegisterExport } from '../../hooks/search/useRegisterExport';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SearchResults } from '../../hooks/search/useSearchResults';
import { countLoadedRows, formatRowCount } from '../../utils/rowCounts';

interface ResultsHeaderProps {
  criteria: SearchCriteria;
  hasCriteria: boolean;
  results: SearchResults;
}

export function ResultsHeader({ criteria, hasCriteria, results }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const registerExport = useRegisterExport();
  const hasResults = Boolean(results.data?.length);
  const outcome = hasResults
    ? t('search.found', { resultCount: formatRowCount(countLoadedRows(results)) })
    : t('search.noResults.title');
  useAnnouncement(hasCriteria && results.data && !results.isSearching ? outcome : null);
  if (!hasResults) return null;

  const summary = hasCriteria ? outcome : t('search.sortOrder');
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <AppText aria-live="polite" variant="small" isSecondary style={styles.summary}>
          {results.isSearching ? t('search.searching') : summary}
        </AppText>
        <Button
          label={t('search.export')}
          icon="download-outline"
          variant="text"
          isCompact
          isBusy={registerExport.isBusy}
          needsConnection
          onPress={() => registerExport.run(criteria)}
        />
      </View>
      <TransferProgress label={t('search.export')} action={registerExport} />
      <ActionError action={registerExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  // The text button's own padding already separates the row from its neighbours.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACE.md,
    marginBottom: -SPACE.sm,
    marginRight: -SPACE.sm,
  },
  summary: { flex: 1, paddingLeft: SPACE.xs },
});
