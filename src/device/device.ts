import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { View } from 'react-native';

import type { DateTimeFieldProps } from './dateTimeField';
import type { FileAccess } from './fileAccess';
import type { KeyVault } from './keyVault';
import type { PdfRenderer } from './pdfRenderer';
import type { ScanStorage } from './scanStorage';
import type { ScanTools } from './scanTools';
import type { ScreenLock } from './screenLock';

/** What differs between a phone and a browser. */
export interface Device {
  files: FileAccess;
  keyVault: KeyVault;
  pdfRenderer: PdfRenderer;
  scanTools: ScanTools;
  /** Absent in a browser, where a scan lasts as long as its screen. */
  scanStorage?: ScanStorage;
  /** Absent in a browser, which has no app lock. */
  screenLock?: ScreenLock;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** Focuses a dialog's `heading`. Back or Escape calls `onDismiss`, until the returned function is called. */
  captureFocus: (heading: View, onDismiss: () => void) => () => void;
  /**
   * On a phone, starts what lasts as long as the app's window, until the returned function is
   * called. Android can mount the app again, in a new activity of the same process.
   */
  attachToWindow?: () => () => void;
  /** In a browser, asks before a reload or the closing of the tab, until the returned function is called. */
  guardUnload?: () => () => void;
  /** In a browser, changes how the stack navigator hides a covered screen. */
  stackGroupProps?: {
    screenOptions: NativeStackNavigationOptions;
    screenLayout: (props: { children: ReactElement }) => ReactElement;
  };
}
