import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from './BottomBar';
import type { TabParams } from './types';
import { IsTabScreenContext, useIsWide } from '../hooks/useLayout';
import { useMembership } from '../hooks/useSession';
import { AccountScreen } from '../screens/account/AccountScreen';
import { FoldersScreen } from '../screens/folders/FoldersScreen';
import { GuestInboxScreen } from '../screens/inbox/GuestInboxScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { InterruptedScanSheet } from '../screens/scanner/InterruptedScanSheet';
import { SearchScreen } from '../screens/search/SearchScreen';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const isWide = useIsWide();
  const { workspaceId, isGuest } = useMembership();
  return (
    <IsTabScreenContext value>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !isWide && <BottomBar {...props} />}
        screenLayout={({ children }) => <TabContent key={workspaceId}>{children}</TabContent>}
      >
        <Tab.Screen name="Inbox" component={isGuest ? GuestInboxScreen : InboxScreen} />
        {!isGuest && (
          <>
            <Tab.Screen name="Folders" component={FoldersScreen} />
            <Tab.Screen name="Search" component={SearchScreen} />
            <Tab.Screen name="Notices" component={NoticesScreen} />
          </>
        )}
        <Tab.Screen name="Account" component={AccountScreen} />
      </Tab.Navigator>
      {!isGuest && <InterruptedScanSheet />}
    </IsTabScreenContext>
  );
}

/** An inactive tab stays mounted. Hiding it keeps its controls out of the keyboard's focus order. */
function TabContent({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // The tab beneath a linked screen renders and reads nothing until the user returns to it.
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  if (!wasFocused) return null;

  return (
    <View style={styles.content} inert={!isFocused}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
