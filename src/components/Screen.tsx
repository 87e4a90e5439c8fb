import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenBody } from './ScreenBody';
import { DiscardSheet } from './sheet/DiscardSheet';
import { ToastAnchor } from './ToastAnchor';
import { LAYOUT, SPACE } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { IsLockedContext } from '../hooks/useIsLocked';
import { useScreenOffset, useTopInset } from '../hooks/useLayout';
import { type ScreenGuardOptions, useLeaveGuard } from '../hooks/useLeaveGuard';
import { createStylesHook, useTheme } from '../hooks/useTheme';

const MAX_WIDTHS = { form: LAYOUT.formWidth, content: LAYOUT.contentWidth, full: undefined };
/** A longer title gets smaller type, so that its words do not break on a phone. */
const MAX_LARGE_TITLE_LENGTH = 17;

export interface ScreenGuardProps extends ScreenGuardOptions {
  /** Says what Discard deletes, if that is more than the typed input. */
  discardMessage?: string;
}

interface ScreenLayoutProps extends ScreenGuardProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list or a PDF does. */
  isScrollable?: boolean;
  /** For full-screen content, which still stays clear of the status bar. */
  isHeaderHidden?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

/**
 * The frame of a stacked screen: a header with Back, the content, and an optional footer. Like a
 * sheet, it is locked while `action` runs, and asks before it discards unsaved input.
 */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  isScrollable = true,
  isHeaderHidden,
  width = 'form',
  action,
  discardMessage,
  children,
  ...guardOptions
}: ScreenLayoutProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const topInset = useTopInset();
  const screenOffset = useScreenOffset();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const guard = useLeaveGuard({ action, ...guardOptions });
  const maxWidth = MAX_WIDTHS[width];
  const isTitleLarge = subtitle === undefined && title.length <= MAX_LARGE_TITLE_LENGTH;

  function goBack(): void {
    const [firstScreenName] = navigation.getState().routeNames;
    // A screen that was opened by its link has nothing beneath it.
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstScreenName) navigation.reset({ routes: [{ name: firstScreenName }] });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenOffset}
      style={styles.screen}
    >
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {isHeaderHidden && <View style={{ height: topInset }} />}
      <View
        style={[
          styles.header,
          { paddingTop: topInset + SPACE.sm },
          isHeaderHidden && styles.hidden,
        ]}
      >
        <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isTitleLarge ? 'title' : 'section'}
            numberOfLines={subtitle === undefined ? 2 : 1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" isSecondary numberOfLines={1} ellipsizeMode="middle">
              {guard.isAwaitingSave ? t('common.saving') : subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      <ScreenBody isScrollable={isScrollable} maxWidth={maxWidth}>
        <IsLockedContext value={action?.isBusy === true}>{children}</IsLockedContext>
      </ScreenBody>
      {footer ? (
        <ToastAnchor style={[styles.footer, { paddingBottom: bottomInset + SPACE.md }]}>
          <View style={[styles.footerContent, { maxWidth }]}>{footer}</View>
        </ToastAnchor>
      ) : null}
      {guard.question && <DiscardSheet {...guard.question} message={discardMessage} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  titles: { flex: 1 },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  footerContent: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
  },
}));
