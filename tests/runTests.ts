import { execa } from 'execa';

import { getChromiumLaunchOptions } from './support/chromium';
import { clearDatabase, ensureStack, selectTestPorts, serveDevApp } from './support/testStack';
import { runCommand } from '../dev/stack/runCommand';
import { warmFunctions } from '../dev/stack/warmFunctions';

// Usage: npm test [-- <suite> [arguments for its test runner]]
const SUITES = {
  unit: { command: ['vitest', 'run', '--project', 'unit'], needsStack: false, needsApp: false },
  phone: { command: ['jest'], needsStack: false, needsApp: false },
  server: { command: ['vitest', 'run', '--project', 'server'], needsStack: true, needsApp: false },
  e2e: { command: ['playwright', 'test', '--project=e2e'], needsStack: true, needsApp: true },
  screenshots: {
    command: ['playwright', 'test', '--project=screenshots'],
    needsStack: true,
    needsApp: true,
  },
};
const DEFAULT_SUITES = ['unit', 'phone', 'server', 'e2e'];
/**
 * The Firestore emulator reruns every listener's query at each commit, so its commits take seconds
 * after a few hundred browser tests. The whole suite runs in shards, each on an empty database.
 */
const E2E_SHARD_COUNT = 8;

runCommand(async (registerCleanup) => {
  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  const suites = (suiteName ? [suiteName] : DEFAULT_SUITES).map((name) => {
    if (!(name in SUITES))
      throw new Error(`Unknown suite "${name}"; expected one of ${Object.keys(SUITES).join(', ')}`);
    return { name, ...SUITES[name as keyof typeof SUITES] };
  });

  selectTestPorts();
  const needsApp = suites.some((suite) => suite.needsApp);
  // Fails before the slow steps if Chromium is missing.
  if (needsApp) getChromiumLaunchOptions();
  const stackReady = suites.some((suite) => suite.needsStack) && ensureStack(registerCleanup);
  const appReady = needsApp && serveDevApp(registerCleanup);

  async function runSuites(): Promise<void> {
    for (const suite of suites) {
      const stack = suite.needsStack && (await stackReady);
      if (suite.needsApp) await Promise.all([appReady, warmFunctions()]);
      const isSharded =
        suite.name === 'e2e' && runnerArguments.length === 0 && stack && stack.isOwnStack;
      if (isSharded) await runShards(suite.name, suite.command);
      else await runSuite(suite.name, [...suite.command, ...runnerArguments]);
    }
  }

  // The first suites run while the stack starts and the app is exported.
  await Promise.all([stackReady, appReady, runSuites()]);
});

async function runShards(name: string, command: string[]): Promise<void> {
  for (let shardNumber = 1; shardNumber <= E2E_SHARD_COUNT; shardNumber++) {
    const shard = `${shardNumber}/${E2E_SHARD_COUNT}`;
    await clearDatabase();
    await runSuite(`${name} ${shard}`, [...command, `--shard=${shard}`]);
  }
}

async function runSuite(name: string, [program, ...programArguments]: string[]): Promise<void> {
  const { failed, durationMs } = await execa(program, programArguments, {
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  console.log(
    `Suite ${name} ${failed ? 'FAILED' : 'passed'} in ${Math.round(durationMs / 1000)} s\n`,
  );
  if (failed) process.exitCode = 1;
}
