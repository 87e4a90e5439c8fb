import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { callServer } from './callService';
import { cacheFile, getCachedFile } from './fileCache';
import { recordServerTime } from './serverClock';
import { downloadBytes } from './transferService';
import { assertThat } from '../../core/errors';
import type { Bytes, TransferOptions } from '../device/fileAccess';

export interface FileReference {
  documentId: string;
  /** The hash that the file must have. */
  sha256: string;
  /** Absent for the document's current file. */
  round?: number;
}

export interface CheckedFile {
  bytes: Bytes;
  /** Computed on this device, from `bytes`. */
  sha256: string;
  isIntact: boolean;
}

export async function hashFileBytes(bytes: Bytes): Promise<string> {
  return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

/** A file that its initiator has just replaced is not a tampered one. */
export function assertExpectedFile(recordedSha256: string, expectedSha256: string): void {
  assertThat(
    recordedSha256 === expectedSha256,
    'document_out_of_date',
    `The recorded hash ${recordedSha256} differs from the expected \`sha256\` ${expectedSha256}`,
  );
}

async function requestFileUrl(
  { documentId, round, sha256 }: FileReference,
  options: { checkStoredCopy: boolean },
) {
  const reply = await callServer('getFileUrl', { documentId, round, ...options });
  recordServerTime(reply.serverTime);
  assertExpectedFile(reply.sha256, sha256);
  return reply;
}

/** The hash that the server's copy has now. No bytes are transferred, and no view is logged. */
export async function fetchStoredHash(reference: FileReference) {
  return (await requestFileUrl(reference, { checkStoredCopy: true })).storedSha256;
}

/**
 * The stored file's bytes, hashed on this device. Bytes that are still in memory are not downloaded
 * again if the server confirms that its copy has the same hash.
 */
export async function fetchCheckedFile(
  reference: FileReference,
  transfer: Partial<TransferOptions>,
): Promise<CheckedFile> {
  const cachedBytes = getCachedFile(reference.sha256);
  const { url, storedSha256 } = await requestFileUrl(reference, {
    checkStoredCopy: cachedBytes !== undefined,
  });
  const bytes =
    cachedBytes && storedSha256 === reference.sha256
      ? cachedBytes
      : await downloadBytes(url, transfer);
  const sha256 = await hashFileBytes(bytes);
  const isIntact = sha256 === reference.sha256;
  // A sign-out aborts the fetch, and the cache must stay empty after it.
  if (isIntact && !transfer.signal?.aborted) cacheFile(sha256, bytes);
  return { bytes, sha256, isIntact };
}
