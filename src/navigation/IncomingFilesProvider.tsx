import { StackActions } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncomingFiles } from '../device/fileAccess';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDevice } from '../hooks/useAppParts';
import {
  type FileHandover,
  FileHandoverContext,
  type FileReceiver,
} from '../hooks/useIncomingFiles';
import { SessionContext } from '../hooks/useSession';
import { showToast } from '../stores/toastStore';

function createFileHandover(navigation: ReturnType<typeof useAppNavigation>) {
  let receiver: FileReceiver | undefined;
  // Route params must be serializable, so the files wait here while New document mounts.
  let pendingFiles: IncomingFiles | undefined;

  const handover: FileHandover = {
    registerReceiver(nextReceiver) {
      receiver = nextReceiver;
      const files = pendingFiles;
      pendingFiles = undefined;
      if (files) nextReceiver(files);
      return () => {
        if (receiver === nextReceiver) receiver = undefined;
      };
    },
    openNewDocument(files, folderId) {
      pendingFiles = files;
      // A push removes no screen, so no leave guard can refuse it and strand the files.
      navigation.dispatch(StackActions.push('NewDocument', folderId ? { folderId } : undefined));
    },
  };

  function deliverFiles(files: IncomingFiles): void {
    if (receiver) receiver(files);
    else handover.openNewDocument(files, null);
  }
  return { handover, deliverFiles };
}

interface IncomingFilesProviderProps {
  canCreateDocuments: boolean;
  focusedScreen: string | undefined;
  children: ReactNode;
}

/** Hands the device's incoming files to the focused screen if it takes them, and otherwise to New document. */
export function IncomingFilesProvider({
  canCreateDocuments,
  focusedScreen,
  children,
}: IncomingFilesProviderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { subscribeToIncomingFiles, subscribeToQueuedFiles, DropOverlay } = useDevice().files;
  const isSignedIn = use(SessionContext) !== null;
  const [{ handover, deliverFiles }] = useState(() => createFileHandover(navigation));
  const isCheckScreen = focusedScreen === 'CheckFile' || focusedScreen === 'CheckCopy';
  const isEnabled = canCreateDocuments || isCheckScreen;

  useEffect(() => {
    if (isEnabled) return subscribeToIncomingFiles?.(deliverFiles);
  }, [isEnabled, subscribeToIncomingFiles, deliverFiles]);

  const waitingMessage = t(
    isSignedIn ? 'phone.incoming.awaitsWorkspace' : 'phone.incoming.awaitsSignIn',
  );
  useEffect(() => {
    if (!isEnabled) return subscribeToQueuedFiles?.(() => showToast(waitingMessage));
  }, [isEnabled, subscribeToQueuedFiles, waitingMessage]);

  const dropText = isCheckScreen
    ? { title: t('exporting.check.title'), message: t('exporting.check.drop') }
    : { title: t('compose.drop.title'), message: t('compose.drop.message') };
  return (
    <FileHandoverContext value={handover}>
      {children}
      {isEnabled && DropOverlay && <DropOverlay {...dropText} />}
    </FileHandoverContext>
  );
}
