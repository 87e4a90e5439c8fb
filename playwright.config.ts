import { defineConfig } from '@playwright/test';

import { getStackAddresses } from './dev/stack/environment';
import { findFastestChromium, getChromiumLaunchOptions } from './tests/support/chromium';
import { STACK_WORKER_COUNT } from './tests/support/workerCount';

const V8_FLAGS = [
  // `ContextPool` reuses the app's bytecode, which streaming would compile again at each load.
  '--no-flush-bytecode',
  '--no-script-streaming',
  // Optimized code ends with its page, too soon to pay off.
  '--no-maglev',
  '--no-turbofan',
];
const launchOptions = getChromiumLaunchOptions([
  '--process-per-site',
  `--js-flags=${V8_FLAGS.join(' ')}`,
]);

export default defineConfig({
  workers: STACK_WORKER_COUNT,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // The longest stories take two minutes when the workers share a slow machine.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: getStackAddresses().appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: {
    command: 'node --import tsx tests/e2e/support/serveSetupCalls.ts',
    // Playwright exports the named group as an environment variable.
    wait: { stdout: /Serving at (?<QUILLANE_SETUP_FUNCTIONS_URL>\S+)/ },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'tests/e2e',
      use: { launchOptions: { ...launchOptions, executablePath: findFastestChromium() } },
    },
    { name: 'demo', testDir: 'tests/screenshots', testMatch: 'demo.setup.ts' },
    // One worker, because its tests share the demo's users, whose sessions end with each test.
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      workers: 1,
      timeout: 480_000,
      dependencies: ['demo'],
    },
  ],
});
