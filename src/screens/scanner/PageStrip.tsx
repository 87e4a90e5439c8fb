import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PageThumbnail, THUMBNAIL_SIZE } from './PageThumbnail';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import type { ScanPage } from '../../stores/scanPage';

const THUMBNAIL_PITCH = THUMBNAIL_SIZE.width + SPACE.sm;
const PRECEDING_THUMBNAIL_COUNT = 2;

interface PageStripProps {
  pages: ScanPage[];
  selectedIndex?: number;
  onSelect: (index: number) => void;
}

/** The scanned pages in order: a row that follows the selected or newest page, or a grid in a wide window. */
export function PageStrip({ pages, selectedIndex, onSelect }: PageStripProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const visibleIndex = selectedIndex ?? pages.length - 1;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, visibleIndex - PRECEDING_THUMBNAIL_COUNT) * THUMBNAIL_PITCH,
    });
  }, [visibleIndex, contentWidth]);

  if (pages.length === 0) {
    return (
      <View style={styles.empty}>
        <View style={styles.emptySlot}>
          <Icon name="document-text-outline" color={FIXED_COLORS.onDarkSecondary} />
        </View>
        <AppText variant="small" color={FIXED_COLORS.onDarkSecondary}>
          {t('scanner.hint')}
        </AppText>
      </View>
    );
  }

  const thumbnails = pages.map((page, index) => (
    <PageThumbnail
      key={page.id}
      page={page}
      pageNumber={index + 1}
      isSelected={index === selectedIndex}
      onPress={() => onSelect(index)}
    />
  ));
  if (isWide) return <View style={[styles.row, styles.grid]}>{thumbnails}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => setContentWidth(width)}
      contentContainerStyle={styles.row}
    >
      {thumbnails}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  grid: { flexWrap: 'wrap' },
  empty: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  emptySlot: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: FIXED_COLORS.onDarkFill,
  },
});
