import '../../src/locales/i18n';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { saveFile } from '../../src/device/phone/saveFile';
import { deleteTemporaryFiles, listFiles } from '../../src/device/phone/temporaryFiles';
import { useToastStore } from '../../src/stores/toastStore';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const BYTES = new Uint8Array([37, 80, 68, 70, 0, 255]);
const pickedDirectory = new Directory(Paths.document, 'Picked');
let sharedFile: { uri: string; bytes: Uint8Array };

beforeEach(() => {
  deleteTemporaryFiles();
  pickedDirectory.create({ overwrite: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
  // As in SharingModule.kt and SharingModule.swift, a cancelled share resolves like a completed one.
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedFile = { uri, bytes: new File(uri).bytesSync() };
  });
});

afterEach(() => void jest.restoreAllMocks());

function savePdf(name = 'Act.pdf'): Promise<boolean> {
  return saveFile({ name, mimeType: 'application/pdf', bytes: BYTES });
}

async function sharePdf(name?: string): Promise<void> {
  await savePdf(name);
  if (Platform.OS === 'android') useToastStore.getState().action.onPress();
  await jest.advanceTimersByTimeAsync(0);
}

it.each(['Акт сверки №7 (копия).pdf', 'Invoice #7, 100% paid.pdf'])(
  'shares its bytes under the name %s',
  async (name) => {
    await sharePdf(name);
    expect(decodeURIComponent(new URL(sharedFile.uri).pathname).split('/').at(-1)).toBe(name);
    expect(sharedFile.bytes).toEqual(BYTES);
  },
);

it('escapes the characters that Android rejects in a file URI', async () => {
  await sharePdf('Lease [final] v^2.pdf');
  expect(sharedFile.uri).toMatch(/\/Lease%20%5Bfinal%5D%20v%5E2\.pdf$/);
});

it('leaves no copy in the cache', async () => {
  await savePdf();
  expect(listFiles(Paths.cache)).toHaveLength(0);
});

it('names the cause when the device has no space left', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(savePdf()).rejects.toMatchObject({ messageKey: 'viewer.storageFailed' });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('saves in the directory that the user picks', async () => {
      expect(await savePdf()).toBe(true);
      expect(new File(pickedDirectory, 'Act.pdf').bytesSync()).toEqual(BYTES);
    });

    it('keeps a shared copy while the receiving app may read it, and then deletes it', async () => {
      await sharePdf();
      expect(new File(sharedFile.uri).exists).toBe(true);
      await jest.runAllTimersAsync();
      expect(new File(sharedFile.uri).exists).toBe(false);
    });
  });
}
