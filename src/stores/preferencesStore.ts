import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LinkRecipient } from '../../core/links';
import type { Language } from '../../core/schemas/fields';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Preferences {
  theme: ThemePreference;
  /** Null follows the device's language. */
  language: Language | null;
  /** On a phone, asks for biometrics or the passcode before the app shows anything. */
  isAppLockEnabled: boolean;
  workspaceId: string | null;
  /** A document whose link was opened before sign-in was complete. */
  pendingDocumentId: string | null;
  /** Set if that link was mailed to a guest or an invited person. */
  linkRecipient: LinkRecipient | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: 'system',
      language: null,
      isAppLockEnabled: false,
      workspaceId: null,
      pendingDocumentId: null,
      linkRecipient: null,
    }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      // `useAppStartup` hydrates the store before the first screen.
      skipHydration: true,
    },
  ),
);

export function selectWorkspace(workspaceId: string | null): void {
  usePreferencesStore.setState({ workspaceId });
}

export function clearPendingDocument(): void {
  usePreferencesStore.setState({ pendingDocumentId: null, linkRecipient: null });
}
