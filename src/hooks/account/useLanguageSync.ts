import { useEffect, useEffectEvent } from 'react';

import { useUserSettingsUpdate } from './useUserSettingsUpdate';
import type { Language } from '../../../core/schemas/fields';
import { useIsOffline } from '../../stores/networkStore';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSession } from '../useSession';

/** The app follows the profile's language. A language that was chosen before sign-in replaces it. */
export function useLanguageSync(): void {
  const { language } = useSession().user;
  const isOffline = useIsOffline();
  const unsavedLanguage = useSessionStore((store) => store.unsavedLanguage);
  const settingsUpdate = useUserSettingsUpdate();
  const saveLanguage = useEffectEvent((chosen: Language) =>
    settingsUpdate.run({ language: chosen }),
  );

  useEffect(() => {
    if (unsavedLanguage === null) usePreferencesStore.setState({ language });
    else if (unsavedLanguage === language) useSessionStore.setState({ unsavedLanguage: null });
    else if (!isOffline) saveLanguage(unsavedLanguage);
  }, [language, unsavedLanguage, isOffline]);
}
