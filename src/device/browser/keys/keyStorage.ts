import { type EncryptedKey, encryptedKeySchema } from './keyEncryption';
import { DeviceError } from '../../DeviceError';

export function getKeyItemName(userId: string): string {
  return `signingKey:${userId}`;
}

export async function readEncryptedKey(userId: string): Promise<EncryptedKey | null> {
  try {
    const item = localStorage.getItem(getKeyItemName(userId));
    return item === null ? null : encryptedKeySchema.parse(JSON.parse(item));
  } catch (cause) {
    throw new DeviceError('signing.errors.keyUnreadable', { cause });
  }
}

export function writeEncryptedKey(userId: string, encryptedKey: EncryptedKey): void {
  try {
    localStorage.setItem(getKeyItemName(userId), JSON.stringify(encryptedKey));
  } catch (cause) {
    throw new DeviceError('signing.errors.keyUnsaved', { cause });
  }
}
