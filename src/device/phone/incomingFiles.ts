import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { t } from 'i18next';

import { allocateCacheFile, deleteIfExists, listFiles, writeTemporaryFile } from './temporaryFiles';
import { HOUR_MS } from '../../../core/durations';
import { toSafeFileName } from '../../../core/fileNames';
import { LIMITS } from '../../../core/limits';
import { showToast } from '../../stores/toastStore';
import { compareNames } from '../../utils/compareNames';
import { DeviceError } from '../DeviceError';
import type { Bytes } from '../fileAccess';

/** PDFs from other apps wait on disk, because the app can be killed while its user fetches a sign-in code. */
const QUEUE_DIRECTORY_NAME = 'incoming';
const QUEUE_LIFETIME_MS = HOUR_MS;
const PDF_HEADER_SEARCH_BYTES = 1024;

interface IncomingSource {
  uri: string | null;
  name: string | null;
}

let queueListener: (() => void) | undefined;

function listQueuedFiles(): File[] {
  return listFiles(new Directory(Paths.cache, QUEUE_DIRECTORY_NAME));
}

function notifyQueueListener(): void {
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

/** Checks the content, because another app can state any name and type. */
async function readPdf(uri: string | null): Promise<Bytes> {
  if (uri === null) throw new DeviceError('phone.incoming.notPdf');
  const file = new File(uri);
  if (file.size > LIMITS.fileBytes) throw new DeviceError('errors.file_too_large');
  const bytes = await file.bytes();
  const header = String.fromCharCode(...bytes.subarray(0, PDF_HEADER_SEARCH_BYTES));
  if (!header.includes('%PDF-')) throw new DeviceError('phone.incoming.notPdf');
  return bytes;
}

function describeRefusal(error: unknown): string {
  return t(error instanceof DeviceError ? error.messageKey : 'phone.incoming.unreadable');
}

/** The latest arrival replaces an earlier one, because Android repeats the launch intent of a killed app. */
async function replaceQueue(sources: IncomingSource[]): Promise<void> {
  deleteIfExists(new Directory(Paths.cache, QUEUE_DIRECTORY_NAME));
  const refusals: string[] = [];
  for (const { uri, name } of sources) {
    try {
      const fileName = toSafeFileName(name ?? t('phone.incoming.defaultName'), 'pdf');
      writeTemporaryFile(fileName, await readPdf(uri), QUEUE_DIRECTORY_NAME);
    } catch (error) {
      refusals.push(name ? `${name}: ${describeRefusal(error)}` : describeRefusal(error));
    }
  }
  notifyQueueListener();

  const [firstRefusal] = refusals;
  if (refusals.length > 1)
    showToast(t('phone.incoming.refusals', { fileCount: refusals.length, firstRefusal }));
  else if (firstRefusal) showToast(firstRefusal);
}

/** From the share sheet: up to a stack of files, which expo-sharing holds. */
async function receiveSharedFiles(): Promise<void> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  try {
    if (payloads.length > LIMITS.batchDocuments) throw new DeviceError('compose.file.tooMany');
    // Resolving a shared link would send a request to its host.
    if (payloads.some(({ shareType }) => shareType === 'url'))
      throw new DeviceError('phone.incoming.notPdf');
    const resolvedPayloads = await getResolvedSharedPayloadsAsync();
    await replaceQueue(
      resolvedPayloads.map(({ contentUri, originalName }) => ({
        uri: contentUri,
        name: originalName,
      })),
    );
  } finally {
    clearSharedPayloads();
  }
}

/** From "Open with": a copy in Documents/Inbox on iOS, and a content URI, which may hold no name, on Android. */
async function receiveOpenedFile(uri: string): Promise<void> {
  const name = Paths.basename(uri);
  await replaceQueue([{ uri, name: /\.[a-z]+$/i.test(name) ? name : null }]);
  for (const file of listFiles(new Directory(Paths.document, 'Inbox'))) file.delete();
}

async function receiveUrl(url: string): Promise<void> {
  try {
    if (url.endsWith('://expo-sharing')) await receiveSharedFiles();
    else if (/^(file|content):/.test(url)) await receiveOpenedFile(url);
  } catch (error) {
    showToast(describeRefusal(error));
  }
}

/** Queues the PDFs that other apps send, until the returned function is called. */
export function receiveIncomingFiles(): () => void {
  for (const file of listQueuedFiles())
    if (Date.now() - (file.lastModified ?? 0) > QUEUE_LIFETIME_MS) file.delete();
  void getInitialURL().then((url) => receiveUrl(url ?? ''));
  const subscription = addEventListener('url', ({ url }) => void receiveUrl(url));
  return () => subscription.remove();
}
