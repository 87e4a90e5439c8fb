import Constants from 'expo-constants';
import { z } from 'zod';

const releaseSettingsSchema = z.object({
  projectId: z.string().min(1),
  apiKey: z.string().min(1),
  functionsUrl: z.url({ protocol: /^https$/ }),
  appUrl: z.url({ protocol: /^https$/ }),
  bugsnagApiKey: z.string().min(1),
});

/** The settings that the app config took from the environment at build time. */
export function readReleaseSettings() {
  return releaseSettingsSchema.parse(Constants.expoConfig?.extra);
}
