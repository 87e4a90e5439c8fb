import type { RegisterCleanup } from './runCommand';

/** Runs `task` until the command ends, with `pauseMs` before each run. The cleanup awaits the last one. */
export function repeatTask(
  registerCleanup: RegisterCleanup,
  { name, pauseMs }: { name: string; pauseMs: number },
  task: () => Promise<void>,
): void {
  let currentRun: Promise<void> | undefined;
  const timer = setTimeout(() => {
    currentRun = task()
      .catch((error: Error) => console.error(`${name} failed: ${error.message}`))
      .finally(() => timer.refresh());
  }, pauseMs);
  registerCleanup(async () => {
    await currentRun;
    clearTimeout(timer);
  });
}
