import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { dequeueFiles, subscribeToQueuedFiles } from './incomingQueue';
import { withSaveDirectory } from './saveDirectory';
import { saveFile } from './saveFile';
import { deleteIfExists, deleteTemporaryFiles, writeTemporaryFile } from './temporaryFiles';
import { withScreenAwake } from './withScreenAwake';
import type { FileAccess, LocalFile } from '../fileAccess';

function toLocalFile(file: File, name: string): LocalFile {
  return {
    name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    upload: (url, { signal, onProgress }) =>
      withScreenAwake(() =>
        file.upload(url, {
          httpMethod: 'PUT',
          headers: { 'Content-Type': 'application/pdf' },
          // iOS ends a foreground session when it suspends the app.
          sessionType: 'background',
          signal,
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        }),
      ),
    release: () => deleteIfExists(file),
  };
}

export const phoneFileAccess: FileAccess = {
  async pickPdfs({ isMultiple }) {
    const { assets } = await getDocumentAsync({
      type: 'application/pdf',
      multiple: isMultiple,
      copyToCacheDirectory: true,
    });
    // The picker's own `size` can be null, so the size comes from the cached copy.
    return assets?.map(({ uri, name }) => toLocalFile(new File(uri), name)) ?? [];
  },
  createPdf: (name, bytes) => toLocalFile(writeTemporaryFile('scan.pdf', bytes), name),
  saveFile,
  saveDirectory: 'picked',
  withSaveDirectory,
  deleteTemporaryFiles,
  subscribeToQueuedFiles,
  subscribeToIncomingFiles: (onFiles) =>
    subscribeToQueuedFiles(() => {
      const [firstFile, ...otherFiles] = dequeueFiles().map((file) => toLocalFile(file, file.name));
      if (firstFile) onFiles([firstFile, ...otherFiles]);
    }),
};
