import { t } from 'i18next';

import { describeBrowser } from './describeBrowser';
import { decryptKey, encryptedKeySchema, encryptKey } from './keyEncryption';
import { SECRET_KEY_BYTES } from '../../../core/signing/ed25519';
import { DeviceError } from '../DeviceError';
import type { KeyVault } from '../keyVault';

export function getKeyItemName(userId: string): string {
  return `signingKey:${userId}`;
}

function readEncryptedKey(userId: string) {
  try {
    const item = localStorage.getItem(getKeyItemName(userId));
    return item === null ? null : encryptedKeySchema.parse(JSON.parse(item));
  } catch (cause) {
    throw new DeviceError('signing.errors.keyUnreadable', { cause });
  }
}

export const browserKeyVault: KeyVault = {
  protection: 'passphrase',

  getDeviceName: () => describeBrowser(navigator.userAgent) || t('signing.devices.browser'),

  async getPublicKey(userId) {
    return readEncryptedKey(userId)?.publicKey ?? null;
  },

  async unlockKey(userId, passphrase) {
    const encryptedKey = readEncryptedKey(userId);
    if (!encryptedKey) throw new DeviceError('signing.errors.keyUnreadable');
    return decryptKey(encryptedKey, passphrase);
  },

  async generateKey() {
    return crypto.getRandomValues(new Uint8Array(SECRET_KEY_BYTES));
  },

  async saveKey(userId, secretKey, passphrase) {
    const encryptedKey = await encryptKey(secretKey, passphrase);
    try {
      localStorage.setItem(getKeyItemName(userId), JSON.stringify(encryptedKey));
    } catch (cause) {
      throw new DeviceError('signing.errors.keyUnsaved', { cause });
    }
  },

  deleteKey: async (userId) => localStorage.removeItem(getKeyItemName(userId)),
};
