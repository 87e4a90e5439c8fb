import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import { t } from 'i18next';

import { DeviceError } from '../DeviceError';
import type { ScreenLock } from '../screenLock';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export const phoneScreenLock: ScreenLock = {
  // `isEnrolledAsync` reports biometrics only; the level also counts a passcode.
  isConfigured: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticateOwner(promptMessage) {
    const result = await authenticateAsync({ promptMessage, cancelLabel: t('common.cancel') });
    if (result.success) return true;
    if (CANCELLATION_ERRORS.includes(result.error)) return false;
    throw new DeviceError(
      result.error === 'lockout' ? 'signing.errors.lockedOut' : 'signing.errors.ownerUnconfirmed',
    );
  },
};
