import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { t } from 'i18next';

import { clearQueue, deleteExpiredFiles, enqueueFile, notifyQueueListener } from './incomingQueue';
import { listFiles } from './temporaryFiles';
import { toSafeFileName } from '../../../core/fileNames';
import { LIMITS } from '../../../core/limits';
import { showToast } from '../../stores/toastStore';
import { detectFileType } from '../../utils/detectFileType';
import { DeviceError } from '../DeviceError';
import type { Bytes } from '../fileAccess';

interface IncomingSource {
  uri: string | null;
  name: string | null;
}

/** Checks the content, because another app can state any name and type. */
async function readPdf(uri: string | null): Promise<Bytes> {
  if (uri === null) throw new DeviceError('phone.incoming.notPdf');
  const file = new File(uri);
  if (file.size > LIMITS.fileBytes) throw new DeviceError('errors.file_too_large');
  const bytes = await file.bytes();
  if (detectFileType(bytes) !== 'pdf') throw new DeviceError('phone.incoming.notPdf');
  return bytes;
}

function describeRefusal(error: unknown): string {
  return t(error instanceof DeviceError ? error.messageKey : 'phone.incoming.unreadable');
}

/** The latest arrival replaces an earlier one, because Android repeats the launch intent of a killed app. */
async function replaceQueue(sources: IncomingSource[]): Promise<void> {
  clearQueue();
  const refusals: string[] = [];
  for (const { uri, name } of sources) {
    try {
      const fileName = toSafeFileName(name ?? t('phone.incoming.defaultName'), 'pdf');
      enqueueFile(fileName, await readPdf(uri));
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
  if (url.endsWith('://expo-sharing')) await receiveSharedFiles();
  else if (/^(file|content):/.test(url)) await receiveOpenedFile(url);
}

/**
 * Android restarts a killed app with the first intent of its task, and React Native drops the new
 * intent that follows (ReactHostImpl.kt). Only expo-linking and expo-sharing record that one.
 */
async function receiveLaunchFiles(): Promise<void> {
  const latestUrl = getLinkingURL();
  const firstUrl = await getInitialURL();
  if (latestUrl !== null && latestUrl !== firstUrl) await receiveUrl(latestUrl);
  else if (getSharedPayloads().length > 0) await receiveSharedFiles();
  else if (firstUrl !== null) await receiveUrl(firstUrl);
}

function showRefusal(error: unknown): void {
  showToast(describeRefusal(error));
}

/** Queues the PDFs that other apps send, until the returned function is called. */
export function receiveIncomingFiles(): () => void {
  deleteExpiredFiles();
  receiveLaunchFiles().catch(showRefusal);
  const subscription = addEventListener('url', ({ url }) => receiveUrl(url).catch(showRefusal));
  return () => subscription.remove();
}
