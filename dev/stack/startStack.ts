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

interface StackOptions {
  /** Where data is kept between runs. Without it the stack starts empty. */
  dataDirectory?: string;
}

/** Starts everything but the app: the mail catcher, the emulators, the server and its schedule. */
export async function startStack(
  registerCleanup: RegisterCleanup,
  { dataDirectory }: StackOptions = {},
): Promise<void> {
  const { ports, portOffset } = getStackAddresses();
  requireProgram('The Firebase CLI', ['firebase']);
  requireProgram('Java, which the Firestore emulator needs,', ['java']);
  for (const [name, port] of Object.entries(ports)) {
    if (name !== 'app') await assertPortFree(name, port);
  }

  // Not below `.cache`: the emulator's watcher ignores every path that has a dot directory.
  const functionsDirectory = resolveFromRoot('dev/stack/dist', `functions-${portOffset}`);
  const bundler = await createBundler({
    ...(await prepareServerBundle('dev/server/index.ts', functionsDirectory)),
    logLevel: 'error',
  });
  registerCleanup(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();

  await Promise.all([
    startEmulators({ functionsDirectory, dataDirectory }, registerCleanup),
    startMailCatcher(registerCleanup),
  ]);
  startScheduleTimer(registerCleanup);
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
