import { jest } from '@jest/globals';
import { AppState, type AppStateStatus, Linking } from 'react-native';

/** The listeners that a mocked `addEventListener` has received, and that have not been removed. */
function listActiveListeners(addEventListener) {
  const { calls, results } = jest.mocked(addEventListener).mock;
  return calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
}

export function emitAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const listener of listActiveListeners(AppState.addEventListener)) listener(state);
}

export function emitUrl(url: string): void {
  for (const listener of listActiveListeners(Linking.addEventListener)) listener({ url });
}
