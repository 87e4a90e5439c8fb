import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import { callServer } from './callService';
import { recordServerTime } from './serverClock';
import { downloadBytes } from './transferService';
import { AppError } from '../../core/errors';
import type { Bytes } from '../device/fileAccess';

export interface FileReference {
  documentId: string;
  /** The hash that the file must have, if the caller knows it yet. */
  sha256?: string;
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

/**
 * Fetches the stored bytes and hashes them. A mismatch is reported to the server, which logs it.
 * Without `sha256`, the bytes are checked against the hash that the server has on record.
 */
export async function fetchCheckedFile({
  documentId,
  round,
  sha256: expectedSha256,
}: FileReference): Promise<CheckedFile> {
  const {
    url,
    sha256: recordedSha256,
    serverTime,
  } = await callServer('getFileUrl', { documentId, round });
  recordServerTime(serverTime);
  // A file that its initiator has just replaced is not a tampered one.
  if (expectedSha256 && recordedSha256 !== expectedSha256)
    throw new AppError('document_out_of_date');

  const bytes = await downloadBytes(url);
  const sha256 = await hashFileBytes(bytes);
  const isIntact = sha256 === recordedSha256;
  if (!isIntact)
    await callServer('reportIntegrityFailure', { requestId: randomUUID(), documentId, round });
  return { bytes, sha256, isIntact };
}
