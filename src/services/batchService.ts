import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';

import { type CheckedFile, fetchCheckedFile } from './fileService';
import { createIdempotentCaller } from './idempotentCaller';
import { createSignatureSender } from './signingService';
import { assertThat } from '../../core/errors';
import type { DocumentRow } from '../../core/schemas/document';
import type { Bytes } from '../device/fileAccess';

/** Overlaps the documents' round trips, and bounds the files in memory and the actions that outlast a stop. */
const CONCURRENCY = 3;

export interface BatchEntry {
  row: DocumentRow;
  action: 'approve' | 'sign';
}

/** Starts the entries in order, a few at a time. After `signal` has aborted, no further one starts. */
export async function runEntries(
  entries: BatchEntry[],
  signal: AbortSignal,
  runEntry: (entry: BatchEntry) => Promise<void>,
): Promise<void> {
  await pLimit(CONCURRENCY).map(entries, async (entry) => {
    if (!signal.aborted) await runEntry(entry);
  });
}

export async function checkEntryFile(
  { row }: BatchEntry,
  signal: AbortSignal,
): Promise<Omit<CheckedFile, 'bytes'>> {
  assertThat(row.sha256, 'file_missing', `The row of document ${row.id} has no \`sha256\``);
  const reference = { documentId: row.id, sha256: row.sha256 };
  const { sha256, isIntact } = await fetchCheckedFile(reference, { signal });
  return { sha256, isIntact };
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
