import { availableParallelism } from 'node:os';

import { HOST } from '../../dev/addresses';
import { requireProgram } from '../../dev/stack/prerequisites';

export const BROWSER_WORKER_COUNT = Math.max(2, Math.min(4, availableParallelism()));

const DISABLED_FEATURES = [
  // Each new context would preload these browser pages, at more than a second of CPU.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // The flag replaces Playwright's own list, of which the tests rely on these.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function getChromiumLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      requireProgram('Chromium', ['chromium', 'chromium-browser', 'google-chrome']),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      // Only localhost resolves, so nothing that a page or the browser requests can leave loopback.
      `--host-resolver-rules=MAP localhost ${HOST}, MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ...extraArguments,
    ],
  };
}
