import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { getBackend } from './backend';
import { deleteRecord, saveRecord } from './recordService';
import { SECOND_MS } from '../../core/durations';
import { hashText } from '../../core/hashing';
import type { PushGateway } from '../../core/pushGateway';
import { useNetworkStore } from '../stores/networkStore';

const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

let registeredPath: string | undefined;

export async function registerPushToken(
  gateway: Pick<PushGateway, 'register'>,
  userId: string,
): Promise<void> {
  const token = await gateway.register(userId);
  // The user may have signed out while the gateway was asking for permission.
  if (getBackend().auth.currentUser?.uid !== userId) return;

  const id = `${userId}_${hashText(token)}`;
  registeredPath = `pushTokens/${id}`;
  await saveRecord(registeredPath, { id, userId, token, platform: Platform.OS });
}

/** Never fails or hangs, because sign-out must also work offline and after the session was revoked. */
export async function unregisterPushToken(): Promise<void> {
  const path = registeredPath;
  registeredPath = undefined;
  if (!path || useNetworkStore.getState().isOffline) return;
  await Promise.allSettled([pTimeout(deleteRecord(path), { milliseconds: UNREGISTER_TIMEOUT_MS })]);
}
