import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type DetailTab, DetailTabs } from './DetailTabs';
import { Screen } from '../../components/Screen';
import { ToastAnchor } from '../../components/ToastAnchor';
import { LAYOUT, SPACE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';

const ALL_TAB_LABELS_MIN_WIDTH = 350;

interface DetailLayoutProps {
  commentCount: string | null;
  title: string;
  subtitle: string;
  menuButton: ReactNode;
  tab: DetailTab;
  onTabChange: (tab: DetailTab) => void;
  isFullScreen: boolean;
  summary: ReactNode;
  actionBar: ReactNode;
  pages: ReactNode;
  /** The panel of a tab other than `pages`. It stays mounted behind the pages. */
  children: ReactNode;
}

/**
 * Puts the controls above and below the pages on an upright phone, and beside them in landscape and
 * in a wide window. `pages` keeps its position in the tree, so the viewer never remounts.
 */
export function DetailLayout({
  commentCount,
  title,
  subtitle,
  menuButton,
  tab,
  onTabChange,
  isFullScreen,
  summary,
  actionBar,
  pages,
  children,
}: DetailLayoutProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { width, height, fontScale } = useWindowDimensions();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isLandscape =
    width > height && height < LAYOUT.wideWindowHeight && width > LAYOUT.wideWindowHeight;
  const hasSidebar = (isWide || isLandscape) && !isFullScreen;
  const isStacked = !hasSidebar && !isFullScreen;
  const arePagesCovered = tab !== 'pages' && !isWide && !isFullScreen;
  const labeledTabs = width / fontScale >= ALL_TAB_LABELS_MIN_WIDTH ? 'all' : 'selected';

  const footer = isStacked && actionBar;
  const tabs = (
    <DetailTabs
      commentCount={commentCount}
      value={tab}
      onChange={onTabChange}
      hasPagesTab={!isWide}
      labeledTabs={isLandscape ? 'none' : labeledTabs}
    />
  );
  const summaryScroller = (
    <ScrollView tabIndex={0} style={[styles.summary, !isLandscape && styles.cappedSummary]}>
      {summary}
    </ScrollView>
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={menuButton}
      footer={footer}
      isHeaderHidden={isFullScreen}
      isScrollable={false}
      width="full"
    >
      {isStacked && tabs}
      {isStacked && (tab === 'pages' || tab === 'route') && summaryScroller}
      <View style={styles.row}>
        <View style={styles.filled}>
          <View
            aria-hidden={arePagesCovered}
            inert={arePagesCovered}
            collapsable={false}
            style={[styles.filled, !footer && { paddingBottom: bottomInset }]}
          >
            {pages}
          </View>
          {!isWide && (
            <View
              aria-hidden={!arePagesCovered}
              inert={!arePagesCovered}
              collapsable={false}
              style={[styles.panel, styles.cover, !arePagesCovered && styles.hiddenCover]}
            >
              {children}
            </View>
          )}
        </View>
        {hasSidebar && (
          <View
            style={[styles.sidebar, isWide && styles.wideSidebar, { paddingBottom: bottomInset }]}
          >
            {isLandscape && tabs}
            {summaryScroller}
            {isWide && tabs}
            {isWide && <View style={styles.panel}>{children}</View>}
            {actionBar ? <ToastAnchor style={styles.actions}>{actionBar}</ToastAnchor> : null}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  filled: { flex: 1 },
  panel: { flex: 1, backgroundColor: colors.background },
  cover: { position: 'absolute', inset: 0 },
  // `display: 'none'` would reset the panel's scroll position.
  hiddenCover: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
  summary: { backgroundColor: colors.surface },
  cappedSummary: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '42%',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  sidebar: {
    width: 248,
    borderLeftWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wideSidebar: { width: '40%', minWidth: 320, maxWidth: 440 },
  actions: { padding: SPACE.lg, borderTopWidth: 1, borderColor: colors.outline },
}));
