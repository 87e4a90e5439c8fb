// Runs the whole app on the phone's own parts. A test fails if the app logs or reports an error.
import './nativeModules';

import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { getInitialURL, getLinkingURL } from 'expo-linking';

import { simulateKeyStore } from './keyStore';
import { OWNER, WORKSPACE_ID } from './recordedData';
import { APP_URL, simulateServer, simulateSession } from './recordedServices';
import { App } from '../../../src/App';
import { createDevice } from '../../../src/device/phone';
import { clearFileCache } from '../../../src/services/fileCache';
import { usePreferencesStore } from '../../../src/stores/preferencesStore';
import { useSheetStore } from '../../../src/stores/sheetStore';
import { useSignInLinkStore } from '../../../src/stores/signInLinkStore';
import { useToastStore } from '../../../src/stores/toastStore';

jest.useFakeTimers();

const crashReporter = { reportError: jest.fn() };
const consoleError = jest.spyOn(console, 'error');

beforeEach(() => {
  jest.clearAllMocks();
  simulateKeyStore();
  simulateServer();
  for (const entry of new Directory(Paths.cache).list()) entry.delete();
  for (const store of [usePreferencesStore, useSheetStore, useSignInLinkStore, useToastStore])
    store.setState(store.getInitialState());
  usePreferencesStore.setState({ workspaceId: WORKSPACE_ID });
});

afterEach(() => {
  expect(crashReporter.reportError).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
});

async function startApp(
  urls: { first: string | null; latest: string | null },
  userId: string | null,
): Promise<void> {
  clearFileCache();
  await simulateSession(userId);
  jest.mocked(getInitialURL).mockResolvedValue(urls.first);
  jest.mocked(getLinkingURL).mockReturnValue(urls.latest);
  render(<App parts={{ device: createDevice(), crashReporter }} />);
  await advanceTime(0);
}

/** Starts the app as the system does for `url`. */
export function launchAppWithUrl(url: string, userId: string | null = OWNER.userId): Promise<void> {
  return startApp({ first: url, latest: url }, userId);
}

/**
 * Starts the app as Android does after it has killed the process and kept the task: IntentModule.kt
 * gives the task's first URL, ReactHostImpl.kt emits no event, and expo-linking records the latest.
 */
export function restartKilledApp(urls: {
  first: string | null;
  latest: string | null;
}): Promise<void> {
  return startApp(urls, OWNER.userId);
}

export function launchApp(path: string, userId?: string | null): Promise<void> {
  return launchAppWithUrl(`${APP_URL}/${path}`, userId);
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last control that has the label or text `name`, once it is enabled. */
export async function pressControl(name: string | RegExp): Promise<void> {
  const control = await waitFor(() => {
    const match = screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
    expect(match).toBeEnabled();
    return match;
  });
  fireEvent.press(control);
  await advanceTime(100);
}

/** React Native cannot draw a string outside a `Text`, which a browser and the test renderer accept. */
export function listBareStrings(node = screen.UNSAFE_root): string[] {
  if (typeof node === 'string') return node === '' ? [] : [node];
  return node.type === 'Text' ? [] : node.children.flatMap((child) => listBareStrings(child));
}

export async function expectScreenWithText(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text);
  expect(listBareStrings()).toEqual([]);
}
