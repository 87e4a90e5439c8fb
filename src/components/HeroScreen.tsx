import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { HeroHeader, type HeroHeaderProps } from './HeroHeader';
import { ScreenBody } from './ScreenBody';
import { LAYOUT } from '../constants/theme';
import { HeaderScrollContext, useCollapsingHeader } from '../hooks/useCollapsingHeader';
import { useIsWide, useScreenOffset } from '../hooks/useLayout';
import { createStylesHook } from '../hooks/useTheme';

interface HeroScreenProps extends HeroHeaderProps {
  /** Identifies the visible list, on a screen that has several. A change expands the header. */
  listKey?: string;
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * The frame of a top-level screen, such as a tab: a gradient header and no Back button. On a phone
 * the header collapses while a `PagedList` in it is scrolled.
 */
export function HeroScreen({
  listKey = '',
  isScrollable = true,
  maxWidth = LAYOUT.contentWidth,
  children,
  ...headerProps
}: HeroScreenProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const screenOffset = useScreenOffset();
  const { isCollapsed, handleScroll } = useCollapsingHeader(listKey);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenOffset}
      style={styles.screen}
    >
      <HeroHeader {...headerProps} maxWidth={maxWidth} isCollapsed={isCollapsed && !isWide} />
      <ScreenBody isScrollable={isScrollable} maxWidth={maxWidth}>
        <HeaderScrollContext value={handleScroll}>{children}</HeaderScrollContext>
      </ScreenBody>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
