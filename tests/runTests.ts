import { availableParallelism } from 'node:os';

import { execa } from 'execa';
import pLimit from 'p-limit';

import { getChromiumLaunchOptions } from './support/chromium';
import {
  ensureStack,
  resetFirestoreEmulator,
  selectTestPorts,
  serveDevApp,
} from './support/testStack';
import { STACK_WORKER_COUNT } from './support/workerCount';
import { runCommand } from '../dev/stack/runCommand';
import { warmFunctions } from '../dev/stack/warmFunctions';

// Usage: npm test [-- <suite> [arguments for its test runner]]
const SUITES = {
  unit: { command: ['vitest', 'run', '--project', 'unit*'], needsStack: false, needsApp: false },
  phone: { command: ['jest'], needsStack: false, needsApp: false },
  server: {
    command: ['vitest', 'run', '--project', 'server', `--maxWorkers=${STACK_WORKER_COUNT}`],
    needsStack: true,
    needsApp: false,
  },
  e2e: { command: ['playwright', 'test', '--project=e2e'], needsStack: true, needsApp: true },
  screenshots: {
    command: ['playwright', 'test', '--project=screenshots'],
    needsStack: true,
    needsApp: true,
  },
};
const DEFAULT_SUITES = ['unit', 'phone', 'server', 'e2e'];
/** The `maxWorkers` of the unit and phone suites. Playwright takes every core, so it runs alone. */
const WORKERS_PER_SUITE = 2;
/**
 * The Firestore emulator's queries get slower with each document, even after it is deleted. So the
 * browser suite runs in shards, with a reset between them. Each reset also restarts the function
 * processes, so the shards are few.
 */
const E2E_SHARD_COUNT = 2;
/** Each runner ends its output with its failed tests. */
const FAILURE_SUMMARY_LINES = 60;

const failureSummaries: string[] = [];

runCommand(async (registerCleanup) => {
  // Later suites push a failure out of view, so the output ends with each one again.
  registerCleanup(() => failureSummaries.forEach((summary) => console.error(summary)));

  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  const suites = (suiteName ? [suiteName] : DEFAULT_SUITES).map((name) => {
    if (!(name in SUITES))
      throw new Error(`Unknown suite "${name}"; expected one of ${Object.keys(SUITES).join(', ')}`);
    return { name, ...SUITES[name as keyof typeof SUITES] };
  });
  const nodeSuites = suites.filter((suite) => !suite.needsApp);
  const browserSuite = suites.find((suite) => suite.needsApp);

  selectTestPorts();
  // Fails before the slow steps if Chromium is missing.
  if (browserSuite) getChromiumLaunchOptions();
  const stackReady = suites.some((suite) => suite.needsStack) && ensureStack(registerCleanup);
  // Each Metro worker loads and optimizes Babel anew, which pays off only on an idle core.
  const exportFlags = nodeSuites.length > 0 ? ['--max-workers=1'] : [];
  // With `maxAge: 0`, a file that an earlier test has cached still fails to load offline.
  const appReady = browserSuite && serveDevApp(registerCleanup, { exportFlags, maxAge: 0 });

  // These suites run while the stack starts and the app is exported.
  const concurrency = Math.max(1, Math.floor(availableParallelism() / WORKERS_PER_SUITE));
  const nodeSuitesDone = pLimit(concurrency).map(nodeSuites, async (suite) => {
    if (suite.needsStack) await stackReady;
    await runSuite(suite.name, [...suite.command, ...runnerArguments]);
  });
  const functionsWarm =
    browserSuite && stackReady && stackReady.then(() => warmFunctions(STACK_WORKER_COUNT));
  const [stack] = await Promise.all([stackReady, appReady, functionsWarm, nodeSuitesDone]);

  if (!browserSuite) return;
  const { name, command } = browserSuite;
  const isSharded = name === 'e2e' && runnerArguments.length === 0 && stack && stack.isOwnStack;
  if (isSharded) await runShards(name, command);
  else await runSuite(name, [...command, ...runnerArguments]);
});

async function runShards(name: string, command: string[]): Promise<void> {
  for (let shardNumber = 1; shardNumber <= E2E_SHARD_COUNT; shardNumber++) {
    const shard = `${shardNumber}/${E2E_SHARD_COUNT}`;
    // Playwright empties its output directory at each start.
    const flags = [`--shard=${shard}`, `--output=test-results/shard-${shardNumber}`];
    if (shardNumber > 1) {
      await resetFirestoreEmulator();
      await warmFunctions(STACK_WORKER_COUNT);
    }
    await runSuite(`${name} ${shard}`, [...command, ...flags]);
  }
}

async function runSuite(name: string, [program, ...programArguments]: string[]): Promise<void> {
  const { failed, durationMs, all } = await execa(program, programArguments, {
    preferLocal: true,
    all: true,
    // Behind a pipe the runners print whole lines, and do not redraw each other's output.
    stdout: ['pipe', 'inherit'],
    stderr: ['pipe', 'inherit'],
    reject: false,
  });
  const verdict = `Suite ${name} ${failed ? 'FAILED' : 'passed'} in ${Math.round(durationMs / 1000)} s\n`;
  console.log(verdict);
  if (!failed) return;
  process.exitCode = 1;
  failureSummaries.push([...all.split('\n').slice(-FAILURE_SUMMARY_LINES), verdict].join('\n'));
}
