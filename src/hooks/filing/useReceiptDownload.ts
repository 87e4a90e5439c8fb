import { toSafeFileName } from '../../../core/fileNames';
import type { TransferOptions } from '../../device/fileAccess';
import { callServer } from '../../services/callService';
import { type Action, useAction } from '../useAction';
import { useErrorToast } from '../useErrorMessage';
import { useSaveDownload } from '../useSaveDownload';

export function useReceiptDownload(filingId: string, fileName: string): Action {
  const saveDownload = useSaveDownload();

  async function saveReceipt(_input: void, transfer: TransferOptions): Promise<void> {
    const { url } = await callServer('getReceiptUrl', { filingId });
    await saveDownload(
      url,
      { name: toSafeFileName(fileName, 'pdf'), mimeType: 'application/pdf' },
      transfer,
    );
  }

  return useAction(saveReceipt, { onError: useErrorToast() });
}
