import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState, Linking, Platform } from 'react-native';

import { getBackend } from './backend';
import { AppError } from '../../core/errors';
import { useNetworkStore } from '../stores/networkStore';

/** Cycling the network skips Firestore's reconnect back-off, so listeners resume at once. */
async function reconnectFirestore(): Promise<void> {
  const { db } = getBackend();
  // The SDK runs both in order. A listener that started between them would fail as offline.
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
}

/** A phone cuts a background app's connections, and Firestore detects the return only through `document`. */
function subscribeToForeground(): () => void {
  let needsReconnect = false;

  function reconnectIfNeeded(): void {
    if (needsReconnect) void reconnectFirestore();
    needsReconnect = false;
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') needsReconnect = Platform.OS !== 'web';
    if (state !== 'active') return;
    // iOS sends no network events to a suspended app.
    void NetInfo.refresh();
    reconnectIfNeeded();
  });
  // A link precedes the active state, and a later reconnect would fail the listeners of its screen.
  const linkSubscription = Linking.addEventListener('url', reconnectIfNeeded);

  return () => {
    appStateSubscription.remove();
    linkSubscription.remove();
  };
}

/** Keeps `useNetworkStore` current. "Online" means that our own server answers. */
export function subscribeToNetwork(): () => void {
  const unsubscribeFromNetInfo = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      // Null means that the check is still running.
      if (isConnected === false || isInternetReachable === false)
        useNetworkStore.setState({ isOffline: true });
    },
  );
  const unsubscribeFromStore = useNetworkStore.subscribe(({ isOffline }, previous) => {
    if (previous.isOffline && !isOffline) void reconnectFirestore();
  });
  const unsubscribeFromForeground = subscribeToForeground();

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}

/** The error for a request that got no reply. It also rechecks the connection, for the offline banner. */
export function createConnectionError(): AppError {
  void NetInfo.refresh();
  return new AppError('connection_needed');
}
