import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import type { OpenedPdf } from '../../device/pdfRenderer';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { ToastAnchor } from '../ToastAnchor';
import { Touchable } from '../Touchable';

const STRIP_THUMBNAIL_SIZE = { width: 56, height: 78 };
const SIDEBAR_THUMBNAIL_SIZE = { width: 92, height: 130 };

interface ThumbnailListProps {
  /** Until it is given, the thumbnails are blank. */
  pdf: OpenedPdf | undefined;
  isHorizontal: boolean;
  pageNumber: number;
  pageCount: number;
  onSelect: (pageNumber: number) => void;
}

/** A virtualised list of the pages, which follows the current one. */
export function ThumbnailList({
  pdf,
  isHorizontal,
  pageNumber,
  pageCount,
  onSelect,
}: ThumbnailListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<number>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const pageNumbers = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index + 1),
    [pageCount],
  );
  const size = isHorizontal ? STRIP_THUMBNAIL_SIZE : SIDEBAR_THUMBNAIL_SIZE;

  useEffect(() => {
    if (isLoaded) void listRef.current?.scrollToIndex({ index: pageNumber - 1, viewPosition: 0.5 });
  }, [isLoaded, pageNumber]);

  function renderThumbnail({ item }: { item: number }) {
    const isCurrent = item === pageNumber;
    return (
      <Touchable
        aria-label={t('viewer.thumbnail', { pageNumber: item })}
        onPress={() => onSelect(item)}
        style={[styles.item, isCurrent && styles.currentItem]}
      >
        <View style={[styles.paper, size, isCurrent && styles.currentPaper]}>
          {pdf && <pdf.Thumbnail key={item} pageNumber={item} {...size} />}
        </View>
        <AppText
          variant={isCurrent ? 'badge' : 'caption'}
          isSecondary={!isCurrent}
          maxFontSizeMultiplier={1.4}
        >
          {item}
        </AppText>
      </Touchable>
    );
  }

  const Panel = isHorizontal ? ToastAnchor : View;
  return (
    <Panel
      role="navigation"
      aria-label={t('viewer.thumbnails')}
      style={[styles.panel, isHorizontal ? styles.strip : styles.sidebar]}
    >
      <FlashList
        ref={listRef}
        horizontal={isHorizontal}
        data={pageNumbers}
        keyExtractor={String}
        renderItem={renderThumbnail}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
      />
    </Panel>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  panel: { borderColor: colors.outline, backgroundColor: colors.surface },
  strip: { height: 134, borderTopWidth: 1 },
  sidebar: { width: 144, borderRightWidth: 1 },
  content: { padding: SPACE.sm },
  item: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.sm, borderRadius: RADIUS.sm },
  currentItem: { backgroundColor: tones.primary.fill },
  paper: {
    boxSizing: 'content-box',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.xs,
    borderColor: colors.outline,
    backgroundColor: FIXED_COLORS.paper,
  },
  currentPaper: { borderColor: colors.primary },
}));
