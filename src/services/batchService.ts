import { randomUUID } from 'expo-crypto';

import { fetchCheckedFile } from './fileService';
import { createIdempotentCaller } from './idempotentCaller';
import { createSignatureSender } from './signingService';
import { assertThat } from '../../core/errors';
import type { DocumentRow } from '../../core/schemas/document';
import type { Bytes } from '../device/fileAccess';

export interface BatchEntry {
  row: DocumentRow;
  action: 'approve' | 'sign';
}

/** Fetches and hashes the entry's file. No reference to the bytes is kept. */
async function checkEntryFile({ row: { id: documentId, sha256 } }: BatchEntry): Promise<string> {
  assertThat(sha256, 'file_missing');
  const { isIntact } = await fetchCheckedFile({ documentId, sha256 });
  assertThat(isIntact, 'file_changed');
  return sha256;
}

/**
 * Yields each entry with the check of its file, which resolves to the hash. The next check runs while
 * the caller acts on this entry, and starts after this one, so one file is in memory at a time.
 */
export function* checkEntryFiles(entries: BatchEntry[]) {
  let nextCheck: Promise<string> | undefined;
  for (const [index, entry] of entries.entries()) {
    const fileCheck: Promise<string> = nextCheck ?? checkEntryFile(entry);
    const nextEntry = entries[index + 1];
    nextCheck = nextEntry && Promise.allSettled([fileCheck]).then(() => checkEntryFile(nextEntry));
    // It can fail before the caller awaits it, or after the batch was stopped.
    void Promise.allSettled([nextCheck]);
    yield { entry, fileCheck };
  }
}

/** The calls of one batch. An entry that is sent again after a lost reply takes effect once. */
export function createBatchSender() {
  const batchId = randomUUID();
  const sendCall = createIdempotentCaller();
  const sendSignature = createSignatureSender();

  return {
    /** `sha256` is the result of the entry's file check. */
    async sendEntry(
      { row, action }: BatchEntry,
      sha256: string,
      secretKey: Bytes | null,
    ): Promise<void> {
      const target = { documentId: row.id, round: row.round, sha256, batchId };
      if (action === 'approve') return sendCall('act', { ...target, action });
      assertThat(secretKey, 'signature_required');
      return sendSignature(target, secretKey);
    },

    /** Releases the mail for the entries sent so far, as one message per reader. */
    finishBatch: () => sendCall('finishBatch', { batchId }),
  };
}
