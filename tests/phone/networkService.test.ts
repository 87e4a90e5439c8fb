import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { enableNetwork } from 'firebase/firestore';
import { NativeModules } from 'react-native';

import { emitAppState, emitUrl } from './support/systemEvents';
import { subscribeToNetwork } from '../../src/services/networkService';
import { configureReachability } from '../../src/services/reachability';
import { useNetworkStore } from '../../src/stores/networkStore';

// NetInfo's own JavaScript runs, over a mocked native module.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});
jest.mock('firebase/firestore', () => ({
  disableNetwork: async () => undefined,
  enableNetwork: jest.fn(),
}));
jest.mock('../../src/services/backend', () => ({ getBackend: () => ({}) }));
jest.useFakeTimers();

let unsubscribe: () => void;

/** `isInternetReachable` is Android's own verdict, which depends on a Google host. */
function simulateNetwork({ isInternetReachable = true, serverStatus = 204 } = {}): void {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
    isInternetReachable,
  });
  globalThis.fetch = async () => ({ status: serverStatus });
}

async function recheckNetwork(): Promise<void> {
  await NetInfo.refresh();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  simulateNetwork();
  configureReachability('http://127.0.0.1');
  unsubscribe = subscribeToNetwork();
  await recheckNetwork();
  jest.mocked(enableNetwork).mockClear();
});

afterEach(() => unsubscribe());

it('is online when our server answers, although the system reports no internet', async () => {
  simulateNetwork({ isInternetReachable: false });
  await recheckNetwork();
  expect(useNetworkStore.getState().isOffline).toBe(false);
});

it('does not reconnect while our server is down, although the system reports internet', async () => {
  simulateNetwork({ serverStatus: 503 });
  await recheckNetwork();
  await recheckNetwork();
  expect(useNetworkStore.getState().isOffline).toBe(true);
  expect(enableNetwork).not.toHaveBeenCalled();
});

it('reconnects Firestore when our server answers again', async () => {
  simulateNetwork({ serverStatus: 503 });
  await recheckNetwork();
  simulateNetwork();
  await recheckNetwork();
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

it('reconnects Firestore when the app returns from the background', async () => {
  emitAppState('background');
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

it("reconnects Firestore before a link's screen starts its listeners, and not again", async () => {
  emitAppState('background');
  emitUrl('https://sign.example.com/documents/lease');
  expect(enableNetwork).toHaveBeenCalledTimes(1);
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

it("keeps Firestore's connection through a Face ID prompt", async () => {
  emitAppState('inactive');
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(enableNetwork).not.toHaveBeenCalled();
});
