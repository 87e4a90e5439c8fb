import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { DeviceError } from '../DeviceError';
import type { Bytes, FileAccess, LocalFile } from '../fileAccess';

const TEMPORARY_DIRECTORY_NAME = 'documents';
/** The cache directories in which Expo's modules put picked files and photos. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'Camera', 'ImagePicker', 'ImageManipulator'];

/** Each file gets a directory of its own, so it keeps its name in the share sheet. */
export function writeTemporaryFile(name: string, bytes: Bytes): File {
  const directoryUri = Paths.join(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  // `Paths.join` leaves square brackets unescaped, and Android's `java.net.URI` rejects them.
  const file = new File(`${directoryUri}/${encodeURIComponent(name)}`);
  try {
    file.create({ intermediates: true });
    file.write(bytes);
  } catch (cause) {
    throw new DeviceError('viewer.storageFailed', { cause });
  }
  return file;
}

/** Deletes the copies that a crash or a share left behind. */
export function deleteTemporaryFiles(): void {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

function toLocalFile(file: File, name: string): LocalFile {
  return {
    name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    upload: (url, { signal, onProgress }) =>
      file.upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': 'application/pdf' },
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
    release() {
      if (file.exists) file.delete();
    },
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
  // On Android the receiving app reads the file after the sheet has closed, so it stays until a launch or a sign-out.
  saveFile: async ({ name, mimeType, bytes }) =>
    shareAsync(writeTemporaryFile(name, bytes).uri, { mimeType }),
  deleteTemporaryFiles,
};
