import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../../core/schemas/fields';
import { SIGN_IN } from '../../core/signIn';

/** What the app must know about its sign-in after a restart, without a request to the server. */
interface StoredSession {
  /** The user whom Auth last reported. */
  userId: string | null;
  /** The time of that user's latest sign-in, which identifies the session on the server. */
  signedInAt: number | null;
  /** The session for which the server has this device's key and push token. */
  registeredSignedInAt: number | null;
  /** Kept after a sign-out, until the server has deleted it. */
  pushToken: { userId: string; token: string } | null;
  /** The latest sign-in code that was mailed and has not been used. */
  codeRequest: { email: string; requestedAt: number } | null;
  /** A language that was chosen before sign-in, until it is stored in the profile. */
  unsavedLanguage: Language | null;
}

export const useSessionStore = create<StoredSession>()(
  persist(
    (): StoredSession => ({
      userId: null,
      signedInAt: null,
      registeredSignedInAt: null,
      pushToken: null,
      codeRequest: null,
      unsavedLanguage: null,
    }),
    {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // `useAppStartup` hydrates the store before the first screen.
      skipHydration: true,
    },
  ),
);

/** The address whose mailed code can still be entered. */
export function findCodeRecipient(): string | null {
  const { codeRequest } = useSessionStore.getState();
  const isUnexpired = codeRequest && Date.now() - codeRequest.requestedAt < SIGN_IN.codeLifetimeMs;
  return isUnexpired ? codeRequest.email : null;
}
