import { getRandomValues as getNodeRandomValues } from 'node:crypto';

import { jest } from '@jest/globals';
import { getRandomValues } from 'expo-crypto';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

/**
 * Makes the three mocked native modules act as a phone with an empty key store, a passcode and no
 * biometrics, whose owner confirms each prompt. Returns the store's items.
 */
export function simulateKeyStore(): Map<string, string> {
  const items = new Map<string, string>();
  jest.mocked(getItemAsync).mockImplementation(async (name) => items.get(name) ?? null);
  jest.mocked(setItemAsync).mockImplementation(async (name, value) => void items.set(name, value));
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  jest.mocked(getRandomValues).mockImplementation((array) => getNodeRandomValues(array));
  return items;
}
