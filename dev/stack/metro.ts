import { execa } from 'execa';
import pRetry from 'p-retry';

import { getStackAddresses } from './environment';
import type { RegisterCleanup } from './runCommand';
import { copyPdfjsAssets, EXPO_ENVIRONMENT } from '../../scripts/expo';
import { resolveFromRoot } from '../../scripts/paths';

const START_POLLING = { retries: Infinity, factor: 1, minTimeout: 200 };

/** Serves the dev entry, and resolves when Metro exits. Metro reads Ctrl-C from the terminal itself. */
export async function runMetro(registerCleanup: RegisterCleanup): Promise<void> {
  const projectDirectory = resolveFromRoot('dev');
  const port = String(getStackAddresses().ports.app);
  const metro = execa('expo', ['start', '--dev-client', '--localhost', '--port', port], {
    cwd: projectDirectory,
    env: {
      ...EXPO_ENVIRONMENT,
      // The root's tsconfig.json covers this directory, so Expo must not generate another.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise Expo downloads a desktop debugger at the start, even when it is offline.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  registerCleanup(() => metro.kill());
  await copyPdfjsAssets(projectDirectory);
  process.exitCode = (await metro).exitCode;
}

/** Requests the bundle of `modulePath`, whose URL stands in the page or bundle `parentText`. */
async function fetchBundle(parentText: string, modulePath: string): Promise<string> {
  const bundlePath = new RegExp(`"(/${modulePath}\\.bundle\\?[^"]+)"`).exec(parentText)?.[1];
  if (!bundlePath) throw new Error(`parentText holds no bundle URL for modulePath ${modulePath}`);
  return (await fetch(new URL(bundlePath, getStackAddresses().appUrl))).text();
}

/**
 * Metro compiles a bundle only at its first request, which would otherwise be the browser's. This
 * compiles those of the first screen.
 */
export async function compileBrowserBundles() {
  const html = await (await pRetry(() => fetch(getStackAddresses().appUrl), START_POLLING)).text();
  const appCode = await fetchBundle(html, 'dev/app/index.ts');
  const deviceCode = await fetchBundle(appCode, 'src/device/browser/index');
  return {
    compilePdfViewer: () => fetchBundle(deviceCode, 'src/device/browser/pdf/createPdfOpener'),
  };
}
