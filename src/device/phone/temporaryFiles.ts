import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { DeviceError } from '../DeviceError';
import type { Bytes } from '../fileAccess';

const TEMPORARY_DIRECTORY_NAME = 'documents';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Creates a directory that holds only the returned file, so that any `name` is free in it. */
export function allocateCacheFile(name: string, directoryName = TEMPORARY_DIRECTORY_NAME): File {
  const directoryUri = Paths.join(Paths.cache, directoryName, randomUUID());
  new Directory(directoryUri).create({ intermediates: true });
  // `Paths.join` leaves square brackets unescaped, and Android's `java.net.URI` rejects them.
  return new File(`${directoryUri}/${encodeURIComponent(name)}`);
}

export function writeTemporaryFile(name: string, bytes: Bytes, directoryName?: string): File {
  try {
    const file = allocateCacheFile(name, directoryName);
    file.create();
    file.write(bytes);
    return file;
  } catch (cause) {
    throw new DeviceError('viewer.storageFailed', { cause });
  }
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The files at any depth below `directory`, which need not exist. */
export function listFiles(directory: Directory): File[] {
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

/** Deletes the copies that a crash or a share left behind. */
export function deleteTemporaryFiles(): void {
  for (const name of [TEMPORARY_DIRECTORY_NAME, PICKER_DIRECTORY_NAME])
    deleteIfExists(new Directory(Paths.cache, name));
}
