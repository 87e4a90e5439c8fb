import { Directory, type File, Paths } from 'expo-file-system';

import { allocateCacheFile, deleteIfExists, listFiles, writeTemporaryFile } from './temporaryFiles';
import { HOUR_MS } from '../../../core/durations';
import { compareNames } from '../../utils/compareNames';
import type { Bytes } from '../fileAccess';

/** PDFs from other apps wait on disk, because the app can be killed while its user fetches a sign-in code. */
const QUEUE_DIRECTORY_NAME = 'incoming';
const QUEUE_LIFETIME_MS = HOUR_MS;

let queueListener: (() => void) | undefined;

function listQueuedFiles(): File[] {
  return listFiles(new Directory(Paths.cache, QUEUE_DIRECTORY_NAME));
}

/** The caller follows its last file with `notifyQueueListener`. */
export function enqueueFile(name: string, bytes: Bytes): void {
  writeTemporaryFile(name, bytes, QUEUE_DIRECTORY_NAME);
}

export function notifyQueueListener(): void {
  if (listQueuedFiles().length > 0) queueListener?.();
}

/** Calls `listener` whenever files are waiting, including those that arrived before this call. */
export function subscribeToQueuedFiles(listener: () => void): () => void {
  queueListener = listener;
  // The subscriber's effect runs before that of its navigator, which accepts no action until then.
  queueMicrotask(notifyQueueListener);
  return () => {
    if (queueListener === listener) queueListener = undefined;
  };
}

/** Moves the waiting files to the temporary directory. */
export function dequeueFiles(): File[] {
  const files = listQueuedFiles().sort((first, second) => compareNames(first.name, second.name));
  for (const file of files) file.moveSync(allocateCacheFile(file.name));
  return files;
}

export function clearQueue(): void {
  deleteIfExists(new Directory(Paths.cache, QUEUE_DIRECTORY_NAME));
}

export function deleteExpiredFiles(): void {
  for (const file of listQueuedFiles())
    if (Date.now() - (file.lastModified ?? 0) > QUEUE_LIFETIME_MS) file.delete();
}
