import { useEffect, useEffectEvent, useState } from 'react';

import { DeviceError } from '../../device/DeviceError';
import type { LocalFile } from '../../device/fileAccess';
import { assertFileSize } from '../../services/draftService';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';

interface FileSelectionOptions {
  maxCount?: number;
  onChange?: (files: LocalFile[]) => void;
}

export type FileSelection = ReturnType<typeof useFileSelection>;

function releaseFiles(files: LocalFile[]): void {
  for (const file of files) file.release();
}

/** The PDFs that a form will upload. It releases each one that is replaced, removed or left at unmount. */
export function useFileSelection({ maxCount = 1, onChange }: FileSelectionOptions = {}) {
  const { pickPdfs } = useDevice().files;
  const [files, setFiles] = useState<LocalFile[]>([]);
  const releaseSelection = useEffectEvent(() => releaseFiles(files));
  useEffect(() => () => releaseSelection(), []);

  function replaceFiles(nextFiles: LocalFile[]): void {
    releaseFiles(files.filter((file) => !nextFiles.includes(file)));
    setFiles(nextFiles);
    onChange?.(nextFiles);
  }

  function assertAcceptable([firstFile, ...otherFiles]: LocalFile[]): void {
    if (otherFiles.length >= maxCount)
      throw new DeviceError(maxCount === 1 ? 'compose.file.onlyOne' : 'compose.file.tooMany');
    // In a stack, a file that is too large fails alone, at its upload.
    if (firstFile && otherFiles.length === 0) assertFileSize(firstFile);
  }

  async function selectFiles(incomingFiles: LocalFile[] | undefined): Promise<void> {
    const candidates = incomingFiles ?? (await pickPdfs({ isMultiple: maxCount > 1 }));
    try {
      assertAcceptable(candidates);
    } catch (error) {
      releaseFiles(candidates);
      throw error;
    }
    if (candidates.length > 0) replaceFiles(candidates);
  }

  const { run, error, reset } = useAction(selectFiles, { needsConnection: false });
  return {
    files,
    error,
    pickFiles: () => run(undefined),
    acceptFiles: run,
    removeFile(removedFile: LocalFile): void {
      reset();
      replaceFiles(files.filter((file) => file !== removedFile));
    },
  };
}
