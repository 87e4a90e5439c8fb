import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { describeBrowser } from './describeBrowser';
import { getKeyItemName, browserKeyVault as vault } from './keyVault';
import { encodeBase64 } from '../../../core/signing/ed25519';

const USER_ID = 'user-1';
const SECRET_KEY = new Uint8Array(32).fill(7);
const PASSPHRASE = 'зелёный чай';

describe('the browser key vault', () => {
  let items: Map<string, string>;

  beforeEach(async () => {
    items = new Map();
    vi.stubGlobal('localStorage', {
      getItem: (name: string) => items.get(name) ?? null,
      setItem: (name: string, value: string) => items.set(name, value),
    });
    await vault.saveKey(USER_ID, SECRET_KEY, PASSPHRASE);
  });
  afterEach(() => vi.unstubAllGlobals());

  it('unlocks with the passphrase, however its letters are composed', async () => {
    expect(await vault.unlockKey(USER_ID, PASSPHRASE.normalize('NFD'))).toEqual(SECRET_KEY);
  });

  it('refuses a wrong passphrase', async () => {
    await expect(vault.unlockKey(USER_ID, 'чёрный чай')).rejects.toMatchObject({
      messageKey: 'validation.passphraseWrong',
    });
  });

  it('does not store the secret key in plain text', () => {
    expect(items.get(getKeyItemName(USER_ID))).not.toContain(encodeBase64(SECRET_KEY));
  });

  it('keeps the keys of two users apart', async () => {
    expect(await vault.getPublicKey('user-2')).toBeNull();
  });

  it('reports a damaged record as unreadable, not as absent', async () => {
    items.set(getKeyItemName(USER_ID), '{"publicKey"');
    await expect(vault.getPublicKey(USER_ID)).rejects.toMatchObject({
      messageKey: 'signing.errors.keyUnreadable',
    });
  });
});

it.each([
  ['Edge, Windows', 'Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0'],
  ['Chrome, Android', 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36'],
  ['Safari, iOS', 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1'],
])('names the device "%s"', (expectedName, userAgent) => {
  expect(describeBrowser(userAgent)).toBe(expectedName);
});
