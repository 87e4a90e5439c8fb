import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { View } from 'react-native';

import type { DateTimeFieldProps } from './dateTimeField';
import type { FileAccess } from './fileAccess';
import type { KeyVault } from './keyVault';
import type { PdfRenderer } from './pdfRenderer';
import type { ScanTools } from './scanTools';

/** What differs between a phone and a browser. */
export interface Device {
  files: FileAccess;
  keyVault: KeyVault;
  pdfRenderer: PdfRenderer;
  scanTools: ScanTools;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** Focuses a dialog's `heading`. Back or Escape calls `onDismiss`, until the returned function is called. */
  captureFocus: (heading: View, onDismiss: () => void) => () => void;
  /** In a browser, asks before a reload or the closing of the tab, until the returned function is called. */
  guardUnload?: () => () => void;
  /** In a browser, changes how the stack navigator hides a covered screen. */
  stackGroupProps?: {
 screenOptions: NativeStackNavigationOptions; screenLayout: (props: { children: ReactElement }) => ReactElement };
}
