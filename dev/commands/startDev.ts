import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SECOND_MS } from '../../core/durations';
import { resolveFromRoot } from '../../scripts/paths';
import { seedDemoWorkspace } from '../demo/seedDemoWorkspace';
import { getStatusFileName, type ServerStatus } from '../serverStatus';
import { getRunDirectory } from '../stack/emulators';
import { getStackAddresses } from '../stack/environment';
import { endLeftovers, recordProcessTree } from '../stack/leftovers';
import { compileBrowserBundles, runMetro } from '../stack/metro';
import { assertPortFree } from '../stack/prerequisites';
import { repeatTask } from '../stack/repeatTask';
import { type RegisterCleanup, runCommand } from '../stack/runCommand';
import { startStack } from '../stack/startStack';
import { warmFunctions } from '../stack/warmFunctions';

/** The JVM's optimizing compiler slows the Firestore emulator's start, and pays off only under load. */
const JVM_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:ReservedCodeCacheSize=128m -XX:+UseSerialGC';

const { values: flags } = parseArgs({
  options: { 'server-only': { type: 'boolean' }, empty: { type: 'boolean' } },
});
const { ports, portOffset, appUrl, functionsUrl, mailInboxUrl } = getStackAddresses();

/** Ends what a killed run has left behind, and keeps the same record of this run's processes. */
async function replaceEarlierRun(registerCleanup: RegisterCleanup): Promise<void> {
  await mkdir(getRunDirectory(), { recursive: true });
  const recordPath = path.join(getRunDirectory(), 'processes.json');
  const endedPids = await endLeftovers(recordPath);
  if (endedPids.length > 0)
    console.log(`Ended the processes that an earlier run left behind: ${endedPids.join(', ')}`);
  repeatTask(registerCleanup, { name: 'Recording the processes', pauseMs: SECOND_MS }, () =>
    recordProcessTree(recordPath, process.pid),
  );
}

async function startServer(registerCleanup: RegisterCleanup): Promise<void> {
  console.log('Starting the emulators…');
  const dataDirectory = flags.empty ? undefined : resolveFromRoot('dev/.data/emulators');
  await startStack(registerCleanup, { dataDirectory });
}

async function publishStatus(status: ServerStatus): Promise<void> {
  const publicDirectory = resolveFromRoot('dev/public');
  await mkdir(publicDirectory, { recursive: true });
  await writeFile(path.join(publicDirectory, getStatusFileName(portOffset)), status);
}

function printAddresses(): void {
  console.log('\nQuillane is running. Ctrl-C stops it.');
  if (!flags['server-only']) console.log(`  App         ${appUrl}`);
  console.log(`  Mail inbox  ${mailInboxUrl}\n  Functions   ${functionsUrl}`);
  console.log(`  Server log  ${getRunDirectory()}/emulators.log\n`);
}

async function runServerOnly(registerCleanup: RegisterCleanup): Promise<void> {
  await startServer(registerCleanup);
  if (!flags.empty) await Promise.all([seedDemoWorkspace(), warmFunctions()]);
  printAddresses();
  // Only a signal ends the command.
  await new Promise(() => undefined);
}

async function prepareFirstScreen(registerCleanup: RegisterCleanup): Promise<void> {
  async function prepareServer(): Promise<void> {
    await startServer(registerCleanup);
    await publishStatus('seeding');
    if (!flags.empty) await seedDemoWorkspace();
    await publishStatus('ready');
  }

  const [{ compilePdfViewer }] = await Promise.all([compileBrowserBundles(), prepareServer()]);
  printAddresses();
  // The first screen needs neither of these, so they leave the CPU to the steps above.
  await Promise.all([warmFunctions(), compilePdfViewer()]);
}

async function runServerAndApp(registerCleanup: RegisterCleanup): Promise<void> {
  await assertPortFree('app', ports.app);
  await publishStatus('starting');
  process.env.JDK_JAVA_OPTIONS ??= JVM_OPTIONS;
  const metroExit = runMetro(registerCleanup);
  // Metro's exit ends the command, also while the server is still starting.
  await Promise.race([metroExit, prepareFirstScreen(registerCleanup)]);
  await metroExit;
}

runCommand(async (registerCleanup) => {
  await replaceEarlierRun(registerCleanup);
  await (flags['server-only'] ? runServerOnly(registerCleanup) : runServerAndApp(registerCleanup));
});
