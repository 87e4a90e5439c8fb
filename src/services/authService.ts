import {
  onAuthStateChanged,
  onIdTokenChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import { getBackend } from './backend';
import { createConnectionError } from './networkService';

/** The first call comes only after Auth has checked a restored session with its server, or timed out. */
export function subscribeToUserId(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getBackend().auth, (user) => onChange(user?.uid ?? null));
}

/** Also reports a further sign-in of the same user, in this tab of a browser or in another. */
export function subscribeToSignInTime(onChange: (signedInAt: number) => void): () => void {
  const { auth } = getBackend();
  return onIdTokenChanged(auth, async (user) => {
    // Offline, an expired token cannot be refreshed. The next refresh calls this listener again.
    const token = await user?.getIdTokenResult().catch(() => null);
    if (token && user === auth.currentUser) onChange(Number(token.claims.signedInAt));
  });
}

export async function signInWithToken(token: string): Promise<void> {
  await signInWithCustomToken(getBackend().auth, token).catch(
    (error: Error & { code?: string }) => {
      throw error.code === 'auth/network-request-failed' ? createConnectionError() : error;
    },
  );
}

/** Needs no connection. `useSignedInUserId` then clears the caches, and `useDeviceRegistration` the push token. */
export function signOutUser(): Promise<void> {
  return signOut(getBackend().auth);
}
