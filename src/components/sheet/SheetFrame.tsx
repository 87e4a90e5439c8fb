import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetMotion } from './useSheetMotion';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useDevice } from '../../hooks/useAppParts';
import { useIsWide } from '../../hooks/useLayout';
import { usePressHandler } from '../../hooks/usePressHandler';
import { createStylesHook } from '../../hooks/useTheme';
import type { HostedSheet } from '../../stores/sheetStore';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** One sheet with its scrim and header: at the bottom, or centred in a wide window. */
export function SheetFrame({ sheet, isOnTop }: { sheet: HostedSheet; isOnTop: boolean }) {
  const { title, content, isTall, isDismissible, isOpen, onDismiss } = sheet;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isWide = useIsWide();
  const { captureFocus } = useDevice();
  const titleRef = useRef<View>(null);
  const scrim = usePressHandler({ onPress: onDismiss });
  const { dragGesture, fadeStyle, slideStyle } = useSheetMotion(
    sheet,
    height,
    isDismissible && !isWide,
  );

  const dismissSheet = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isOnTop && titleRef.current) return captureFocus(titleRef.current, () => dismissSheet());
  }, [isOnTop, captureFocus]);

  return (
    <View
      aria-hidden={!isOnTop}
      inert={!isOnTop}
      style={[
        styles.layer,
        isWide && styles.wideLayer,
        !isOpen && styles.closingLayer,
        { paddingTop: insets.top + SPACE.xl },
      ]}
    >
      <Animated.View
        style={[styles.scrim, fadeStyle]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={scrim.handlePress}
      />
      <GestureDetector gesture={dragGesture} userSelect="auto" enableContextMenu>
        <Animated.View
          role="dialog"
          aria-modal={isOnTop}
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            isWide && styles.wideSheet,
            { paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          {!isWide && <View style={styles.handle} />}
          <View style={styles.header}>
            <View ref={titleRef} accessible role="heading" style={styles.title}>
              <AppText variant="section" numberOfLines={3}>
                {title}
              </AppText>
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              disabled={!isDismissible}
              onPress={onDismiss}
            />
          </View>
          {content}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  wideLayer: { justifyContent: 'center' },
  closingLayer: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: FIXED_COLORS.scrim },
  sheet: {
    width: '100%',
    maxWidth: 540,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  tallSheet: { height: 640 },
  wideSheet: { marginBottom: SPACE.xl, paddingTop: SPACE.md, borderRadius: RADIUS.xl },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  title: { flex: 1 },
}));
