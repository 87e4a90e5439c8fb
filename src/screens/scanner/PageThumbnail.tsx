import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { DARK_THEME, FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import { needsCropping, type ScanPage } from '../../stores/scanPage';

export const THUMBNAIL_SIZE = { width: 48, height: 64 };

interface PageThumbnailProps {
  page: ScanPage;
  pageNumber: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PageThumbnail({ page, pageNumber, isSelected, onPress }: PageThumbnailProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const state = page.status === 'ready' && needsCropping(page) ? 'uncropped' : page.status;
  return (
    <Touchable
      aria-label={t(`scanner.thumbnail.${state}`, { pageNumber })}
      onPress={onPress}
      style={[styles.thumbnail, isWide && styles.largeThumbnail]}
    >
      {page.image && (
        <Image
          aria-hidden
          source={{ uri: page.image.thumbnailUri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {state === 'processing' && <Spinner aria-hidden color={FIXED_COLORS.accent} />}
      {state === 'failed' && (
        <Icon name="alert-circle" size={24} color={DARK_THEME.colors.danger} />
      )}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      {state === 'uncropped' && (
        <View style={[styles.badge, styles.warning]}>
          <Icon name="crop" size={12} color={FIXED_COLORS.onAccent} />
        </View>
      )}
      <View style={[styles.badge, styles.pageNumber]}>
        <AppText variant="badge" color={FIXED_COLORS.onDark} maxFontSizeMultiplier={1.4}>
          {pageNumber}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.xs,
    backgroundColor: FIXED_COLORS.onDarkFill,
  },
  largeThumbnail: { width: 104, height: 140 },
  selection: { borderRadius: RADIUS.xs, borderWidth: 3, borderColor: FIXED_COLORS.accent },
  badge: {
    position: 'absolute',
    right: SPACE.xs,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  warning: { top: SPACE.xs, backgroundColor: FIXED_COLORS.accent },
  pageNumber: {
    bottom: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    backgroundColor: DARK_THEME.colors.primaryFill,
  },
});
