import { createHash } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { callServer } from './callService';
import { cacheFile, clearFileCache, getCachedFile, MAX_CACHED_BYTES } from './fileCache';
import { fetchCheckedFile } from './fileService';
import { downloadBytes } from './transferService';

vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: BufferSource) => crypto.subtle.digest(algorithm, bytes),
}));
vi.mock('./callService', () => ({ callServer: vi.fn() }));
vi.mock('./transferService', () => ({ downloadBytes: vi.fn() }));

const ORIGINAL = new Uint8Array([1, 2, 3]);
const ALTERED = new Uint8Array([1, 2, 4]);
const REFERENCE = { documentId: 'document', sha256: hashBytes(ORIGINAL) };

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function simulateStoredFile(bytes: typeof ORIGINAL): void {
  vi.mocked(downloadBytes).mockResolvedValue(bytes);
  vi.mocked(callServer).mockImplementation(async (_name, { checkStoredCopy }) => ({
    url: 'file',
    sha256: REFERENCE.sha256,
    serverTime: 0,
    storedSha256: checkStoredCopy ? hashBytes(bytes) : undefined,
  }));
}

beforeEach(() => {
  clearFileCache();
});

describe('a second open of a file', () => {
  beforeEach(async () => {
    simulateStoredFile(ORIGINAL);
    await fetchCheckedFile(REFERENCE, {});
    vi.mocked(downloadBytes).mockClear();
  });

  it('downloads nothing', async () => {
    expect(await fetchCheckedFile(REFERENCE, {})).toMatchObject({
      bytes: ORIGINAL,
      isIntact: true,
    });
    expect(downloadBytes).not.toHaveBeenCalled();
  });

  it('fails its check if the stored copy has changed meanwhile', async () => {
    simulateStoredFile(ALTERED);
    expect(await fetchCheckedFile(REFERENCE, {})).toMatchObject({
      bytes: ALTERED,
      isIntact: false,
    });
  });

  it('yields no bytes if the server refuses it', async () => {
    const refusal = new Error('document_access_denied');
    vi.mocked(callServer).mockRejectedValue(refusal);
    await expect(fetchCheckedFile(REFERENCE, {})).rejects.toBe(refusal);
  });
});

describe('the file cache', () => {
  it('evicts the least recently opened file when it is full', () => {
    const halfOfLimit = new Uint8Array(MAX_CACHED_BYTES / 2);
    for (const sha256 of ['first', 'second', 'first', 'third']) cacheFile(sha256, halfOfLimit);

    expect(['first', 'second', 'third'].filter(getCachedFile)).toEqual(['first', 'third']);
  });
});
