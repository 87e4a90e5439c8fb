import './support/nativeModules';

import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { Directory } from 'expo-file-system';
import { clearInitialURL } from 'expo-linking';
import { deleteItemAsync } from 'expo-secure-store';
import { AccessibilityInfo, Appearance, BackHandler } from 'react-native';

import {
  advanceTime,
  expectScreenWithText,
  launchApp,
  launchAppWithUrl,
  pressControl,
  restartKilledApp,
} from './support/app';
import { createNativeResponse } from './support/nativeResponse';
import { COMPLETED, DRAFT, OWNER, readStoredFile, SIGNED, SIGNER } from './support/recordedData';
import { APP_URL, findRecord } from './support/recordedServices';
import { emitUrl } from './support/systemEvents';
import { AppError } from '../../core/errors';
import { getRecipientLink } from '../../core/links';
import { phoneFileAccess } from '../../src/device/phone/fileAccess';
import { writeTemporaryFile } from '../../src/device/phone/temporaryFiles';
import { signOutUser } from '../../src/services/authService';
import { callServer } from '../../src/services/callService';
import { cacheFile, getCachedFile } from '../../src/services/fileCache';
import { showToast } from '../../src/stores/toastStore';

it('leads a signed-out user to the e-mail field', async () => {
  await launchApp('', null);
  await pressControl('Continue with e-mail');
  await screen.findByLabelText('E-mail');
});

it('takes the newer of two sign-in links', async () => {
  await launchApp('sign-in/link#email=first%40example.com&token=abc', null);
  await screen.findByText(/first@example\.com/);
  act(() => emitUrl(`${APP_URL}/sign-in/link#email=second%40example.com&token=def`));
  await screen.findByText(/second@example\.com/);
});

it("verifies the signed-in user's own sign-in link without leaving the screen", async () => {
  const { email } = findRecord('users', OWNER.userId);
  await launchApp('account');
  await screen.findByText('Sign out');
  jest.mocked(callServer).mockReturnValueOnce(new Promise(() => undefined));

  act(() => emitUrl(`${APP_URL}/sign-in/link#email=${email}&token=abc`));

  await waitFor(() =>
    expect(callServer).toHaveBeenCalledWith('verifySignInLink', { email, linkToken: 'abc' }),
  );
  expect(screen.queryByText('One more tap')).toBeNull();
});

it('opens a link that arrives while the app runs', async () => {
  await launchApp('account');
  await screen.findByText('Sign out');
  act(() => emitUrl(`${APP_URL}/documents/${COMPLETED.id}`));
  await advanceTime(100);
  await screen.findByRole('heading', { name: COMPLETED.title });
});

it("opens the link that restarts a killed Android app, and not its task's first link", async () => {
  await restartKilledApp({
    first: `${APP_URL}/documents/${DRAFT.id}`,
    latest: `${APP_URL}/documents/${COMPLETED.id}`,
  });
  await screen.findByRole('heading', { name: COMPLETED.title });
});

