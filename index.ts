import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { authPersistence, createDevice } from './src/device/phone';
import { startCrashReporter } from './src/device/phone/crashReporter';
import { initializeBackend } from './src/services/backend';
import { readReleaseSettings } from './src/services/releaseSettings';

const settings = readReleaseSettings();
const parts = {
  crashReporter: startCrashReporter({ apiKey: settings.bugsnagApiKey }),
  device: createDevice(),
};
initializeBackend(settings, authPersistence);
registerRootComponent(() => createElement(App, { parts }));
