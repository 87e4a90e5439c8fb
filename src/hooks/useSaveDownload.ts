import { useDevice } from './useAppParts';
import type { SavableFile, TransferOptions } from '../device/fileAccess';
import { downloadBytes, PDF_REPLY_TIMEOUT_MS } from '../services/transferService';

/** Returns the function that downloads a signed URL and passes the result to `files.saveFile`. */
export function useSaveDownload(): (
  url: string,
  file: Omit<SavableFile, 'bytes'>,
  transfer: TransferOptions,
) => Promise<boolean> {
  const { files } = useDevice();
  return async (url, file, transfer) => {
    const bytes = await downloadBytes(url, { ...transfer, replyTimeoutMs: PDF_REPLY_TIMEOUT_MS });
    return files.saveFile({ ...file, bytes });
  };
}
