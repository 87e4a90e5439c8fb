import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { withSaveDirectory } from '../../src/device/phone/saveDirectory';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake');

const FILE = { name: 'Act.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([37, 80]) };
const directory = new Directory(Paths.document, 'Picked');

const listNames = () => directory.list().map(({ name }) => name);

beforeEach(() => {
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  // The native modules return an escaped URI. The library's Jest mock does not, and would list a name with a space twice.
  jest.spyOn(directory, 'createFile').mockImplementation((name) => {
    const file = new File(directory, name);
    file.create();
    return file;
  });
  jest.mocked(activateKeepAwakeAsync).mockReset().mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockReset().mockResolvedValue();
});

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

it('numbers the second of two files with one name', async () => {
  await withSaveDirectory(async (saveFile) => {
    await saveFile(FILE);
    await saveFile(FILE);
  });
  expect(listNames().sort()).toEqual(['Act (2).pdf', 'Act.pdf']);
});

it('skips the work if the user cancels the picker', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });
  const work = jest.fn<() => Promise<void>>();

  await withSaveDirectory(work);

  expect(work).not.toHaveBeenCalled();
});

it('keeps the screen awake during the work', async () => {
  await withSaveDirectory(async () => {
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it('leaves no truncated file when the device has no space left', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(withSaveDirectory((saveFile) => saveFile(FILE))).rejects.toMatchObject({
    messageKey: 'viewer.storageFailed',
  });
  expect(listNames()).toEqual([]);
});

if (Platform.OS === 'ios') {
  it('keeps a file that the directory already holds', async () => {
    directory.createFile('act.pdf', null);
    await withSaveDirectory((saveFile) => saveFile(FILE));
    expect(listNames().sort()).toEqual(['Act (2).pdf', 'act.pdf']);
  });
}
