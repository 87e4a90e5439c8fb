import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { StageNotice } from './StageNotice';
import { Callout } from '../../components/Callout';
import { Spinner } from '../../components/Spinner';
import { ZoomableBox } from '../../components/zoom/ZoomableBox';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { needsCropping, type ScanPage } from '../../stores/scanPage';

export function PagePreview({ page, pageNumber }: { page: ScanPage; pageNumber: number }) {
  const { t } = useTranslation();
  const { image, status } = page;
  if (status === 'failed') {
    return (
      <StageNotice
        icon="image-outline"
        tone="danger"
        title={t('scanner.unreadable.title')}
        message={t(page.error?.messageKey ?? 'scanner.unreadable.message')}
      />
    );
  }

  return (
    <>
      {image && (
        <ZoomableBox shape={image.layout.image} margin={SPACE.md}>
          {(size) => (
            <Image
              accessible
              aria-label={t('scanner.preview', { pageNumber })}
              source={{ uri: image.uri }}
              resizeMethod="scale"
              style={size}
            />
          )}
        </ZoomableBox>
      )}
      {needsCropping(page) && (
        <View style={styles.notice}>
          <Callout tone="warning" icon="crop-outline" message={t('scanner.uncropped')} />
        </View>
      )}
      {status === 'processing' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Spinner
            aria-label={t('scanner.thumbnail.processing', { pageNumber })}
            size="large"
            color={FIXED_COLORS.onDark}
            style={styles.spinner}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  spinner: { padding: SPACE.md, borderRadius: RADIUS.lg, backgroundColor: FIXED_COLORS.scrim },
});
