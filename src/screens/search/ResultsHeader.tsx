import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DownloadAllSheet } from './DownloadAllSheet';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TransferProgress } from '../../components/TransferProgress';
import { SPACE } from '../../constants/theme';
import { useRegisterExport } from '../../hooks/search/useRegisterExport';
import type { SearchResults } from '../../hooks/search/useSearchResults';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { countLoadedRows, formatRowCount } from '../../utils/rowCounts';

interface ResultsHeaderProps {
  criteria: SearchCriteria;
  hasCriteria: boolean;
  results: SearchResults;
}

export function ResultsHeader({ criteria, hasCriteria, results }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const registerExport = useRegisterExport();
  const [isDownloadAllOpen, setIsDownloadAllOpen] = useState(false);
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
        <View style={styles.actions}>
          <Button
            label={t('search.register.label')}
            aria-label={t('search.register.export')}
            icon="grid-outline"
            variant="text"
            isCompact
            isBusy={registerExport.isBusy}
            needsConnection
            onPress={() => registerExport.run(criteria)}
          />
          <Button
            label={t('search.downloadAll.title')}
            icon="download-outline"
            variant="text"
            isCompact
            needsConnection
            onPress={() => setIsDownloadAllOpen(true)}
          />
        </View>
      </View>
      <TransferProgress label={t('search.register.export')} action={registerExport} />
      <ActionError action={registerExport} />
      {isDownloadAllOpen && (
        <DownloadAllSheet criteria={criteria} onClose={() => setIsDownloadAllOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  // The text buttons' own padding already separates the row from its neighbours.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -SPACE.md,
    marginBottom: -SPACE.sm,
    marginRight: -SPACE.sm,
  },
  summary: { flexGrow: 1, paddingLeft: SPACE.xs, paddingVertical: SPACE.xs },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
