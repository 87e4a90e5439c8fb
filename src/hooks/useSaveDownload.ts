import { useDevice } from './useAppParts';
import type { SavableFile } from '../device/fileAccess';
import { downloadBytes } from '../services/fileService';

/** Returns the function that downloads a signed URL and offers the result to the user as a file. */
export function useSaveDownload(): (
  url: string,
  file: Omit<SavableFile, 'bytes'>,
) => Promise<void> {
  const { files } = useDevice();
  return async (url, file) => files.saveFile({ ...file, bytes: await downloadBytes(url) });
}
