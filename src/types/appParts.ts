import type { ComponentType } from 'react';

import type { PushGateway } from '../../core/pushGateway';
import type { Device } from '../device/device';

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that an entry point hands to the app. */
export interface AppParts {
  device: Device;
  crashReporter: CrashReporter;
  pushGateway?: Pick<PushGateway, 'register' | 'onReceive'>;
  /** Rendered above every screen. */
  Overlay?: ComponentType;
}
