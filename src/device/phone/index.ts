// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { Device } from '../device';
import { captureFocus } from './captureFocus';
import { DateTimeField } from './DateTimeField';
import { deleteTemporaryFiles, phoneFileAccess } from './fileAccess';
import { phoneKeyVault } from './keyVault';
import { syncNativeTheme } from './nativeTheme';
import { phonePdfRenderer } from './pdfRenderer';
import { phoneScanTools } from './scanTools';

export { authPersistence } from './authPersistence';

export function createDevice(): Device {
  deleteTemporaryFiles();
  syncNativeTheme();
  return {
    files: phoneFileAccess,
    keyVault: phoneKeyVault,
    pdfRenderer: phonePdfRenderer,
    scanTools: phoneScanTools,
    DateTimeField,
    captureFocus,
  };
}
