import { modelName } from 'expo-device';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { t } from 'i18next';
import { z } from 'zod';

import { phoneScreenLock } from './screenLock';
import { publicKeySchema } from '../../../core/schemas/signature';
import { decodeBase64, derivePublicKey, encodeBase64 } from '../../../core/signing/ed25519';
import { AppText } from '../../components/AppText';
import { DeviceError } from '../DeviceError';
import type { Bytes } from '../fileAccess';
import type { KeyVault } from '../keyVault';

// `requireAuthentication` would exclude phones that have a passcode and no biometrics.
const STORE_OPTIONS = { keychainAccessible: WHEN_PASSCODE_SET_THIS_DEVICE_ONLY };

// Both keys are 32 bytes in base64. One item holds the pair, so a write cannot leave half of it.
const keyPairSchema = z.object({ publicKey: publicKeySchema, secretKey: publicKeySchema });

function getItemName(userId: string): string {
  return `signingKey.${userId}`;
}

async function readKeyPair(userId: string) {
  try {
    const item = await getItemAsync(getItemName(userId), STORE_OPTIONS);
    return item === null ? null : keyPairSchema.parse(JSON.parse(item));
  } catch (cause) {
    throw new DeviceError('signing.errors.keyUnreadable', { cause });
  }
}

/** Asks for biometrics or the passcode. Resolves to false if the prompt is cancelled. */
async function authenticateOwner(): Promise<boolean> {
  if (!(await phoneScreenLock.isConfigured()))
    throw new DeviceError('signing.errors.screenLockMissing');
  return phoneScreenLock.authenticateOwner(t('signing.key.prompt'));
}

async function unlockKey(userId: string): Promise<Bytes | null> {
  if (!(await authenticateOwner())) return null;
  const keyPair = await readKeyPair(userId);
  if (!keyPair) throw new DeviceError('signing.errors.keyUnreadable');
  return decodeBase64(keyPair.secretKey);
}

async function saveKey(userId: string, secretKey: Bytes): Promise<void> {
  const keyPair = { publicKey: derivePublicKey(secretKey), secretKey: encodeBase64(secretKey) };
  try {
    await setItemAsync(getItemName(userId), JSON.stringify(keyPair), STORE_OPTIONS);
  } catch (cause) {
    throw new DeviceError('signing.errors.keyUnsaved', { cause });
  }
}

export const phoneKeyVault: KeyVault = {
  getDeviceName: () => modelName || t('signing.devices.phone'),

  async getPublicKey(userId) {
    return (await readKeyPair(userId))?.publicKey ?? null;
  },

  createPrompt: (owner) => ({
    unlockKey: () => unlockKey(owner.id),

    async authorizeNewKey() {
      if (!(await authenticateOwner())) return null;
      return (secretKey) => saveKey(owner.id, secretKey);
    },

    renderContent: ({ isNewKey }) =>
      isNewKey && (
        <AppText variant="small" isSecondary>
          {t('signing.key.protection.screenLock')}
        </AppText>
      ),
  }),

  deleteKey: (userId) => deleteItemAsync(getItemName(userId), STORE_OPTIONS),
};
