import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultsHeader } from './ResultsHeader';
import { SearchFilterBar } from './SearchFilterBar';
import {
  hasActiveFilter,
  NO_FILTERS,
  type SearchFilters,
  searchParamsSchema,
  toFilterCriteria,
  toSearchFilters,
  toSearchParams,
} from './searchParams';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { ActionError } from '../../components/ActionError';
import { AddDocumentButton } from '../../components/AddDocumentButton';
import { Button } from '../../components/Button';
import { DocumentList } from '../../components/DocumentList';
import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/HeroScreen';
import { MigrationNotice } from '../../components/MigrationNotice';
import { SearchField } from '../../components/SearchField';
import { SPACE } from '../../constants/theme';
import { useSearchResults } from '../../hooks/search/useSearchResults';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useSession';
import type { TabParams } from '../../navigation/types';

const TYPING_DELAY_MS = 250;

export function SearchScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Search'>) {
  const { t } = useTranslation();
  const { workspaceId, workspaceName } = useMembership();
  const params = searchParamsSchema.parse(route.params ?? {});
  const filters = toSearchFilters(params, useNow());
  const setFilters = (next: SearchFilters) => navigation.setParams(toSearchParams(next));
  const [typedText, setTypedText] = useState(params.text ?? '');
  const text = useDebouncedValue(typedText.trim(), TYPING_DELAY_MS);
  useEffect(() => navigation.setParams({ text: text || undefined }), [navigation, text]);

  const criteria: SearchCriteria = { ...toFilterCriteria(filters), workspaceId, text };
  const results = useSearchResults(criteria);
  const hasFilters = hasActiveFilter(filters);
  const hasCriteria = hasFilters || text !== '';
  const emptyKey = hasCriteria ? 'noResults' : 'noDocuments';

  return (
    <HeroScreen
      title={t('common.tabs.Search')}
      subtitle={workspaceName}
      headerContent={
        <SearchField label={t('search.field')} value={typedText} onChangeText={setTypedText} />
      }
      listKey={JSON.stringify(criteria)}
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
      <MigrationNotice />
      <DocumentList
        // New criteria start at the top of the list.
        key={JSON.stringify(criteria)}
        source={results}
        header={<ResultsHeader criteria={criteria} hasCriteria={hasCriteria} results={results} />}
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
  filters: { gap: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  error: { paddingHorizontal: SPACE.gutter },
});
