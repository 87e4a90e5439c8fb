import type { Bytes } from './fileAccess';

/** Holds one signing key per user. Expected failures are `DeviceError`s. */
export interface KeyVault {
  /** What releases the key. A `screenLock` vault ignores each `passphrase` parameter. */
  protection: 'screenLock' | 'passphrase';
  getDeviceName(): string;
  /** Needs no unlock. Resolves to null only if no key is stored; a read error rejects. */
  getPublicKey(userId: string): Promise<string | null>;
  /** Resolves to the secret key, or to null if the user cancels. */
  unlockKey(userId: string, passphrase: string): Promise<Bytes | null>;
  /** Resolves to a new secret key, or to null if the user cancels. The stored key is unaffected. */
  generateKey(): Promise<Bytes | null>;
  /** Replaces the stored key. */
  saveKey(userId: string, secretKey: Bytes, passphrase: string): Promise<void>;
  deleteKey(userId: string): Promise<void>;
}
