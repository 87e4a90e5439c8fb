import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { callServer } from './callService';
import { useSessionStore } from '../stores/sessionStore';
import type { AppParts } from '../types/appParts';

/** Deletes the push token that this device registered, unless it is `token` of the user `userId`. */
async function deleteStalePushToken(userId: string | null, token: string | null): Promise<void> {
  const { pushToken } = useSessionStore.getState();
  if (!pushToken || (pushToken.userId === userId && pushToken.token === token)) return;
  await callServer('deletePushToken', pushToken);
  useSessionStore.setState({ pushToken: null });
}

/**
 * Tells the server which session holds this device's signing key and push token. It sends nothing
 * while the server is up to date. After a failure, the next call continues.
 */
export async function syncDeviceRegistration({
  device,
  pushGateway,
  crashReporter,
}: AppParts): Promise<void> {
  const { userId, signedInAt } = useSessionStore.getState();
  if (userId === null) return deleteStalePushToken(null, null);
  if (signedInAt === null) return;

  // Without a token, notifications still arrive in the app and by mail.
  const token = (await pushGateway?.register(userId).catch(crashReporter.reportError)) || null;
  await deleteStalePushToken(userId, token);
  const publicKey = await device.keyVault.getPublicKey(userId);

  const current = useSessionStore.getState();
  // The user may have signed out while the gateway was asking for permission.
  if (current.signedInAt !== signedInAt) return;
  const isTokenNew = token !== null && current.pushToken === null;
  if (current.registeredSignedInAt === signedInAt && !isTokenNew) return;

  // The token is recorded first, because the call can succeed and lose its reply.
  useSessionStore.setState({
    registeredSignedInAt: null,
    pushToken: token ? { userId, token } : null,
  });
  await callServer('registerDevice', {
    requestId: randomUUID(),
    publicKey,
    pushToken: token ? { token, platform: Platform.OS } : null,
  });
  useSessionStore.setState({ registeredSignedInAt: signedInAt });
}
