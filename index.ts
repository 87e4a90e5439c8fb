import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { authPersistence, createDevice } from './src/device/phone';
import { startCrashReporter } from './src/device/phone/crashReporter';
import { initializeBackend } from './src/services/backend';
import { readReleaseSettings } from './src/services/releaseSettings';

const settings = readReleaseSettings();
// This comes first: Bugsnag starts NetInfo, which polls a Google host until it is configured.
initializeBackend(settings, authPersistence);
const parts = {
  crashReporter: startCrashReporter({ apiKey: settings.bugsnagApiKey }),
  device: createDevice(),
};
registerRootComponent(() => createElement(App, { parts }));
