import type { ParseKeys } from 'i18next';

/** An expected failure of a device feature. The app shows the translation of `messageKey`. */
export class DeviceError extends Error {
  readonly messageKey: ParseKeys;

  constructor(messageKey: ParseKeys, options?: ErrorOptions) {
    super(`Device operation failed: ${messageKey}`, options);
    this.name = 'DeviceError';
    this.messageKey = messageKey;
  }
}
