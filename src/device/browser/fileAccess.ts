import { getDocumentAsync } from 'expo-document-picker';

import { MINUTE_MS } from '../../../core/durations';
import type { FileAccess, LocalFile, SavableFile } from '../fileAccess';
import { DropOverlay } from './DropOverlay';

/** Chromium drops the downloads that a page starts beyond ten in a second. */
const DOWNLOAD_INTERVAL_MS = 250;

function toLocalFile(file: File): LocalFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // XMLHttpRequest, because fetch reports no upload progress.
    upload: (url, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('PUT', url);
        request.setRequestHeader('Content-Type', 'application/pdf');
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error('The upload received no response'));
        request.onabort = () => reject(new Error('The upload was aborted'));
        signal.addEventListener('abort', () => request.abort());
        request.send(file);
      }),
    release: () => undefined,
  };
}

/** Resolves when the file's object URL has been revoked, which frees its bytes. */
async function downloadFile(
  { name, mimeType, bytes }: SavableFile,
  urlLifetimeMs: number,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  await new Promise((resolve) => setTimeout(resolve, urlLifetimeMs));
  URL.revokeObjectURL(link.href);
}

export const browserFileAccess: FileAccess = {
  async pickPdfs({ isMultiple }) {
    const { assets } = await getDocumentAsync({
      type: 'application/pdf',
      multiple: isMultiple,
      base64: false,
    });
    return assets?.flatMap(({ file }) => (file ? toLocalFile(file) : [])) ?? [];
  },

  createPdf: (name, bytes) => toLocalFile(new File([bytes], name)),

  async saveFile(file) {
    void downloadFile(file, MINUTE_MS);
    return true;
  },

  saveDirectory: 'downloads',
  withSaveDirectory: (work) => work((file) => downloadFile(file, DOWNLOAD_INTERVAL_MS)),

  subscribeToIncomingFiles(onFiles) {
    function handleDrop({ dataTransfer }: DragEvent): void {
      const [firstFile, ...otherFiles] = Array.from(dataTransfer?.files ?? [], toLocalFile);
      if (firstFile) onFiles([firstFile, ...otherFiles]);
    }

    window.addEventListener('drop', handleDrop);
    return () => window.removeEventListener('drop', handleDrop);
  },

  DropOverlay,
};
