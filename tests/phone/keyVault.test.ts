import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { simulateKeyStore } from './support/keyStore';
import { derivePublicKey } from '../../core/signing/ed25519';
import { phoneKeyVault as vault } from '../../src/device/phone/keyVault';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'whenPasscodeSetThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('../../src/components/AppText', () => ({}));

const USER_ID = 'user-1';
const SECRET_KEY = new Uint8Array(32).fill(7);
const prompt = vault.createPrompt({ id: USER_ID, email: 'ada@example.com' });
let items: Map<string, string>;

async function saveKey(): Promise<void> {
  const save = await prompt.authorizeNewKey();
  await save(SECRET_KEY);
}

beforeEach(async () => {
  jest.resetAllMocks();
  items = simulateKeyStore();
  await saveKey();
  jest.mocked(authenticateAsync).mockClear();
});

describe('a stored key', () => {
  it('unlocks on a phone that has a passcode and no biometrics', async () => {
    expect(await prompt.unlockKey()).toEqual(SECRET_KEY);
    expect(authenticateAsync).toHaveBeenCalledWith(
      expect.not.objectContaining({ disableDeviceFallback: true }),
    );
  });

  it('is bound to this device and its passcode, not to biometrics', () => {
    expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
      keychainAccessible: 'whenPasscodeSetThisDeviceOnly',
    });
  });

  it('fits the name pattern and size limit of the secure store', () => {
    expect([...items]).toEqual([
      [expect.stringMatching(/^[\w.-]+$/), expect.stringMatching(/^.{1,2047}$/)],
    ]);
  });

  it('gives its public key without a prompt', async () => {
    expect(await vault.getPublicKey(USER_ID)).toBe(derivePublicKey(SECRET_KEY));
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  it('is not the key of another user of the phone', async () => {
    expect(await vault.getPublicKey('user-2')).toBeNull();
  });

  it('is reported as unreadable, not as absent, when the store throws', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));
    await expect(vault.getPublicKey(USER_ID)).rejects.toMatchObject({
      messageKey: 'signing.errors.keyUnreadable',
    });
  });
});

describe('a new key', () => {
  it('leaves the stored key in place until it is saved', async () => {
    await prompt.authorizeNewKey();
    expect(await prompt.unlockKey()).toEqual(SECRET_KEY);
  });

  it('reports a failed write', async () => {
    jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('Could not encrypt the value'));
    await expect(saveKey()).rejects.toMatchObject({
      messageKey: 'signing.errors.keyUnsaved',
    });
  });
});

describe.each([
  ['unlockKey', () => prompt.unlockKey()],
  ['authorizeNewKey', () => prompt.authorizeNewKey()],
])('%s', (_name, requestKey) => {
  it('asks for a screen lock on a phone that has none', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
    await expect(requestKey()).rejects.toMatchObject({
      messageKey: 'signing.errors.screenLockMissing',
    });
  });

  it.each(['user_cancel', 'system_cancel'] as const)('gives no key after %s', async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
    expect(await requestKey()).toBeNull();
  });

  it.each([
    { error: 'lockout', messageKey: 'signing.errors.lockedOut' },
    { error: 'authentication_failed', messageKey: 'signing.errors.ownerUnconfirmed' },
  ] as const)('rejects after $error', async ({ error, messageKey }) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
    await expect(requestKey()).rejects.toMatchObject({ messageKey });
  });
});
