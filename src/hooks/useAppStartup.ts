import Ionicons from '@expo/vector-icons/Ionicons';
import { onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { applyLanguage } from '../locales/i18n';
import { resetLaunchUrl } from '../navigation/linking';
import { subscribeToNetwork } from '../services/networkService';
import { useIsOffline } from '../stores/networkStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';

/** Starts what every screen relies on. Returns true once the stored preferences and session are loaded. */
export function useAppStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  const isOffline = useIsOffline();

  useFonts(Ionicons.font);
  useEffect(() => resetLaunchUrl(), []);
  useEffect(() => subscribeToNetwork(), []);
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => {
    void Promise.all([
      usePreferencesStore.persist.rehydrate(),
      useSessionStore.persist.rehydrate(),
    ]).then(() => {
      applyLanguage(usePreferencesStore.getState().language);
      setIsReady(true);
    });
    return usePreferencesStore.subscribe(({ language }, previous) => {
      if (language !== previous.language) applyLanguage(language);
    });
  }, []);

  return isReady;
}
