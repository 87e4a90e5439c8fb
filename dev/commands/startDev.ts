import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { copyPdfjsAssets, EXPO_ENVIRONMENT } from '../../scripts/expo';
import { resolveFromRoot } from '../../scripts/paths';
import { seedDemoWorkspace } from '../demo/seedDemoWorkspace';
import { getStackAddresses } from '../stack/environment';
import { assertPortFree } from '../stack/prerequisites';
import { type RegisterCleanup, runCommand } from '../stack/runCommand';
import { startStack } from '../stack/startStack';
import { warmFunctions } from '../stack/warmFunctions';

const { values: flags } = parseArgs({
  options: { 'server-only': { type: 'boolean' }, empty: { type: 'boolean' } },
});
const { ports, appUrl, functionsUrl, mailInboxUrl } = getStackAddresses();

async function runMetro(registerCleanup: RegisterCleanup): Promise<void> {
  const projectDirectory = resolveFromRoot('dev');
  await copyPdfjsAssets(projectDirectory);
  const metro = execa(
    'expo',
    ['start', '--dev-client', '--localhost', '--port', String(ports.app)],
    {
      cwd: projectDirectory,
      // The root's tsconfig.json covers this directory, so Expo must not generate another.
      env: { ...EXPO_ENVIRONMENT, EXPO_NO_TYPESCRIPT_SETUP: '1' },
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    },
  );
  registerCleanup(() => metro.kill());
  process.exitCode = (await metro).exitCode;
}

runCommand(async (registerCleanup) => {
  if (!flags['server-only']) await assertPortFree('app', ports.app);
  console.log('Starting the emulators…');
  const dataDirectory = flags.empty ? undefined : resolveFromRoot('dev/.data/emulators');
  const { runDirectory } = await startStack(registerCleanup, { dataDirectory });
  if (!flags.empty) await Promise.all([seedDemoWorkspace(), warmFunctions()]);

  console.log('\nQuillane is running. Ctrl-C stops it.');
  if (!flags['server-only']) console.log(`  App         ${appUrl}`);
  console.log(
    `  Mail inbox  ${mailInboxUrl}\n  Functions   ${functionsUrl}\n  Server log  ${runDirectory}/emulators.log\n`,
  );

  // Without Metro, only a signal ends the command.
  await (flags['server-only'] ? new Promise(() => undefined) : runMetro(registerCleanup));
});
