import { Directory, type File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteIfExists } from './temporaryFiles';
import { withScreenAwake } from './withScreenAwake';
import { DeviceError } from '../DeviceError';
import type { FileAccess, SaveInDirectory } from '../fileAccess';

/** Android's code, and that of iOS. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** A file system may ignore case, and iOS lists names in decomposed form. */
function toNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

function createDirectoryWriter(directory: Directory): SaveInDirectory {
  // For a name that exists, `createFile` throws on iOS. Android's provider adds a number itself.
  const existingEntries = Platform.OS === 'ios' ? directory.list() : [];
  const usedNames = new Set(existingEntries.map(({ name }) => toNameKey(name)));
  return async ({ name, mimeType, bytes }) => {
    let uniqueName = name;
    for (let number = 2; usedNames.has(toNameKey(uniqueName)); number++)
      uniqueName = name.replace(/(\.\w+)?$/, ` (${number})$1`);

    let file: File | undefined;
    try {
      file = directory.createFile(uniqueName, mimeType);
      file.write(bytes);
      usedNames.add(toNameKey(uniqueName));
    } catch (cause) {
      // A truncated file would pass for a whole one.
      if (file) deleteIfExists(file);
      throw new DeviceError('viewer.storageFailed', { cause });
    }
  };
}

/** Resolves to null if the user cancels. */
export async function pickSaveDirectory(): Promise<SaveInDirectory | null> {
  try {
    return createDirectoryWriter(await Directory.pickDirectoryAsync());
  } catch (cause) {
    if (CANCELLATION_CODES.includes((cause as { code?: string }).code)) return null;
    throw new DeviceError('viewer.storageFailed', { cause });
  }
}

export const withSaveDirectory: FileAccess['withSaveDirectory'] = async (work) => {
  const saveFile = await pickSaveDirectory();
  if (saveFile) await withScreenAwake(() => work(saveFile));
};
