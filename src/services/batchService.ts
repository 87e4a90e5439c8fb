import { randomUUID } from 'expo-crypto';

import { type CheckedFile, fetchCheckedFile } from './fileService';
import { createIdempotentCaller } from './idempotentCaller';
import { createSignatureSender } from './signingService';
import { assertThat } from '../../core/errors';
import type { DocumentRow } from '../../core/schemas/document';
import type { Bytes } from '../device/fileAccess';
import { CancelledError } from '../utils/CancelledError';

export interface BatchEntry {
  row: DocumentRow;
  action: 'approve' | 'sign';
}

export type FileCheck = Omit<CheckedFile, 'bytes'>;

async function checkEntryFile({ row }: BatchEntry, signal: AbortSignal): Promise<FileCheck> {
  if (signal.aborted) throw new CancelledError();
  assertThat(row.sha256, 'file_missing', `The row of document ${row.id} has no \`sha256\``);
  const reference = { documentId: row.id, sha256: row.sha256 };
  const { sha256, isIntact } = await fetchCheckedFile(reference, { signal });
  return { sha256, isIntact };
}

/**
 * Yields each entry with the check of its file. The next check starts after this one, and runs while
 * the caller acts on this entry. `signal` aborts the check in progress, and no later one starts.
 */
export function* checkEntryFiles(entries: BatchEntry[], signal: AbortSignal) {
  let nextCheck: Promise<FileCheck> | undefined;
  for (const [index, entry] of entries.entries()) {
    const fileCheck: Promise<FileCheck> = nextCheck ?? checkEntryFile(entry, signal);
    const nextEntry = entries[index + 1];
    nextCheck =
      nextEntry && Promise.allSettled([fileCheck]).then(() => checkEntryFile(nextEntry, signal));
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
