import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IncomingFilesProvider } from './IncomingFilesProvider';
import { SideRail } from './SideRail';
import { useIsWide } from '../hooks/useLayout';
import { SessionContext } from '../hooks/useSession';

/** What surrounds every screen inside a workspace: the side rail of a wide window, and incoming files. */
export function WorkspaceLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}) {
  const isWide = useIsWide();
  const membership = use(SessionContext)?.membership;
  const tabsRoute = state.routes.find(({ name }) => name === 'Tabs');
  const activeTab = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Inbox';

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.row}>
      {membership && isWide && <SideRail activeTab={activeTab} />}
      <IncomingFilesProvider
        canCreateDocuments={membership?.isGuest === false}
        focusedScreen={state.routes.at(-1)?.name}
      >
        <View role="main" style={styles.content}>
          {children}
        </View>
      </IncomingFilesProvider>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, content: { flex: 1 } });
