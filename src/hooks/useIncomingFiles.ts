import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { IncomingFiles, LocalFile } from '../device/fileAccess';

export type FileReceiver = (files: IncomingFiles) => void;

export interface FileHandover {
  /** Also passes on the files that await New document. Returns the function that unregisters. */
  registerReceiver(receiver: FileReceiver): () => void;
  openNewDocument(files: IncomingFiles, folderId: string | null): void;
}

export const FileHandoverContext = createContext<FileHandover | null>(null);

/** While its screen has the focus, incoming files go to `onFiles`, and start no new document. */
export function useIncomingFiles(onFiles: FileReceiver, isEnabled = true): void {
  const handover = use(FileHandoverContext);
  const isReceiving = useIsFocused() && isEnabled;
  const receiveFiles = useEffectEvent(onFiles);
  useEffect(() => {
    if (isReceiving) return handover?.registerReceiver((files) => receiveFiles(files));
  }, [handover, isReceiving]);
}

/** While its screen has the focus, incoming files start a document in `folderId`. */
export function useIncomingFilesFolder(folderId: string | null): void {
  const handover = use(FileHandoverContext);
  useIncomingFiles((files) => handover?.openNewDocument(files, folderId));
}

/** For a receiver of one file. Releases the others. */
export function takeFirstFile([firstFile, ...otherFiles]: IncomingFiles): LocalFile {
  for (const file of otherFiles) file.release();
  return firstFile;
}
