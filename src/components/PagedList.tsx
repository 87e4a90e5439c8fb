import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Loaded } from './Loaded';
import { SPACE } from '../constants/theme';
import { useBottomPadding, useIsWide } from '../hooks/useLayout';
import { useTheme } from '../hooks/useTheme';
import { useIsOffline } from '../stores/networkStore';
import type { PagedLoadable } from '../types/loadable';

interface PagedListProps<Item> {
  source: PagedLoadable<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** Uses two columns in a wide window. */
  isGrid?: boolean;
  rowGap?: number;
}

const CELL_PADDING = SPACE.md / 2;

/** A virtualized list with its loading, empty and failed states, pull to refresh, and paging on scroll. */
export function PagedList<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  isGrid,
  rowGap = SPACE.md,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const isOffline = useIsOffline();
  const paddingBottom = useBottomPadding();

  return (
    <FlashList
      data={source.error ? [] : (source.data ?? [])}
      keyExtractor={(item) => item.id}
      numColumns={isGrid && isWide ? 2 : 1}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, { paddingBottom: rowGap }]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <View style={styles.cell}>
          <Loaded source={source}>{() => empty}</Loaded>
        </View>
      }
      ListFooterComponent={
        source.hasMore && !source.error && !isOffline ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : null
      }
      onEndReached={() => source.hasMore && source.loadMore()}
      onEndReachedThreshold={1}
      onRefresh={() => source.refetch()}
      refreshing={source.isRefetching}
      // The default holds the scroll position, which would hide rows that arrive at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      // Without focus, a keyboard cannot scroll a list whose rows hold no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACE.gutter - CELL_PADDING,
        paddingTop: SPACE.lg,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACE.md },
});
