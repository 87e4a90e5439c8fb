import Constants from 'expo-constants';

const SETTING_NAMES = [
  'projectId',
  'databaseId',
  'apiKey',
  'functionsUrl',
  'appUrl',
  'bugsnagApiKey',
] as const;
type ReleaseSettings = Record<(typeof SETTING_NAMES)[number], string>;

/** The settings that the app config took from the environment, and validated, at build time. */
export function readReleaseSettings(): ReleaseSettings {
  const settings = Constants.expoConfig?.extra ?? {};
  const missingNames = SETTING_NAMES.filter((name) => !settings[name]);
  if (missingNames.length > 0)
    throw new Error(`The app was built without these settings: ${missingNames.join(', ')}`);
  return settings as ReleaseSettings;
}
