import { randomUUID } from 'expo-crypto';

import { fetchCheckedFile } from './fileService';
import { createRetrySafeCaller } from './retrySafeCaller';
import { createSignatureSender } from './signingService';
import { assertThat } from '../../core/errors';
import type { DocumentRow } from '../../core/schemas/document';
import type { Bytes } from '../device/fileAccess';

export interface BatchEntry {
  row: DocumentRow;
  action: 'approve' | 'sign';
}

/** The calls of one batch. An entry that is sent again after a lost reply takes effect once. */
export function createBatchSender() {
  const batchId = randomUUID();
  const sendCall = createRetrySafeCaller();
  const sendSignature = createSignatureSender();

  return {
    /** Fetches and checks the entry's file, then acts on it. No reference to the bytes is kept. */
    async sendEntry({ row, action }: BatchEntry, secretKey: Bytes | null): Promise<void> {
      const { id: documentId, round, sha256 } = row;
      assertThat(sha256, 'file_missing');
      const { isIntact } = await fetchCheckedFile({ documentId, sha256 });
      assertThat(isIntact, 'file_changed');

      const target = { documentId, round, sha256, batchId };
      if (action === 'approve') return sendCall('act', { ...target, action });
      assertThat(secretKey, 'signature_required');
      return sendSignature(target, secretKey);
    },

    /** Releases the mail for the entries sent so far, as one message per reader. */
    finishBatch: () => sendCall('finishBatch', { batchId }),
  };
}
