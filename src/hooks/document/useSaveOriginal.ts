import { assertThat } from '../../../core/errors';
import { toSafeFileName } from '../../../core/fileNames';
import type { CheckedFile } from '../../services/fileService';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';
import { useErrorToast } from '../useErrorMessage';
import { useIdempotentCaller } from '../useIdempotentCaller';

/** Hands the checked bytes to the user, but only after the download is in the audit log. */
export function useSaveOriginal(documentId: string) {
  const { files } = useDevice();
  const sendCall = useIdempotentCaller();

  async function saveOriginal({ file, fileName }: { file: CheckedFile; fileName: string }) {
    assertThat(file.isIntact, 'file_changed');
    await sendCall('logDownload', { documentId });
    const extension = /\.(pdf)$/i.exec(fileName)?.[1] ?? 'pdf';
    await files.saveFile({
      name: toSafeFileName(fileName, extension),
      mimeType: 'application/pdf',
      bytes: file.bytes,
    });
  }

  return useAction(saveOriginal, { onError: useErrorToast() });
}
