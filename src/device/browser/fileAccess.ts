import { getDocumentAsync } from 'expo-document-picker';

import { MINUTE_MS } from '../../../core/durations';
import type { FileAccess, LocalFile } from '../fileAccess';
import { DropOverlay } from './DropOverlay';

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

  async saveFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    return true;
  },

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
