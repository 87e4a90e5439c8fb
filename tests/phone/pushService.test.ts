import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import { registerPushToken, unregisterPushToken } from '../../src/services/pushService';
import { deleteRecord, saveRecord } from '../../src/services/recordService';
import { useNetworkStore } from '../../src/stores/networkStore';

jest.mock('../../src/services/backend', () => ({
  getBackend: () => ({ auth: { currentUser: { uid: 'ada' } } }),
}));
jest.mock('../../src/services/recordService', () => ({
  saveRecord: jest.fn(),
  deleteRecord: jest.fn(),
}));

const gateway = { register: async () => 'vendor/token' };

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(saveRecord).mockReset();
  jest.mocked(deleteRecord).mockReset().mockResolvedValue();
  useNetworkStore.setState({ isOffline: false });
  await registerPushToken(gateway, 'ada');
});

afterEach(() => {
  jest.useRealTimers();
});

test("the token is stored with its platform, under an id that starts with its owner's", () => {
  expect(saveRecord).toHaveBeenCalledWith(
    expect.stringMatching(/^pushTokens\/ada_\w+$/),
    expect.objectContaining({ userId: 'ada', token: 'vendor/token', platform: Platform.OS }),
  );
});

test('sign-out deletes the stored token', async () => {
  await unregisterPushToken();

  expect(deleteRecord).toHaveBeenCalledWith(jest.mocked(saveRecord).mock.calls[0][0]);
});

test('sign-out waits for no write while offline', async () => {
  useNetworkStore.setState({ isOffline: true });

  await unregisterPushToken();

  expect(deleteRecord).not.toHaveBeenCalled();
});

test('sign-out continues when the delete is never answered', async () => {
  jest.mocked(deleteRecord).mockReturnValue(new Promise(() => undefined));

  const unregistration = unregisterPushToken();
  await jest.runAllTimersAsync();

  await expect(unregistration).resolves.toBeUndefined();
});
