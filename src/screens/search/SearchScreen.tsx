import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultsHeader } from './ResultsHeader';
import { NO_FILTERS, SearchFilterBar } from './SearchFilterBar';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { ActionError } from '../../components/ActionError';
import { AddDocumentButton } from '../../components/AddDocumentButton';
import { Button } from '../../components/Button';
import { DocumentCard } from '../../components/DocumentCard';
import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/HeroScreen';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SPACE } from '../../constants/theme';
import { useSearchResults } from '../../hooks/search/useSearchResults';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useSession';

const TYPING_DELAY_MS = 250;

export function SearchScreen() {
  const { t } = useTranslation();
  const { workspaceId, workspaceName } = useMembership();
  const [typedText, setTypedText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const text = useDebouncedValue(typedText.trim(), TYPING_DELAY_MS);
  const { dateRange, ...fieldFilters } = filters;
  const criteria: SearchCriteria = {
    ...fieldFilters,
    workspaceId,
    text,
    createdFrom: dateRange?.from ?? null,
    createdTo: dateRange?.to ?? null,
  };
  const results = useSearchResults(criteria);
  const hasFilters = Object.values(filters).some(Boolean);
  const hasCriteria = hasFilters || text !== '';
  const emptyKey = hasCriteria ? 'noResults' : 'noDocuments';

  return (
    <HeroScreen
      title={t('common.tabs.Search')}
      subtitle={workspaceName}
      headerContent={
        <SearchField label={t('search.field')} value={typedText} onChangeText={setTypedText} />
      }
      isScrollable={false}
    >
      <View style={styles.filters}>
        <SearchFilterBar filters={filters} onChange={setFilters} />
        {results.backgroundFetch.error && (
          <View style={styles.error}>
            <ActionError action={results.backgroundFetch} />
          </View>
        )}
      </View>
      <PagedList
        // New criteria start at the top of the list.
        key={JSON.stringify(criteria)}
        isGrid
        source={results}
        header={<ResultsHeader criteria={criteria} hasCriteria={hasCriteria} results={results} />}
        renderItem={(row) => <DocumentCard row={row} />}
        empty={
          <EmptyState
            icon="search-outline"
            title={t(`search.${emptyKey}.title`)}
            message={t(`search.${emptyKey}.message`)}
          >
            {!hasCriteria && <AddDocumentButton />}
            {hasFilters && (
              <Button
                label={t('search.resetFilters')}
                variant="secondary"
                onPress={() => setFilters(NO_FILTERS)}
              />
            )}
          </EmptyState>
        }
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.md, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  error: { paddingHorizontal: SPACE.gutter },
});
