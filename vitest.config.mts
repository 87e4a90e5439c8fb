import { defineConfig } from 'vitest/config';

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
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['tests/{server,rules}/**/*.test.ts'],
          // The files share no state, and loading the Firebase SDKs once per worker saves seconds per file.
          isolate: false,
          // Isolated servers run in the test's process, so this caps them at a function's memory.
          execArgv: ['--max-old-space-size=512'],
          // The emulator starts a process for each concurrent call, which takes seconds on a small machine.
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 30_000, interval: 100 } },
        },
      },
    ],
  },
});
