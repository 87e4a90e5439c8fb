import { useEffect, useState } from 'react';

import { AppError } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { LocalFile } from '../../device/fileAccess';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';

/** The PDF that a form will upload. A file over the size limit is refused as soon as it is picked. */
export function useFileSelection(onSelected?: (file: LocalFile) => void) {
  const { files } = useDevice();
  const [file, setFile] = useState<LocalFile | null>(null);
  useEffect(() => () => file?.release(), [file]);

  async function selectFile(droppedFile: LocalFile | undefined): Promise<void> {
    const candidate = droppedFile ?? (await files.pickPdf());
    if (!candidate) return;
    if (candidate.byteCount > LIMITS.fileBytes) {
      candidate.release();
      throw new AppError('file_too_large');
    }
    setFile(candidate);
    onSelected?.(candidate);
  }

  const { run, error } = useAction(selectFile, { needsConnection: false });
  return {
    file,
    error,
    pickFile: () => run(undefined),
    acceptDroppedFile: run,
    removeFile: () => setFile(null),
  };
}
