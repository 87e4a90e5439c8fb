import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { getBackend } from './backend';
import { SECOND_MS } from '../../core/durations';
import { AppError } from '../../core/errors';
import { useNetworkStore } from '../stores/networkStore';

/** Keeps `useNetworkStore` current. "Online" means that our own server answers. */
export function subscribeToNetwork(): () => void {
  const { settings, db } = getBackend();
  NetInfo.configure({
    reachabilityUrl: `${settings.functionsUrl}/files/health`,
    reachabilityTest: async (response) => response.status === 204,
    reachabilityShortTimeout: 3 * SECOND_MS,
    useNativeReachability: false,
  });

  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that the check is still running.
    if (isConnected !== false && typeof isInternetReachable !== 'boolean') return;
    const isOffline = !isConnected || !isInternetReachable;
    // Cycling the network skips Firestore's reconnect back-off, so listeners resume at once.
    if (useNetworkStore.getState().isOffline && !isOffline)
      void disableNetwork(db).then(() => enableNetwork(db));
    useNetworkStore.setState({ isOffline });
  });
  // iOS sends no network events to a suspended app.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

/** The error for a request that got no reply. It also rechecks the connection, for the offline banner. */
export function createConnectionError(): AppError {
  void NetInfo.refresh();
  return new AppError('connection_needed');
}
