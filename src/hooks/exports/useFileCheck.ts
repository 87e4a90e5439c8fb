import { useState } from 'react';

import type { CallOutput } from '../../../core/contracts';
import { MAX_EXPORT_BYTES } from '../../../core/schemas/exportedFile';
import type { LocalFile } from '../../device/fileAccess';
import { callServer } from '../../services/callService';
import { hashFileBytes } from '../../services/fileService';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';
import { takeFirstFile, useIncomingFiles } from '../useIncomingFiles';

export interface HashedFile {
  name: string;
  byteCount: number;
  /** Null for a file that is larger than any original or export, and so is not read. */
  sha256: string | null;
}

export type FileCheckResult = CallOutput<'checkFile'>;

async function hashLocalFile(file: LocalFile): Promise<HashedFile> {
  const { name, byteCount } = file;
  try {
    const sha256 =
      byteCount > MAX_EXPORT_BYTES ? null : await hashFileBytes(await file.readBytes());
    return { name, byteCount, sha256 };
  } finally {
    file.release();
  }
}

async function lookUpFile({ sha256 }: HashedFile): Promise<FileCheckResult> {
  return sha256 === null ? { matches: [], hasMore: false } : callServer('checkFile', { sha256 });
}

/** Hashes a picked or dropped file on this device, and looks the hash up. Retry repeats only the look-up. */
export function useFileCheck() {
  const { files } = useDevice();
  const [file, setFile] = useState<HashedFile | null>(null);
  const [result, setResult] = useState<FileCheckResult | null>(null);

  const lookUp = useAction(lookUpFile, { onSuccess: (output) => setResult(output) });
  const selection = useAction(async (droppedFile: LocalFile | null) => {
    const localFile = droppedFile ?? (await files.pickPdfs({ isMultiple: false }))[0];
    if (!localFile) return;
    const hashedFile = await hashLocalFile(localFile);
    setFile(hashedFile);
    setResult(null);
    lookUp.run(hashedFile);
  });

  useIncomingFiles((incomingFiles) => {
    const incomingFile = takeFirstFile(incomingFiles);
    // The result of the running look-up would otherwise appear under the new file.
    if (lookUp.isBusy) incomingFile.release();
    else selection.run(incomingFile);
  });

  return { file, result, selection, lookUp, pickFile: () => selection.run(null) };
}
