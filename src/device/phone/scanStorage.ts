import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists, listFiles } from './temporaryFiles';
import type { ScanStorage, StoredScan } from '../scanStorage';

/** In the cache, with the photos, because iOS copies the documents directory into its backups. */
const SCAN_DIRECTORY_NAME = 'scans';
/** The cache directories in which Expo's modules put photos. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function getScanFile(scanId: string): File {
  return new File(Paths.cache, SCAN_DIRECTORY_NAME, `${scanId}.json`);
}

/** The directory and name of a photo. The path of the cache itself changes when iOS updates the app. */
function getCachePath(uri: string): string {
  return uri.split('/').slice(-2).join('/');
}

/** Null for a file whose write was interrupted, or whose photos the system has purged. */
function readScan(file: File): StoredScan | null {
  try {
    const scan = JSON.parse(file.textSync()) as StoredScan;
    const pages = scan.pages.map(({ sourceUri, edits }) => ({
      sourceUri: Paths.join(Paths.cache, getCachePath(sourceUri)),
      edits,
    }));
    // A single missing photo stays in the scan as an unreadable page, so that the gap is visible.
    return pages.some(({ sourceUri }) => new File(sourceUri).exists) ? { ...scan, pages } : null;
  } catch {
    return null;
  }
}

function listScans(): StoredScan[] {
  const files = listFiles(new Directory(Paths.cache, SCAN_DIRECTORY_NAME));
  return files.flatMap((file) => readScan(file) ?? []);
}

/** Deletes the photos that no stored scan refers to. No scanner may be open. */
export function deleteUnusedPhotos(): void {
  const usedPaths = new Set(
    listScans().flatMap(({ pages }) => pages.map(({ sourceUri }) => getCachePath(sourceUri))),
  );
  for (const name of PHOTO_DIRECTORY_NAMES) {
    for (const photo of listFiles(new Directory(Paths.cache, name)))
      if (!usedPaths.has(getCachePath(photo.uri))) photo.delete();
  }
}

export const phoneScanStorage: ScanStorage = {
  listScans,
  saveScan(scan) {
    const file = getScanFile(scan.id);
    if (!file.exists) file.create({ intermediates: true });
    file.write(JSON.stringify(scan));
  },
  deleteScan: (scanId) => deleteIfExists(getScanFile(scanId)),
  deleteAllScans() {
    deleteIfExists(new Directory(Paths.cache, SCAN_DIRECTORY_NAME));
    deleteUnusedPhotos();
  },
};
