import { execaNode } from 'execa';

import type { SentPush, SoakConfig } from './soakParts';
import { resolveFromRoot } from '../../scripts/paths';

const WORKER_COUNT = 2;

type WorkerMessage = { functionsUrl: string } | { push: SentPush };

/** The run's own function processes. It only ever signals the children that it has started. */
export function createWorkerPool(
  config: SoakConfig,
  logPath: string,
  onPush: (push: SentPush) => void,
) {
  const stopFunctions: (() => Promise<void>)[] = [];
  const readyWorkers: { functionsUrl: string; stop: () => Promise<void> }[] = [];
  let requestCount = 0;

  function startWorker(): Promise<void> {
    const log = { file: logPath, append: true };
    const worker = execaNode(resolveFromRoot('tests/soak/runWorker.ts'), [JSON.stringify(config)], {
      nodeOptions: ['--import', 'tsx'],
      stdout: log,
      stderr: log,
      buffer: false,
      reject: false,
    });
    async function stop(): Promise<void> {
      worker.kill('SIGKILL');
      await worker;
    }
    stopFunctions.push(stop);

    return new Promise((resolve, reject) => {
      worker.on('exit', () => reject(new Error(`A worker did not start; its log is ${logPath}`)));
      worker.on('message', (message: WorkerMessage) => {
        if ('push' in message) return onPush(message.push);
        readyWorkers.push({ functionsUrl: message.functionsUrl, stop });
        resolve();
      });
    });
  }

  return {
    start: () => Promise.all(Array.from({ length: WORKER_COUNT }, startWorker)),
    stop: () => Promise.all(stopFunctions.map((stop) => stop())),
    /** Round robin, so a resent call often reaches another process. */
    getFunctionsUrl(): string {
      const worker = readyWorkers[requestCount++ % readyWorkers.length];
      if (!worker) throw new Error('No worker is running');
      return worker.functionsUrl;
    },
    /** Kills the oldest worker and starts another. Resolves to false if that worker is the only one. */
    async replaceWorker(): Promise<boolean> {
      if (readyWorkers.length < WORKER_COUNT) return false;
      await Promise.all([readyWorkers.shift()?.stop(), startWorker()]);
      return true;
    },
  };
}
