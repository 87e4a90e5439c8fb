import { HOST } from '../../dev/addresses';
import { requireProgram } from '../../dev/stack/prerequisites';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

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

function findChromium(commands = CHROMIUM_COMMANDS): string {
  return process.env.CHROMIUM_PATH ?? requireProgram('Chromium', commands);
}

/** Prefers the headless shell, which opens a page without building a browser window for it. */
export function findFastestChromium(): string {
  return findChromium(['chromium-headless-shell', ...CHROMIUM_COMMANDS]);
}

export function getChromiumLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: findChromium(),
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
