import { useState } from 'react';

import type { CallOutput } from '../../../core/contracts';
import { MAX_EXPORT_BYTES } from '../../../core/schemas/exportedFile';
import type { LocalFile } from '../../device/fileAccess';
import { callServer } from '../../services/callService';
import { hashFileBytes } from '../../services/fileService';
import { detectFileType, type FileType } from '../../utils/detectFileType';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';
import { takeFirstFile, useIncomingFiles } from '../useIncomingFiles';

export interface HashedFile {
  name: string;
  byteCount: number;
  /** These two are null for a file that is larger than any original or export, and so is not read. */
  sha256: string | null;
  type: FileType | null;
}

/** `copies` needs no account. `documents` adds the files of the documents that the user may open. */
export type CheckScope = 'copies' | 'documents';

export interface FileCheckResult extends CallOutput<'checkFile'> {
  copy: CallOutput<'checkSignedCopy'>;
}

const NO_RESULT: FileCheckResult = { matches: [], hasMore: false, copy: { verdict: 'unknown' } };

async function hashLocalFile(file: LocalFile): Promise<HashedFile> {
  const { name, byteCount } = file;
  try {
    if (byteCount > MAX_EXPORT_BYTES) return { name, byteCount, sha256: null, type: null };
    const bytes = await file.readBytes();
    return { name, byteCount, sha256: await hashFileBytes(bytes), type: detectFileType(bytes) };
  } finally {
    file.release();
  }
}

async function lookUpHash(sha256: string | null, scope: CheckScope): Promise<FileCheckResult> {
  if (sha256 === null) return NO_RESULT;
  const own = scope === 'documents' ? await callServer('checkFile', { sha256 }) : NO_RESULT;
  const isOriginal = own.matches[0]?.fileKind === 'original';
  const copy = isOriginal ? NO_RESULT.copy : await callServer('checkSignedCopy', { sha256 });
  return { ...own, copy };
}

/** Hashes a picked or dropped file on this device, and looks the hash up. Retry repeats only the look-up. */
export function useFileCheck(scope: CheckScope) {
  const { files } = useDevice();
  const [file, setFile] = useState<HashedFile | null>(null);
  const [result, setResult] = useState<FileCheckResult | null>(null);

  const lookUp = useAction(({ sha256 }: HashedFile) => lookUpHash(sha256, scope), {
    onSuccess: (output) => setResult(output),
  });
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