it('leaves no link for the next Android activity of the process', async () => {
  await launchApp('account');
  screen.unmount();
  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

it('opens a link that was mailed to the user for the open workspace', async () => {
  const { email } = findRecord('users', OWNER.userId);
  await launchAppWithUrl(
    getRecipientLink(APP_URL, COMPLETED.id, { workspaceId: COMPLETED.workspaceId, email }),
  );
  await screen.findByRole('heading', { name: COMPLETED.title });
});

it("does not apply the launch link's recipient to a later link", async () => {
  const recipient = { workspaceId: 'other', email: 'other@example.com' };
  await launchAppWithUrl(getRecipientLink(APP_URL, DRAFT.id, recipient));
  await pressControl('Stay signed in');
  act(() => emitUrl(`${APP_URL}/documents/${COMPLETED.id}`));
  await advanceTime(100);
  await screen.findByRole('heading', { name: COMPLETED.title });
});

it('applies the theme preference to native dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp('account');
  fireEvent.press(await screen.findByText('Dark'));
  expect(setColorScheme).toHaveBeenCalledWith('dark');
});

it('drops the opened files from memory at sign-out', async () => {
  await launchApp('account');
  await screen.findByText('Sign out');
  cacheFile(COMPLETED.file.sha256, new Uint8Array(1));
  await act(() => signOutUser());
  expect(getCachedFile(COMPLETED.file.sha256)).toBeUndefined();
});

describe('the Document screen', () => {
  it("gives the checked file to the phone's PDF view", async () => {
    await launchApp(`documents/${COMPLETED.id}`);
    const pdf = await screen.findByTestId('pdf');
    expect(pdf.props.source.uri).toContain(COMPLETED.file.sha256);
  });

  it.each([
    ['Route', SIGNER.fullName],
    ['Comments', 'Wrong date'],
    ['History', 'Wrong date'],
  ])('renders the %s tab', async (tabName, expectedText) => {
    await launchApp(`documents/${SIGNED.id}`);
    fireEvent.press(await screen.findByText(tabName));
    await expectScreenWithText(expectedText);
  });

  it('takes an interrupted download for a lost connection, and not for a changed file', async () => {
    const bytes = readStoredFile(COMPLETED.file.fileId);
    jest.mocked(fetch).mockResolvedValue(createNativeResponse([bytes.slice(0, 100)], bytes.length));
    await launchApp(`documents/${COMPLETED.id}`);
    await expectScreenWithText(/Connection needed/);
    expect(callServer).not.toHaveBeenCalledWith('reportIntegrityFailure', expect.anything());
  });

  it('does not say "Exported" after a cancelled save', async () => {
    // FileSystemModule.kt rejects with this code. On iOS, a cancelled `shareAsync` resolves.
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
    const saveFile = jest.spyOn(phoneFileAccess, 'saveFile');
    await launchApp(`documents/${COMPLETED.id}`);
    await pressControl('More actions');
    await pressControl('Evidence pack');
    await waitFor(() => expect(saveFile).toHaveBeenCalled());
    await expectScreenWithText('ZIP, for an auditor or a court');
    expect(screen.queryByText('Exported')).toBeNull();
  });
});

describe('a screen reader hears', () => {
  function waitForAnnouncement(text: string): Promise<void> {
    return waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(text),
    );
  }

  it("Verify's verdict", async () => {
    await launchApp(`documents/${COMPLETED.id}/verify`);
    await waitForAnnouncement('All signatures are valid');
  });

  it('the result of a search', async () => {
    await launchApp('search');
    fireEvent.changeText(await screen.findByLabelText('Title or counterparty'), 'contract');
    await waitForAnnouncement('Found: 6');
  });

  it('the result of an export', async () => {
    jest.spyOn(phoneFileAccess, 'saveFile').mockResolvedValueOnce(true);
    await launchApp(`documents/${COMPLETED.id}`);
    await pressControl('More actions');
    await pressControl('Evidence pack');
    await waitForAnnouncement('Exported');
  });
});

describe('an open sheet', () => {
  async function openMenu(): Promise<void> {
    await launchApp(`documents/${DRAFT.id}`);
    await pressControl('More actions');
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

it.each([
  ['connection_needed', /may or may not have been saved/],
  ['server_busy', /may or may not have been saved/],
  ['folder_name_taken', /has not been saved/],
])('closing a form after %s asks with %s', async (code, question) => {
  await launchApp('folders');
  await pressControl('New folder');
  fireEvent.changeText(screen.getByLabelText('Folder name'), 'Leases');
  jest.mocked(callServer).mockRejectedValueOnce(new AppError(code));
  await pressControl('Create');

  await pressControl('Cancel');

  expect(screen.getByText(question)).toBeOnTheScreen();
});

describe('deleting the account', () => {
  async function deleteAccount(): Promise<void> {
    await launchApp('security');
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    await screen.findByText('Continue with e-mail');
  }

  it("deletes the device's signing key", async () => {
    await deleteAccount();
    expect(deleteItemAsync).toHaveBeenCalledWith(`signingKey.${OWNER.userId}`, expect.anything());
  });

  it('leaves no lists or shared files on the device', async () => {
    const sharedFile = writeTemporaryFile('export.json', new Uint8Array(1));
    await deleteAccount();
    expect(sharedFile.exists).toBe(false);
    expect(new Set(await AsyncStorage.getAllKeys())).toEqual(new Set(['preferences', 'session']));
  });
});
