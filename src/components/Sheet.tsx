import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Toast } from './Toast';
import { FIXED_COLORS, RADIUS, SPACE } from '../constants/theme';
import { useDeferredPresentation } from '../hooks/useDeferredPresentation';
import { IsInactiveTabContext, IsTabScreenContext, useIsWide } from '../hooks/useLayout';
import { useSlideIn } from '../hooks/useSlideIn';
import { createStylesHook } from '../hooks/useTheme';

const SLIDE_DISTANCE = 240;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The sheet's buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  /** False gives the sheet a fixed height and no padding, for content that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** A bottom sheet, or a centred dialog in a wide window. It is open for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  // A link or the browser's Back can leave a tab while its sheet is open.
  return use(IsInactiveTabContext) ? null : <SheetModal {...props} />;
}

function SheetModal({ title, onClose, footer, isScrollable = true, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPresented = useDeferredPresentation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const translateY = useSlideIn(isWide ? SPACE.xl : SLIDE_DISTANCE);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.wideScrim, { paddingTop: insets.top + SPACE.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          style={[
            styles.sheet,
            !isScrollable && styles.tallSheet,
            isWide && styles.wideSheet,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          {!isWide && <View style={styles.handle} />}
          <View style={styles.header}>
            <AppText role="heading" variant="section" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <IsTabScreenContext value={false}>
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </IsTabScreenContext>
          {footer ? (
            <View style={[styles.footer, !isScrollable && styles.listFooter]}>{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <Toast isInSheet />
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: FIXED_COLORS.scrim,
  },
  wideScrim: { justifyContent: 'center' },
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
  content: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.gutter,
  },
  aboveFooter: { paddingBottom: SPACE.sm },
  footer: { gap: SPACE.sm, padding: SPACE.gutter, paddingTop: SPACE.md },
  listFooter: { paddingTop: SPACE.lg, borderTopWidth: 1, borderColor: colors.outline },
}));
