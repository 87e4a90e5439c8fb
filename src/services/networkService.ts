import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { getBackend } from './backend';
import { AppError } from '../../core/errors';
import { useNetworkStore } from '../stores/networkStore';

/** Keeps `useNetworkStore` current. "Online" means that our own server answers. */
export function subscribeToNetwork(): () => void {
  const { db } = getBackend();
  const unsubscribeFromNetInfo = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      // Null means that the check is still running.
      if (isConnected === false || isInternetReachable === false)
        useNetworkStore.setState({ isOffline: true });
    },
  );
  // Cycling the network skips Firestore's reconnect back-off, so listeners resume at once.
  const unsubscribeFromStore = useNetworkStore.subscribe(({ isOffline }, previous) => {
    if (previous.isOffline && !isOffline) void disableNetwork(db).then(() => enableNetwork(db));
  });
  // iOS sends no network events to a suspended app.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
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
