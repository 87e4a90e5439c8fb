import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, use, useMemo, useState } from 'react';

import { createLinking } from './linking';
import { getStageScreens, type Stage } from './stageScreens';
import type { RootParams, ScreenName } from './types';
import { usePendingDocument } from './usePendingDocument';
import { WorkspaceLayout } from './WorkspaceLayout';
import { BRAND } from '../../core/brand';
import { toNavigationTheme } from '../constants/libraryThemes';
import { useDevice } from '../hooks/useAppParts';
import { type Session, SessionContext } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import { useCrashStore } from '../stores/crashStore';

const Stack = createNativeStackNavigator<RootParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // From iOS 26 a swipe anywhere goes back, which competes with panning a page or dragging a crop corner.
  fullScreenGestureEnabled: false,
} as const;

function getStage(session: Session | null): Stage {
  if (!session) return 'signedOut';
  if (!session.user.fullName) return 'newUser';
  return session.membership ? 'inWorkspace' : 'noWorkspace';
}

export function RootNavigator() {
  const session = use(SessionContext);
  const stage = getStage(session);
  const theme = useTheme();
  const { stackGroupProps } = useDevice();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const [readyStage, setReadyStage] = useState<Stage>();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const email = session?.user.email;
  const workspaceId = stage === 'inWorkspace' ? session?.membership?.workspaceId : undefined;
  const linking = useMemo(() => createLinking(email, workspaceId), [email, workspaceId]);
  const hasRestarted = useCrashStore((store) => store.hasRestarted);
  const screens = Object.entries(getStageScreens(stage, session?.membership?.isGuest === true));
  const startState = { routes: screens.slice(0, 1).map(([name]) => ({ name })) };

  usePendingDocument(navigationRef, readyStage === stage ? stage : undefined);

  const markStageReady = () => setReadyStage(stage);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      initialState={hasRestarted ? startState : undefined}
      documentTitle={{ formatter: () => BRAND.name }}
      onReady={markStageReady}
      onStateChange={markStageReady}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={({ state, children }) => (
          <WorkspaceLayout state={state}>{children}</WorkspaceLayout>
        )}
      >
        <Stack.Group navigationKey={stage} {...stackGroupProps}>
          {screens.map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name as ScreenName}
              component={component as ComponentType}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
