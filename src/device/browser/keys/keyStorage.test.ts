import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { getKeyItemName, readEncryptedKey } from './keyStorage';

beforeEach(() => {
  const items = new Map([[getKeyItemName('user-1'), '{"publicKey"']]);
  vi.stubGlobal('localStorage', { getItem: (name: string) => items.get(name) ?? null });
});
afterEach(() => vi.unstubAllGlobals());

it('reports a damaged record as unreadable, not as absent', async () => {
  await expect(readEncryptedKey('user-1')).rejects.toMatchObject({
    messageKey: 'signing.errors.keyUnreadable',
  });
});

it("does not read another user's record", async () => {
  expect(await readEncryptedKey('user-2')).toBeNull();
});
