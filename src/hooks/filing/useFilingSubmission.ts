import { useRef } from 'react';

import { receiptUploadReplySchema } from '../../../core/contracts/filings';
import { isTransientError } from '../../../core/errors';
import type { FilingDetails, FilingOutcome } from '../../../core/schemas/filing';
import type { LocalFile, TransferOptions } from '../../device/fileAccess';
import { uploadFile } from '../../services/transferService';
import { useFileSelection } from '../compose/useFileSelection';
import { useAction } from '../useAction';
import { useIdempotentCaller } from '../useIdempotentCaller';

export type FilingSubmission = ReturnType<typeof useFilingSubmission>;

/** Holds the picked receipt, uploads it, and then records the entry that references it. */
export function useFilingSubmission(documentId: string, onRecorded: () => void) {
  const sendCall = useIdempotentCaller();
  const action = useAction(recordEntry, { onSuccess: onRecorded });
  const receipt = useFileSelection({ onChange: action.reset });
  // A retry after a lost reply must repeat the same input, so it reuses the finished upload.
  const uploadRef = useRef<{ file: LocalFile; receiptId: string }>(null);

  async function uploadReceipt(file: LocalFile, transfer: TransferOptions): Promise<string> {
    if (uploadRef.current?.file === file) return uploadRef.current.receiptId;
    transfer.onProgress(0);
    const { url } = await sendCall('getReceiptUploadUrl', { documentId, fileName: file.name });
    const { receiptId } = receiptUploadReplySchema.parse(await uploadFile(url, file, transfer));
    uploadRef.current = { file, receiptId };
    return receiptId;
  }

  async function recordEntry(
    entry: FilingDetails | (FilingOutcome & { isCorrection: boolean }),
    transfer: TransferOptions,
  ): Promise<void> {
    const [file] = receipt.files;
    const target = {
      documentId,
      receiptId: file && (await uploadReceipt(file, transfer)),
    };
    try {
      if ('outcome' in entry) await sendCall('recordFilingOutcome', { ...target, ...entry });
      else await sendCall('recordFiling', { ...target, ...entry });
    } catch (error) {
      // After a refusal the stored receipt may have been deleted, so the next attempt uploads again.
      if (!isTransientError(error)) uploadRef.current = null;
      throw error;
    }
  }

  return { ...action, receipt };
}
