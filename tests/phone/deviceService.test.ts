import { beforeEach, expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';

import { AppError } from '../../core/errors';
import { callServer } from '../../src/services/callService';
import { syncDeviceRegistration } from '../../src/services/deviceService';
import { useSessionStore } from '../../src/stores/sessionStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'request' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../../src/services/callService', () => ({ callServer: jest.fn() }));

const parts = {
  device: { keyVault: { getPublicKey: async (userId: string) => `key of ${userId}` } },
  pushGateway: { register: jest.fn<() => Promise<string>>() },
  crashReporter: { reportError: jest.fn() },
};

function syncSession(userId: string | null, signedInAt: number | null): Promise<void> {
  useSessionStore.setState({ userId, signedInAt });
  return syncDeviceRegistration(parts);
}

function listCallNames(): string[] {
  return jest.mocked(callServer).mock.calls.map(([name]) => name);
}

beforeEach(async () => {
  jest.resetAllMocks();
  parts.pushGateway.register.mockResolvedValue('token');
  useSessionStore.setState(useSessionStore.getInitialState());
  await syncSession('ada', 1000);
  jest.mocked(callServer).mockClear();
});

it('sends nothing at a further launch of the same session', async () => {
  await syncSession('ada', 1000);
  expect(callServer).not.toHaveBeenCalled();
});

it('registers the key and the push token at each new sign-in', async () => {
  await syncSession('ada', 2000);
  expect(callServer).toHaveBeenCalledWith('registerDevice', {
    requestId: 'request',
    publicKey: 'key of ada',
    pushToken: { token: 'token', platform: Platform.OS },
  });
});

it('deletes the push token after a sign-out', async () => {
  await syncSession(null, null);
  expect(callServer).toHaveBeenCalledWith('deletePushToken', { userId: 'ada', token: 'token' });
});

it("deletes the token of an offline sign-out before it registers the next user's", async () => {
  jest.mocked(callServer).mockRejectedValueOnce(new AppError('connection_needed'));
  await expect(syncSession(null, null)).rejects.toThrow();
  await syncSession('ben', 2000);
  expect(listCallNames()).toEqual(['deletePushToken', 'deletePushToken', 'registerDevice']);
});

it('replaces a token that the gateway has changed', async () => {
  parts.pushGateway.register.mockResolvedValue('new token');
  await syncSession('ada', 1000);
  expect(listCallNames()).toEqual(['deletePushToken', 'registerDevice']);
});

it('registers the key although the push gateway fails', async () => {
  parts.pushGateway.register.mockRejectedValue(new Error('Permission denied'));
  await syncSession('ada', 2000);
  expect(callServer).toHaveBeenLastCalledWith(
    'registerDevice',
    expect.objectContaining({ publicKey: 'key of ada', pushToken: null }),
  );
});
