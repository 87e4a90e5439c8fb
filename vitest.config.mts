import { defaultExclude, defineConfig } from 'vitest/config';

/** These replace modules or globals, or start a PDF process of their own, so each file gets a new worker. */
const ISOLATED_UNIT_TESTS = [
  'src/{device,services,utils}/**/*.test.ts',
  'functions/src/exports/pdf/sealValidity.test.ts',
  'functions/src/production/index.test.ts',
  'scripts/serverBundle.test.ts',
];
const UNIT_TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    maxWorkers: 2,
    // The Functions SDK logs a line for each call that an isolated server serves.
    onConsoleLog: (line) => !line.includes('callable-request-verification'),
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,src,functions,scripts,tests/unit}/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_UNIT_TESTS],
          // Loading the PDF libraries and generating the seal once per worker saves seconds per file.
          isolate: false,
          ...UNIT_TIMEOUTS,
        },
      },
      { test: { name: 'unit-isolated', include: ISOLATED_UNIT_TESTS, ...UNIT_TIMEOUTS } },
      {
        test: {
          name: 'server',
          include: ['tests/{server,rules}/**/*.test.ts'],
          // The files share no state, and loading the Firebase SDKs once per worker saves seconds per file.
          isolate: false,
          // Isolated servers run in the test's process, so this caps them at a function's memory.
          execArgv: ['--max-old-space-size=512'],
          // As in the Functions emulator. Otherwise each call looks up its user in Auth, which production does not.
          env: {
            FIREBASE_DEBUG_MODE: 'true',
            FIREBASE_DEBUG_FEATURES: JSON.stringify({ skipTokenVerification: true }),
          },
          // The emulator starts a process for each concurrent call, which takes seconds on a small machine.
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 30_000, interval: 100 } },
        },
      },
    ],
  },
});
