import { Worker } from 'node:worker_threads';

/** The limits on one task. Unlike elapsed time, neither figure grows with the load on the machine. */
interface TaskLimits {
  cpuMs: number;
  memoryGrowthBytes: number;
}

/** The signals with which the watchdog ends its process. Node installs no handler for them. */
export const CPU_LIMIT_SIGNAL = 'SIGALRM';
export const MEMORY_LIMIT_SIGNAL = 'SIGUSR2';

/** A parser can block the main thread, so another thread measures. Both figures cover the whole process. */
const THREAD_SOURCE = `
  let timer;
  require('node:worker_threads').parentPort.on('message', (watch) => {
    clearInterval(timer);
    if (!watch) return;
    timer = setInterval(() => {
      const { user, system } = process.cpuUsage(watch.cpuUsageAtStart);
      if ((user + system) / 1000 > watch.cpuMs) process.kill(process.pid, '${CPU_LIMIT_SIGNAL}');
      if (process.memoryUsage.rss() > watch.maxResidentBytes)
        process.kill(process.pid, '${MEMORY_LIMIT_SIGNAL}');
    }, 10);
  });
`;

/** Returns a function that runs a task, and ends this process if the task exceeds its limits. */
export function startWatchdog() {
  const thread = new Worker(THREAD_SOURCE, { eval: true, execArgv: [] });
  thread.unref();

  return async function runWithinLimits<Result>(
    { cpuMs, memoryGrowthBytes }: TaskLimits,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const maxResidentBytes = process.memoryUsage.rss() + memoryGrowthBytes;
    thread.postMessage({ cpuUsageAtStart: process.cpuUsage(), cpuMs, maxResidentBytes });
    try {
      return await task();
    } finally {
      thread.postMessage(null);
    }
  };
}
