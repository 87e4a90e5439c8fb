import NetInfo from '@react-native-community/netinfo';

import { SECOND_MS } from '../../core/durations';
import { useNetworkStore } from '../stores/networkStore';

/**
 * Makes NetInfo probe our server. Only a reply to that probe ends the offline state, because on
 * Android NetInfo also reports the system's own verdict, which says nothing about our server.
 */
export function configureReachability(functionsUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${functionsUrl}/health`,
    async reachabilityTest({ status }) {
      const isReachable = status === 204;
      if (isReachable) useNetworkStore.setState({ isOffline: false });
      return isReachable;
    },
    reachabilityShortTimeout: 3 * SECOND_MS,
    useNativeReachability: false,
  });
}
