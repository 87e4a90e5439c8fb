import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP_FACTOR } from '../../device/pdfRenderer';
import { useDevice } from '../../hooks/useAppParts';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ToastAnchor } from '../ToastAnchor';
import { Touchable } from '../Touchable';

interface ViewerToolbarProps {
  pageNumber: number;
  pageCount: number;
  zoom: number;
  hasThumbnails: boolean;
  isFullScreen?: boolean;
  onToggleThumbnails: () => void;
  onChoosePage: () => void;
  onZoomBy: (factor: number) => void;
  onFind?: () => void;
  onToggleFullScreen?: () => void;
}

/** It is docked below the page, because a floating bar would cover the last lines, where people sign. */
export function ViewerToolbar({
  pageNumber,
  pageCount,
  zoom,
  hasThumbnails,
  isFullScreen,
  onToggleThumbnails,
  onChoosePage,
  onZoomBy,
  onFind,
  onToggleFullScreen,
}: ViewerToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasZoomControl } = useDevice().pdfRenderer;

  return (
    <ToastAnchor style={styles.toolbar}>
      <IconButton
        icon={hasThumbnails ? 'grid' : 'grid-outline'}
        label={t(hasThumbnails ? 'viewer.hideThumbnails' : 'viewer.showThumbnails')}
        onPress={onToggleThumbnails}
      />
      <Touchable
        aria-label={t('viewer.positionLabel', { pageNumber, pageCount })}
        onPress={onChoosePage}
        style={styles.positionButton}
      >
        <View style={styles.positionPill}>
          <AppText
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.position}
          >
            {t('viewer.position', { pageNumber, pageCount })}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.spacer} />
      {onFind && <IconButton icon="search" label={t('fileText.find.title')} onPress={onFind} />}
      {hasZoomControl && (
        <>
          <IconButton
            icon="remove"
            label={t('viewer.zoomOut')}
            isRepeatable
            disabled={zoom <= MIN_ZOOM}
            onPress={() => onZoomBy(1 / ZOOM_STEP_FACTOR)}
          />
          <IconButton
            icon="add"
            label={t('viewer.zoomIn')}
            isRepeatable
            disabled={zoom >= MAX_ZOOM}
            onPress={() => onZoomBy(ZOOM_STEP_FACTOR)}
          />
        </>
      )}
      {onToggleFullScreen && (
        <IconButton
          icon={isFullScreen ? 'contract-outline' : 'expand-outline'}
          label={t(isFullScreen ? 'viewer.exitFullScreen' : 'viewer.enterFullScreen')}
          onPress={onToggleFullScreen}
        />
      )}
    </ToastAnchor>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  positionButton: {
    minHeight: LAYOUT.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  positionPill: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  position: { fontVariant: ['tabular-nums'] },
  spacer: { flex: 1 },
}));
