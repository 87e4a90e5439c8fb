import { Appearance } from 'react-native';

import { usePreferencesStore } from '../../stores/preferencesStore';

/** Applies the theme preference to what the system draws: date dialogs, share sheets, the navigation bar. */
export function syncNativeTheme(): void {
  usePreferencesStore.subscribe(({ theme }, previous) => {
    if (theme !== previous.theme)
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  });
}
