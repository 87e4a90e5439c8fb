import { t } from 'i18next';

import type { KeyVault } from '../keyVault';
import { createKeyPrompt } from './keys/createKeyPrompt';
import { describeBrowser } from './keys/describeBrowser';
import { getKeyItemName, readEncryptedKey } from './keys/keyStorage';

export const browserKeyVault: KeyVault = {
  getDeviceName: () => describeBrowser(navigator.userAgent) || t('signing.devices.browser'),
  getPublicKey: async (userId) => (await readEncryptedKey(userId))?.publicKey ?? null,
  createPrompt: createKeyPrompt,
  deleteKey: async (userId) => localStorage.removeItem(getKeyItemName(userId)),
};
