// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { clearInitialURL } from 'expo-linking';

import type { Device } from '../device';
import { hideContentInAppSwitcher } from './appSwitcher';
import { captureFocus } from './captureFocus';
import { DateTimeField } from './DateTimeField';
import { phoneFileAccess } from './fileAccess';
import { receiveIncomingFiles } from './incomingFiles';
import { phoneKeyVault } from './keyVault';
import { syncNativeTheme } from './nativeTheme';
import { phonePdfRenderer } from './pdfRenderer';
import { deleteUnusedPhotos, phoneScanStorage } from './scanStorage';
import { phoneScanTools } from './scanTools';
import { phoneScreenLock } from './screenLock';
import { deleteTemporaryFiles } from './temporaryFiles';

export { authPersistence } from './authPersistence';

export function createDevice(): Device {
  deleteTemporaryFiles();
  deleteUnusedPhotos();
  syncNativeTheme();
  return {
    files: phoneFileAccess,
    keyVault: phoneKeyVault,
    pdfRenderer: phonePdfRenderer,
    scanTools: phoneScanTools,
    scanStorage: phoneScanStorage,
    screenLock: phoneScreenLock,
    DateTimeField,
    captureFocus,
    attachToWindow() {
      void hideContentInAppSwitcher();
      const stopReceivingFiles = receiveIncomingFiles();
      return () => {
        stopReceivingFiles();
        // `getLinkingURL` would otherwise give this window's last link to the next Android activity.
        clearInitialURL();
      };
    },
  };
}
