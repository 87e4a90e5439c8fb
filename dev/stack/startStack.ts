import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { context as createBundler } from 'esbuild';

import { SECOND_MS } from '../../core/durations';
import { resolveFromRoot } from '../../scripts/paths';
import { prepareServerBundle } from '../../scripts/serverBundle';
import { HOST } from '../addresses';
import { startEmulators } from './emulators';
import { getStackAddresses } from './environment';
import { assertPortFree, requireProgram } from './prerequisites';
import type { RegisterCleanup } from './runCommand';

const SCHEDULE_INTERVAL_MS = 15 * SECOND_MS;

export interface StackOptions {
  /** Where data is kept between runs. Without it the stack starts empty. */
  dataDirectory?: string;
  /** The server's entry point, relative to the project root. */
  serverEntry?: string;
}

/** Starts everything but the app: the mail catcher, the emulators, the server and its schedule. */
export async function startStack(registerCleanup: RegisterCleanup, options: StackOptions = {}) {
  const { dataDirectory, serverEntry = 'dev/server/index.ts' } = options;
  const { ports, portOffset } = getStackAddresses();
  requireProgram('The Firebase CLI', ['firebase']);
  requireProgram('Java, which the Firestore emulator needs,', ['java']);
  for (const [name, port] of Object.entries(ports)) {
    if (name !== 'app') await assertPortFree(name, port);
  }

  const runDirectory = resolveFromRoot('.cache', `stack-${portOffset}`);
  await mkdir(runDirectory, { recursive: true });
  // Not below `.cache`: the emulator's watcher ignores every path that has a dot directory.
  const functionsDirectory = resolveFromRoot('dev/stack/dist', `functions-${portOffset}`);
  const bundler = await createBundler({
    ...(await prepareServerBundle(serverEntry, functionsDirectory)),
    logLevel: 'error',
  });
  registerCleanup(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();

  await startMailCatcher(registerCleanup);
  if (dataDirectory) await mkdir(path.dirname(dataDirectory), { recursive: true });
  const emulatorPid = await startEmulators(
    { runDirectory, functionsDirectory, dataDirectory },
    registerCleanup,
  );
  startScheduleTimer(registerCleanup);
  return { runDirectory, emulatorPid };
}

async function startMailCatcher(registerCleanup: RegisterCleanup): Promise<void> {
  const { ports } = getStackAddresses();
  const { MailDev } = await import('maildev');
  const catcher = new MailDev({
    ip: HOST,
    smtp: ports.smtp,
    webIp: HOST,
    web: ports.mailInbox,
    silent: true,
  });
  await catcher.start();
  registerCleanup(() => catcher.stop());
}

/** The Functions emulator never fires `onSchedule`, so the stack triggers it. */
function startScheduleTimer(registerCleanup: RegisterCleanup): void {
  const timer = setInterval(() => {
    fetch(`${getStackAddresses().functionsUrl}/devRunSchedule`, { method: 'POST' }).catch(
      (error: Error) => console.error(`The schedule did not run: ${error.message}`),
    );
  }, SCHEDULE_INTERVAL_MS);
  registerCleanup(() => clearInterval(timer));
}
