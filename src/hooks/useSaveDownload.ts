import { useDevice } from './useAppParts';
import type { SavableFile, TransferOptions } from '../device/fileAccess';
import { downloadBytes, PDF_REPLY_TIMEOUT_MS } from '../services/transferService';

/** Returns the function that downloads a signed URL and offers the result to the user as a file. */
export function useSaveDownload(): (
  url: string,
  file: Omit<SavableFile, 'bytes'>,
  transfer: TransferOptions,
) => Promise<void> {
  const { files } = useDevice();
  return async (url, file, transfer) => {
    const bytes = await downloadBytes(url, { ...transfer, replyTimeoutMs: PDF_REPLY_TIMEOUT_MS });
    await files.saveFile({ ...file, bytes });
  };
}
