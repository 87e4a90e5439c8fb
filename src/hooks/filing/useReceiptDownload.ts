import { toSafeFileName } from '../../../core/fileNames';
import { callServer } from '../../services/callService';
import { type Action, useAction } from '../useAction';
import { useErrorToast } from '../useErrorMessage';
import { useSaveDownload } from '../useSaveDownload';

export function useReceiptDownload(filingId: string, fileName: string): Action {
  const saveDownload = useSaveDownload();

  async function saveReceipt(): Promise<void> {
    const { url } = await callServer('getReceiptUrl', { filingId });
    await saveDownload(url, { name: toSafeFileName(fileName, 'pdf'), mimeType: 'application/pdf' });
  }

  return useAction(saveReceipt, { onError: useErrorToast() });
}
