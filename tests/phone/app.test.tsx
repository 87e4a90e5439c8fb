import './support/nativeModules';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { deleteItemAsync } from 'expo-secure-store';
import { AccessibilityInfo, Appearance, BackHandler, Linking } from 'react-native';

import { simulateKeyStore } from './support/keyStore';
import { APP_URL, simulateServer, simulateSession } from './support/recordedServices';
import { applyAction } from '../../core/engine/acting';
import { prepareCommit } from '../../core/engine/commit';
import { verifyDocumentSignature } from '../../core/signing/documentSignature';
import { App } from '../../src/App';
import { createDevice } from '../../src/device/phone';
import { writeTemporaryFile } from '../../src/device/phone/temporaryFiles';
import { signOutUser } from '../../src/services/authService';
import { callServer } from '../../src/services/callService';
import { cacheFile, getCachedFile } from '../../src/services/fileCache';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { showToast } from '../../src/stores/toastStore';
import recordedStore from '../stores/format-1.json';

jest.mock('firebase/auth', () => ({ getReactNativePersistence: jest.fn() }));

jest.useFakeTimers();

const findState = (title: string) =>
  recordedStore.documentStates.find((state) => state.title === title);
const DRAFT = findState('Draft');
const UNDER_REVIEW = findState('Under review');
const COMPLETED = findState('Completed');
const OWNER_ID = DRAFT.initiator.userId;
const [COORDINATOR, SIGNER] = UNDER_REVIEW.steps[0].participants;

const parts = { device: createDevice(), crashReporter: { reportError: jest.fn() } };
const consoleError = jest.spyOn(console, 'error');

beforeEach(() => {
  jest.clearAllMocks();
  simulateKeyStore();
  simulateServer(recordedStore);
  usePreferencesStore.setState({ workspaceId: DRAFT.workspaceId });
});

afterEach(() => {
  expect(parts.crashReporter.reportError).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
});

/** Mounts the app as a link to `path` does. */
function launchApp(path: string, userId: string | null = OWNER_ID): void {
  simulateSession(userId);
  jest.mocked(getInitialURL).mockResolvedValue(`${APP_URL}/${path}`);
  render(<App parts={parts} />);
}

/** React Native cannot draw a string outside a `Text`, which a browser and the test renderer accept. */
function listBareStrings(node): string[] {
  if (typeof node === 'string') return node === '' ? [] : [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listBareStrings);
}

async function expectScreenWithText(text: string): Promise<void> {
  await screen.findAllByText(text);
  expect(listBareStrings(screen.UNSAFE_root)).toEqual([]);
}

async function pressButton(name: string): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1));
}

it.each([
  ['Inbox', '?tab=sent', 'Signed in round 2'],
  ['Folders', 'folders', 'Contracts'],
  ['Folder', `folders/${DRAFT.folderId}`, 'Draft'],
  ['Search', 'search', 'Signed in round 2'],
  ['Notices', 'notices', 'Signed in round 2'],
  ['Account', 'account', 'Sign out'],
  ['Workspaces', 'workspaces', recordedStore.workspaces[0].name],
  ['Profile', 'profile', 'Tax ID'],
  ['Members', 'members', COORDINATOR.fullName],
  ['New document', 'new', 'Upload PDF'],
  ['Edit document', `documents/${DRAFT.id}/edit`, 'Save'],
  ['Route editor', `documents/${DRAFT.id}/route`, 'Step 1'],
  ['Share', `documents/${COMPLETED.id}/share`, SIGNER.fullName],
  ['Verify', `documents/${COMPLETED.id}/verify`, 'All signatures are valid'],
  ['Filing', `documents/${COMPLETED.id}/filing`, 'Tax office'],
])('renders %s from its link', async (_screenName, path, expectedText) => {
  launchApp(path);
  await expectScreenWithText(expectedText);
});

it('leads a signed-out user to the e-mail field', async () => {
  launchApp('', null);
  await pressButton('Continue with e-mail');
  await screen.findByLabelText('E-mail');
});

