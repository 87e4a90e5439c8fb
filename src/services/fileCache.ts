import type { Bytes } from '../device/fileAccess';

/** Room for the largest file, and for several usual ones beside it. */
export const MAX_CACHED_BYTES = 32 * 1024 * 1024;

/** Recently opened files by their SHA-256, the least recent first. They are only ever in memory. */
const cachedFiles = new Map<string, Bytes>();

export function getCachedFile(sha256: string): Bytes | undefined {
  return cachedFiles.get(sha256);
}

/** Makes the file the most recent one, and evicts the least recent ones that no longer fit. */
export function cacheFile(sha256: string, bytes: Bytes): void {
  cachedFiles.delete(sha256);
  cachedFiles.set(sha256, bytes);
  let byteCount = [...cachedFiles.values()].reduce((sum, { length }) => sum + length, 0);
  for (const [oldestSha256, { length }] of cachedFiles) {
    if (byteCount <= MAX_CACHED_BYTES) return;
    cachedFiles.delete(oldestSha256);
    byteCount -= length;
  }
}

export function clearFileCache(): void {
  cachedFiles.clear();
}
