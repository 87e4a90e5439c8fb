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
  await copyPdfjsAssets(projectDirectory);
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
  process.exitCode = (await metro).exitCode;
}

/** Metro compiles a bundle only at its first request, which would otherwise be the browser's. */
export async function compileBrowserBundle(): Promise<void> {
  const { appUrl } = getStackAddresses();
  const html = await (await pRetry(() => fetch(appUrl), START_POLLING)).text();
  for (const scriptPath of html.match(/(?<=<script src=")[^"]+/g) ?? [])
    await (await fetch(new URL(scriptPath, appUrl))).body?.cancel();
}
