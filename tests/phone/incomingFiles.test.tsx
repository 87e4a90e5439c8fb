import './support/nativeModules';

import { beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import {
  expectScreenWithText,
  launchApp,
  launchAppWithUrl,
  pressControl,
  restartKilledApp,
} from './support/app';
import { OWNER } from './support/recordedData';
import { emitUserId } from './support/recordedServices';
import { emitUrl } from './support/systemEvents';
import { DAY_MS } from '../../core/durations';
import { LIMITS } from '../../core/limits';

const SHARE_URL = 'quillane://expo-sharing';
const PDF_CONTENT = '%PDF-1.7';

beforeEach(() => {
  jest.mocked(getSharedPayloads).mockReturnValue([]);
});

function writeFile(file: File, content: string): File {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** As in SharingModule.kt and SharingModule.swift, clearing the payloads also deletes their files. */
function simulateShare(contentByName: Record<string, string>): void {
  const files = Object.entries(contentByName).map(([name, content]) =>
    writeFile(new File(Paths.cache, 'expo-sharing', name), content),
  );
  const payloads = files.map(({ uri, name }) => ({
    shareType: 'file',
    contentUri: uri,
    originalName: name,
  }));
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue(payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    jest.mocked(getSharedPayloads).mockReturnValue([]);
    for (const file of files) if (file.exists) file.delete();
  });
}

function simulateSharedStack(fileCount: number): void {
  const names = Array.from({ length: fileCount }, (_, index) => `Invoice ${index + 1}.pdf`);
  simulateShare(Object.fromEntries(names.map((name) => [name, PDF_CONTENT])));
}

async function shareWhileSignedOut(): Promise<void> {
  // The library's mock stamps files with a counter, and not with the time.
  jest.spyOn(File.prototype, 'lastModified', 'get').mockReturnValue(Date.now());
  simulateShare({ 'Lease.pdf': PDF_CONTENT });
  await launchAppWithUrl(SHARE_URL, null);
  await screen.findByText('Sign in, and your PDF opens as a new document.');
}

async function restartAndSignIn(): Promise<void> {
  screen.unmount();
  await launchApp('', null);
  await act(async () => emitUserId(OWNER.userId));
  await pressControl('Test workspace');
}

it('starts New document from a share that launches the app', async () => {
  simulateShare({ 'Акт сверки №7.pdf': PDF_CONTENT });
  await launchAppWithUrl(SHARE_URL);
  expect(await screen.findByDisplayValue('Акт сверки №7')).toBeOnTheScreen();
});

it('takes a share that restarts a killed Android app', async () => {
  simulateShare({ 'Lease.pdf': PDF_CONTENT });
  await restartKilledApp({ first: null, latest: null });
  expect(await screen.findByDisplayValue('Lease')).toBeOnTheScreen();
});

it("prefers a file that restarts a killed Android app to its task's earlier share", async () => {
  simulateShare({ 'Earlier.pdf': PDF_CONTENT });
  const { uri } = writeFile(new File(Paths.document, 'Inbox', 'Lease.pdf'), PDF_CONTENT);
  await restartKilledApp({ first: SHARE_URL, latest: uri });
  expect(await screen.findByDisplayValue('Lease')).toBeOnTheScreen();
});

it('leaves a share unread until the stored language has loaded', async () => {
  jest.mocked(AsyncStorage.getItem).mockReturnValueOnce(new Promise(() => undefined));
  simulateShare({ 'Lease.pdf': PDF_CONTENT });
  await launchAppWithUrl(SHARE_URL);
  expect(getSharedPayloads).not.toHaveBeenCalled();
});

it('uploads the bytes that were shared', async () => {
  simulateShare({ 'Lease.pdf': PDF_CONTENT });
  await launchAppWithUrl(SHARE_URL);
  await screen.findByDisplayValue('Lease');
  await pressControl('Continue');
  await screen.findByText('Step 1');
  expect(jest.mocked(File.prototype.upload).mock.contexts[0].textSync()).toBe(PDF_CONTENT);
});

it('starts New document from a file that is opened while the app runs', async () => {
  await launchApp('account');
  await screen.findByText('Sign out');
  const { uri } = writeFile(new File(Paths.document, 'Inbox', 'Lease.pdf'), PDF_CONTENT);
  await act(async () => emitUrl(uri));
  expect(await screen.findByDisplayValue('Lease')).toBeOnTheScreen();
});

it('deletes the copy that iOS leaves in the documents directory', async () => {
  const copy = writeFile(new File(Paths.document, 'Inbox', 'Lease.pdf'), PDF_CONTENT);
  await launchAppWithUrl(copy.uri);
  await screen.findByDisplayValue('Lease');
  expect(copy.exists).toBe(false);
});

it('keeps the PDF through a restart and a sign-in', async () => {
  await shareWhileSignedOut();
  await restartAndSignIn();
  expect(await screen.findByDisplayValue('Lease')).toBeOnTheScreen();
});

it('drops a PDF that has waited for a day', async () => {
  await shareWhileSignedOut();
  jest.setSystemTime(Date.now() + DAY_MS);
  await restartAndSignIn();
  expect(await screen.findByText('Needs my action')).toBeOnTheScreen();
});

it('opens as many PDFs as a stack holds', async () => {
  simulateSharedStack(LIMITS.batchDocuments);
  await launchAppWithUrl(SHARE_URL);
  await expectScreenWithText(`${LIMITS.batchDocuments} documents`);
});

it('refuses one PDF more, and names the limit', async () => {
  simulateSharedStack(LIMITS.batchDocuments + 1);
  await launchAppWithUrl(SHARE_URL);
  await expectScreenWithText(`Choose at most ${LIMITS.batchDocuments} PDFs at a time.`);
});

it('names a file that is not a PDF, and opens the others', async () => {
  simulateShare({ 'Lease.pdf': PDF_CONTENT, 'Prices.docx': 'PK' });
  await launchAppWithUrl(SHARE_URL);
  await expectScreenWithText(/^Prices\.docx: Quillane opens only PDFs/);
  expect(await screen.findByDisplayValue('Lease')).toBeOnTheScreen();
});

it('sends no request to a shared link', async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([{ shareType: 'url' }]);
  await launchAppWithUrl(SHARE_URL);
  await expectScreenWithText(/opens only PDFs/);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('says what to do when the other app gives no access to the file', async () => {
  await launchAppWithUrl('content://com.example.mail/attachments/17');
  await expectScreenWithText(/did not hand over the file/);
});
