import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEFAULT_PORTS, getAddresses } from '../addresses';

/** The port that serves the app tells which stack it belongs to. */
export function getAppAddresses() {
  const isBrowser = Platform.OS === 'web';
  const appHost = isBrowser ? location.host : Constants.expoConfig?.hostUri;
  const appPort = Number(appHost?.split(':')[1] ?? DEFAULT_PORTS.app);
  const addresses = getAddresses(appPort - DEFAULT_PORTS.app);
  return { ...addresses, origin: isBrowser ? location.origin : addresses.appUrl };
}
