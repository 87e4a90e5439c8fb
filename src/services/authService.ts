import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { getBackend } from './backend';
import { createConnectionError } from './networkService';
import { unregisterPushToken } from './pushService';

export function subscribeToUserId(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getBackend().auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithToken(token: string): Promise<void> {
  await signInWithCustomToken(getBackend().auth, token).catch(
    (error: Error & { code?: string }) => {
      throw error.code === 'auth/network-request-failed' ? createConnectionError() : error;
    },
  );
}

/** `useSessionState` clears the caches when it sees that nobody is signed in. */
export async function signOutUser(): Promise<void> {
  await unregisterPushToken();
  await signOut(getBackend().auth);
}
