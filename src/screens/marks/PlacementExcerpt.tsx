import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnSignature } from './OwnSignature';
import { PageImage } from './PageImage';
import { toBoxStyle } from './placementGeometry';
import { clamp, fitSize } from '../../../core/scan/geometry';
import type { Placement } from '../../../core/schemas/signatureMark';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { FIXED_COLORS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { type PdfPage, usePdfPage } from '../../hooks/viewer/usePdfPage';
import type { CheckedFile } from '../../services/fileService';

/** Leaves room on a phone's Sign sheet for a passphrase field below the excerpt. */
const EXCERPT_HEIGHT = 80;

/** The strip of a page around `placement`, with the user's signature in it. */
export function PlacementExcerpt({ file, placement }: { file: CheckedFile; placement: Placement }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const source = usePdfPage({ data: file, error: null, refetch: () => undefined }, placement.page);

  function renderPage(page: PdfPage) {
    // The page is as wide as the excerpt, unless its box would then be too high to fit.
    const size = fitSize(page.size, { width, height: EXCERPT_HEIGHT / placement.height });
    const box = toBoxStyle(placement, size);
    const centeredTop = EXCERPT_HEIGHT / 2 - (box.top + box.height / 2);
    const top = clamp(centeredTop, EXCERPT_HEIGHT - size.height, 0);
    return (
      <View style={[styles.page, { top }]}>
        <PageImage
          page={page}
          size={size}
          label={t('viewer.page', { pageNumber: page.pageNumber })}
        />
        <View style={[styles.box, box]}>
          <OwnSignature />
        </View>
      </View>
    );
  }

  const placeholder = source.error ? (
    <>
      <AppText variant="small">{t('common.loadFailed')}</AppText>
      <Button label={t('common.retry')} variant="text" isCompact onPress={source.refetch} />
    </>
  ) : (
    <Spinner aria-label={t('viewer.loading')} />
  );
  return (
    <View style={styles.excerpt} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {source.data ? renderPage(source.data) : placeholder}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  excerpt: {
    height: EXCERPT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  page: { position: 'absolute' },
  box: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: 3,
    borderColor: FIXED_COLORS.accent,
    backgroundColor: FIXED_COLORS.accentFill,
  },
}));
