import { SetupError } from './prerequisites';

export type RegisterCleanup = (cleanup: () => unknown) => void;

/** Runs a command's `main`, then its cleanups in reverse order, also after an error or a signal. */
export function runCommand(main: (registerCleanup: RegisterCleanup) => Promise<void>): void {
  const cleanups: (() => unknown)[] = [];
  let isExiting = false;

  async function exitProcess(exitCode: number): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void exitProcess(130));

  main((cleanup) => cleanups.push(cleanup)).then(
    () => exitProcess(Number(process.exitCode ?? 0)),
    (error: unknown) => {
      if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
      return exitProcess(1);
    },
  );
}
