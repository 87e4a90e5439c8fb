import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';

import { INBOX_TABS, type InboxTab } from '../../hooks/inbox/useInbox';

const ROUTES = INBOX_TABS.map((key) => ({ key }));

interface InboxPagerProps {
  activeTab: InboxTab;
  onTabChange: (tab: InboxTab) => void;
  isSwipeEnabled: boolean;
  /** A page mounts when it is first shown, and then keeps its scroll position. */
  pages: Record<InboxTab, ReactNode>;
}

export function InboxPager({ activeTab, onTabChange, isSwipeEnabled, pages }: InboxPagerProps) {
  const isMotionReduced = useReducedMotion();
  // A row moves with a dragging mouse, so the release would otherwise click it.
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <TabView
      lazy
      navigationState={{ index: INBOX_TABS.indexOf(activeTab), routes: ROUTES }}
      onIndexChange={(index) => onTabChange(INBOX_TABS[index] ?? activeTab)}
      swipeEnabled={isSwipeEnabled}
      animationEnabled={!isMotionReduced}
      onSwipeStart={() => setIsSwiping(true)}
      onSwipeEnd={() => setIsSwiping(false)}
      renderTabBar={() => null}
      renderScene={({ route: { key } }) => (
        <View inert={key !== activeTab || isSwiping} style={styles.page}>
          {pages[key]}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
