import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';

import pLimit from 'p-limit';

import {
  type PdfTask,
  type PdfTaskName,
  type PdfTaskReply,
  type PdfTaskRequest,
  pdfTasks,
} from './pdfTasks';
import { CPU_LIMIT_SIGNAL, MEMORY_LIMIT_SIGNAL } from './watchdog';
import { MINUTE_MS, SECOND_MS } from '../../../core/durations';
import { AppError } from '../../../core/errors';
import { logFailure } from '../logging/logFailure';
import type { PdfBudget, PdfProcessEntry, ServerParts } from '../server/parts';
import { runExclusively } from '../store/runExclusively';

/** Includes the wait for earlier tasks. A costly file meets the CPU limit first, so only load reaches this. */
const TIMEOUT_MS = 2 * MINUTE_MS;
/** The least that a task without a reply is charged, because its process must be replaced. */
const RESTART_CPU_MS = SECOND_MS;
/** A process that holds more after a task is replaced, so that growth cannot add up over tasks. */
export const MAX_IDLE_RESIDENT_BYTES = 384 * 1024 * 1024;
/** Makes V8 collect garbage early. It aborts the process if the live heap is larger. */
const HEAP_LIMIT_FLAG = '--max-old-space-size=512';
const EXCEEDED_LIMITS = new Map<NodeJS.Signals | null, 'cpuMs' | 'memoryGrowthBytes'>([
  [CPU_LIMIT_SIGNAL, 'cpuMs'],
  [MEMORY_LIMIT_SIGNAL, 'memoryGrowthBytes'],
  ['SIGABRT', 'memoryGrowthBytes'],
]);

type MeasuredOutcome = Pick<PdfTaskReply, 'outcome' | 'cpuMs'>;

const enqueueTask = pLimit(1);
let warmProcess: ChildProcess | undefined;

/**
 * Runs a task of `pdfTasks` in a child process that stays warm between tasks. A file that exceeds
 * the task's limits is refused as `pdf_damaged`; an overloaded instance refuses as `server_busy`.
 * The task is charged to `pdfBudget` however it ends.
 */
export async function runPdfTask<Name extends PdfTaskName>(
  { pdfProcessEntry, pdfBudget }: Pick<ServerParts, 'pdfProcessEntry' | 'pdfBudget'>,
  name: Name,
  ...parameters: Parameters<PdfTask<Name>>
): Promise<Awaited<ReturnType<PdfTask<Name>>>> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  const runTask = () =>
    enqueueTask(() => measureTask(pdfProcessEntry, { name, parameters }, timeout));
  const { outcome } = await (pdfBudget ? runWithinBudget(pdfBudget, runTask) : runTask());

  if ('refusal' in outcome) throw new AppError(outcome.refusal.code, outcome.refusal.message);
  if ('error' in outcome) throw outcome.error;
  return outcome.result as Awaited<ReturnType<PdfTask<Name>>>;
}

/**
 * A source has one task in the queue at a time. Another source therefore waits for only one of
 * them, and each is charged before the next is admitted.
 */
function runWithinBudget(
  budget: PdfBudget,
  runTask: () => Promise<MeasuredOutcome>,
): Promise<MeasuredOutcome> {
  return runExclusively(`pdfTasks/${budget.sourceId}`, async () => {
    await budget.requireCpuTime();
    const measured = await runTask();
    await budget.chargeCpuTime(measured.cpuMs);
    return measured;
  });
}

/** A process that is killed reports no CPU time, so the elapsed time is used instead. */
async function measureTask(
  entry: PdfProcessEntry,
  request: PdfTaskRequest,
  timeout: AbortSignal,
): Promise<MeasuredOutcome> {
  const startedAt = performance.now();
  try {
    return await runInWarmProcess(entry, request, timeout);
  } catch (error) {
    return {
      outcome: { error: timeout.aborted ? createTimeoutError(request.name) : error },
      cpuMs: Math.max(performance.now() - startedAt, RESTART_CPU_MS),
    };
  }
}

async function runInWarmProcess(
  entry: PdfProcessEntry,
  request: PdfTaskRequest,
  timeout: AbortSignal,
): Promise<PdfTaskReply> {
  timeout.throwIfAborted();
  const child = warmProcess?.connected ? warmProcess : startProcess(entry);
  let isReusable = false;
  try {
    const reply = await sendRequest(child, request, timeout);
    isReusable = reply.residentBytes <= MAX_IDLE_RESIDENT_BYTES;
    return reply;
  } finally {
    if (!isReusable) child.kill('SIGKILL');
    warmProcess = isReusable ? child : startProcess(entry);
  }
}

function startProcess({ modulePath, execArgv = [] }: PdfProcessEntry): ChildProcess {
  const child = fork(modulePath, {
    execArgv: [...execArgv, HEAP_LIMIT_FLAG],
    // The parent's environment holds the server's secrets.
    env: { NODE_ENV: process.env.NODE_ENV },
    serialization: 'advanced',
  });
  child.on('error', (error) => logFailure('The PDF process failed', { error }));
  child.unref();
  child.channel?.unref();
  return child;
}

async function sendRequest(
  child: ChildProcess,
  request: PdfTaskRequest,
  timeout: AbortSignal,
): Promise<PdfTaskReply> {
  const settled = new AbortController();
  // Only a busy child keeps its parent alive.
  child.ref();
  // A write fails only if the child has died, which its exit reports with the cause.
  child.send(request, () => undefined);
  try {
    const [reply] = await Promise.race([
      once(child, 'message', { signal: timeout }),
      once(child, 'exit', { signal: settled.signal }).then(() =>
        Promise.reject(createExitError(child, request.name)),
      ),
    ]);
    return reply as PdfTaskReply;
  } finally {
    settled.abort();
    child.unref();
  }
}

function createTimeoutError(name: PdfTaskName): AppError {
  return new AppError('server_busy', `PDF task "${name}" did not finish within ${TIMEOUT_MS} ms`);
}

function createExitError({ exitCode, signalCode }: ChildProcess, name: PdfTaskName): Error {
  const limitName = EXCEEDED_LIMITS.get(signalCode);
  if (limitName) {
    const message = `PDF task "${name}" exceeded ${limitName} ${pdfTasks[name].limits[limitName]}`;
    return new AppError('pdf_damaged', message);
  }
  const message = `The PDF process ended with ${signalCode ?? exitCode} during task "${name}"`;
  // The system sends SIGKILL when the whole instance is short of memory.
  return signalCode === 'SIGKILL' ? new AppError('server_busy', message) : new Error(message);
}
