import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Loaded } from './Loaded';
import { Spinner } from './Spinner';
import { StaleWarning } from './StaleWarning';
import { SPACE } from '../constants/theme';
import { HeaderScrollContext } from '../hooks/useCollapsingHeader';
import { useIsStale } from '../hooks/useIsStale';
import { useBottomPadding, useIsWide } from '../hooks/useLayout';
import { useIsOffline } from '../stores/networkStore';
import type { PagedLoadable } from '../types/loadable';

/**
 * The distance from the end, in viewport heights, at which the next page loads. A wide window shows
 * most of the first page, so the phone's distance would load the second one without any scrolling.
 */
const PAGING_THRESHOLD = { phone: 1, wide: 0.15 };
const CELL_PADDING = SPACE.md / 2;

interface PagedListProps<Item> {
  source: PagedLoadable<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  /** Adjoins the first row, and is left out while there is none. */
  columnHeader?: ReactNode;
  rowGap?: number;
}

/**
 * A virtualized list with its loading, empty, failed and stale states, pull to refresh, and paging
 * on scroll. It must not be hidden with `display: 'none'`: see `device/browser/stackGroupProps.tsx`.
 */
export function PagedList<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  columnHeader,
  rowGap = SPACE.md,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isOffline = useIsOffline();
  const paddingBottom = useBottomPadding();
  const handleScroll = use(HeaderScrollContext);
  const items = source.error ? [] : (source.data ?? []);
  const isStale = useIsStale(source);

  const nextPageStatus =
    isOffline || isStale ? (
      <AppText variant="small" isSecondary style={styles.partialNote}>
        {t('list.partial', { rowCount: items.length })}
      </AppText>
    ) : (
      <Spinner aria-label={t('common.loading')} />
    );

  return (
    <>
      {isStale && <StaleWarning message={t('list.stale')} style={styles.staleWarning} />}
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={[styles.cell, { paddingBottom: rowGap }]}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <View style={styles.cell}>
            {header ? <View style={styles.header}>{header}</View> : null}
            {items.length > 0 && columnHeader}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.cell}>
            <Loaded source={source}>{() => empty}</Loaded>
          </View>
        }
        ListFooterComponent={
          source.hasMore && !source.error ? (
            <View style={styles.footer}>{nextPageStatus}</View>
          ) : null
        }
        onEndReached={() => source.hasMore && source.loadMore()}
        onEndReachedThreshold={isWide ? PAGING_THRESHOLD.wide : PAGING_THRESHOLD.phone}
        onRefresh={() => source.refetch()}
        refreshing={source.isRefetching}
        onScroll={handleScroll}
        // The default holds the scroll position, which would hide rows that arrive at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        // Without focus, a keyboard cannot scroll a list whose rows hold no control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SPACE.gutter - CELL_PADDING,
          paddingTop: SPACE.md,
          paddingBottom,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  staleWarning: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
  header: { paddingBottom: SPACE.sm },
  footer: { paddingVertical: SPACE.md },
  partialNote: { textAlign: 'center' },
});
