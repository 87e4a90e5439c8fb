import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { resolveFromRoot, ROOT_DIRECTORY } from '../../scripts/paths';
import { HOST, PROJECT_ID } from '../addresses';
import { getStackAddresses } from './environment';
import { SetupError } from './prerequisites';
import type { RegisterCleanup } from './runCommand';
import { promoteStagedExport, startAutosave } from './savedData';

interface EmulatorOptions {
  functionsDirectory: string;
  /** Where data is kept between runs. Without it the emulators start empty. */
  dataDirectory?: string;
}

/** Holds the logs of this stack. */
export function getRunDirectory(): string {
  return resolveFromRoot('.cache', `stack-${getStackAddresses().portOffset}`);
}

function createFirebaseConfig(functionsDirectory: string) {
  const { ports } = getStackAddresses();
  const names = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: path.relative(ROOT_DIRECTORY, functionsDirectory) },
    emulators: {
      ...Object.fromEntries(names.map((name) => [name, { host: HOST, port: ports[name] }])),
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(
  options: EmulatorOptions,
  registerCleanup: RegisterCleanup,
): Promise<void> {
  const { functionsDirectory, dataDirectory } = options;
  const runDirectory = getRunDirectory();
  await mkdir(runDirectory, { recursive: true });

  // A Firebase config cannot refer to files outside its own directory, so it goes in the root.
  const configPath = resolveFromRoot(`firebase.local-${getStackAddresses().portOffset}.json`);
  await writeFile(configPath, JSON.stringify(createFirebaseConfig(functionsDirectory)));
  registerCleanup(() => rm(configPath, { force: true }));

  // The CLI finds its hub through one temporary file per project id, which two stacks would share.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'quillane-'));
  registerCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  const flags = [
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    configPath,
  ];
  if (dataDirectory) await promoteStagedExport(dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) flags.push('--import', dataDirectory);

  const cli = execa('firebase', ['emulators:start', ...flags], {
    cwd: runDirectory,
    env: {
      TMPDIR: temporaryDirectory,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // These two skip the CLI's update checks.
      CI: 'true',
      npm_config_offline: 'true',
    },
    // In its own process group the CLI gets exactly one SIGINT. A second one would abort the export.
    detached: true,
    all: true,
    buffer: false,
    reject: false,
  });
  registerCleanup(async () => {
    cli.kill('SIGINT');
    await cli;
  });

  const logPath = path.join(runDirectory, 'emulators.log');
  cli.all.pipe(createWriteStream(logPath));
  await new Promise<void>((resolve, reject) => {
    createInterface(cli.all)
      .on('line', (line) => line.includes('All emulators ready') && resolve())
      .on('close', () =>
        reject(new SetupError(`The Firebase emulators did not start; their log is ${logPath}.`)),
      );
  });
  if (dataDirectory) startAutosave(dataDirectory, registerCleanup);
}
