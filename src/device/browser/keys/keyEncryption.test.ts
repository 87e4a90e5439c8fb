import { createCipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  decryptKey,
  encodePassphrase,
  encryptedKeySchema,
  encryptWithPasskey,
  encryptWithPassphrase,
} from './keyEncryption';
import { derivePublicKey, encodeBase64 } from '../../../../core/signing/ed25519';

const SECRET_KEY = new Uint8Array(32).fill(7);
const PASSPHRASE = 'зелёный чай';

describe('a key under a passphrase', async () => {
  const encryptedKey = await encryptWithPassphrase(SECRET_KEY, PASSPHRASE);

  it('decrypts however the letters of the passphrase are composed', async () => {
    const keyMaterial = encodePassphrase(PASSPHRASE.normalize('NFD'));
    expect(await decryptKey(encryptedKey, keyMaterial)).toEqual(SECRET_KEY);
  });

  it('does not decrypt with another passphrase', async () => {
    expect(await decryptKey(encryptedKey, encodePassphrase('чёрный чай'))).toBeNull();
  });

  it('is not stored in plain text', () => {
    expect(JSON.stringify(encryptedKey)).not.toContain(encodeBase64(SECRET_KEY));
  });

  it('decrypts from the format of version 1.0.0', async () => {
    const [salt, iv] = [randomBytes(16), randomBytes(12)];
    const encryptionKey = pbkdf2Sync(PASSPHRASE, salt, 1000, 32, 'sha256');
    const cipher = createCipheriv('aes-256-gcm', encryptionKey, iv);
    const parts = [cipher.update(SECRET_KEY), cipher.final(), cipher.getAuthTag()];
    const storedKey = encryptedKeySchema.parse({
      publicKey: derivePublicKey(SECRET_KEY),
      iterationCount: 1000,
      salt: salt.toString('base64'),
      iv: iv.toString('base64'),
      ciphertext: Buffer.concat(parts).toString('base64'),
    });
    expect(await decryptKey(storedKey, encodePassphrase(PASSPHRASE))).toEqual(SECRET_KEY);
  });
});

describe('a key under a passkey', async () => {
  const prfOutput = new Uint8Array(32).fill(1);
  const encryptedKey = await encryptWithPasskey(SECRET_KEY, { credentialId: 'AAAA', prfOutput });

  it('decrypts with the PRF output', async () => {
    expect(await decryptKey(encryptedKey, prfOutput)).toEqual(SECRET_KEY);
  });

  it('does not decrypt with the output of another passkey', async () => {
    expect(await decryptKey(encryptedKey, new Uint8Array(32).fill(2))).toBeNull();
  });

  it('is stored without the PRF output', () => {
    expect(Object.keys(encryptedKey).sort()).toEqual([
      'ciphertext',
      'credentialId',
      'iv',
      'publicKey',
      'salt',
    ]);
  });
});
