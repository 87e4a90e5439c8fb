import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState, Platform } from 'react-native';

import { getBackend } from './backend';
import { AppError } from '../../core/errors';
import { useNetworkStore } from '../stores/networkStore';

/** Cycling the network skips Firestore's reconnect back-off, so listeners resume at once. */
async function reconnectFirestore(): Promise<void> {
  const { db } = getBackend();
  await disableNetwork(db);
  await enableNetwork(db);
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

  let wasInBackground = false;
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active') return;
    // iOS sends no network events to a suspended app.
    void NetInfo.refresh();
    // A phone cuts a background app's connections, and Firestore detects the return only through `document`.
    if (wasInBackground && Platform.OS !== 'web') void reconnectFirestore();
    wasInBackground = false;
  });

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}

/** The error for a request that got no reply. It also rechecks the connection, for the offline banner. */
export function createConnectionError(): AppError {
  void NetInfo.refresh();
  return new AppError('connection_needed');
}