it('offers to sign in the address in the fragment of a mailed link', async () => {
  launchApp('sign-in/link#email=dana%2Bwork%40example.com&token=abc', null);
  await screen.findByText(/dana\+work@example\.com/);
});

it('takes the newer of two sign-in links', async () => {
  launchApp('sign-in/link#email=first%40example.com&token=abc', null);
  await screen.findByText(/first@example\.com/);
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => handleLink({ url: `${APP_URL}/sign-in/link#email=second%40example.com&token=def` }));
  await screen.findByText(/second@example\.com/);
});

it('opens a link that arrives while the app runs', async () => {
  launchApp('account');
  await screen.findByText('Sign out');
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => handleLink({ url: `${APP_URL}/documents/${COMPLETED.id}` }));
  await screen.findByRole('heading', { name: COMPLETED.title });
});

it('applies the theme preference to native dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  launchApp('account');
  fireEvent.press(await screen.findByText('Dark'));
  expect(setColorScheme).toHaveBeenCalledWith('dark');
});

it('drops the opened files from memory at sign-out', async () => {
  launchApp('account');
  await screen.findByText('Sign out');
  cacheFile(COMPLETED.file.sha256, new Uint8Array(1));
  await act(() => signOutUser());
  expect(getCachedFile(COMPLETED.file.sha256)).toBeUndefined();
});

describe('the Document screen', () => {
  it("gives the checked file to the phone's PDF view", async () => {
    launchApp(`documents/${COMPLETED.id}`);
    const pdf = await waitFor(() => screen.UNSAFE_getByType('Pdf'));
    expect(pdf.props.source.uri).toContain(COMPLETED.file.sha256);
  });

  it.each([
    ['Route', SIGNER.fullName],
    ['Comments', 'Wrong date'],
    ['History', 'Wrong date'],
  ])('renders the %s tab', async (tabName, expectedText) => {
    launchApp(`documents/${findState('Signed in round 2').id}`);
    fireEvent.press(await screen.findByText(tabName));
    await expectScreenWithText(expectedText);
  });

  it('signs through the Sign sheet', async () => {
    const command = { actor: COORDINATOR, at: Date.now() };
    const approval = {
      action: 'approve',
      round: 1,
      sha256: UNDER_REVIEW.file.sha256,
      comment: null,
    };
    const { state } = prepareCommit(applyAction(UNDER_REVIEW, command, approval), command);
    simulateServer({ ...recordedStore, documentStates: [state] });
    launchApp(`documents/${state.id}`, SIGNER.userId);

    await pressButton('Sign');
    await expectScreenWithText('Sign this document');
    await pressButton('Sign document');
    await waitFor(() => expect(screen.queryByText('Sign this document')).toBeNull());

    const [, request] = jest.mocked(callServer).mock.calls.find(([name]) => name === 'act');
    expect(verifyDocumentSignature({ ...request, ...request.signature })).toBe(true);
  });
});

describe('an open sheet', () => {
  async function openMenu(): Promise<void> {
    launchApp(`documents/${DRAFT.id}`);
    await pressButton('More actions');
  }

  it('hides the screen beneath it from screen readers', async () => {
    await openMenu();
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it("moves the screen reader's focus", async () => {
    await openMenu();
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    );
  });

  it('closes on the Back button, which leaves its screen open', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMenu();
    const [, handleBack] = addBackListener.mock.lastCall;
    act(() => expect(handleBack()).toBe(true));
    expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
  });

  it('does not hide the toast', async () => {
    await openMenu();
    act(() => showToast('Connection needed'));
    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function deleteAccount(): Promise<void> {
    launchApp('security');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    await screen.findByText('Continue with e-mail');
  }

  it("deletes the device's signing key", async () => {
    await deleteAccount();
    expect(deleteItemAsync).toHaveBeenCalledWith(`signingKey.${OWNER_ID}`, expect.anything());
  });

  it('leaves no lists or shared files on the device', async () => {
    const sharedFile = writeTemporaryFile('export.json', new Uint8Array(1));
    await deleteAccount();
    expect(sharedFile.exists).toBe(false);
    expect(new Set(await AsyncStorage.getAllKeys())).toEqual(new Set(['preferences', 'session']));
  });
});
