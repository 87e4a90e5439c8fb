import { ChildProcess } from 'node:child_process';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { afterEach, expect, it, vi } from 'vitest';

import { runPdfTask } from './runPdfTask';
import { DEV_PDF_PROCESS } from '../../../dev/server/devPdfProcess';
import { createCpuBomb, createParserBomb } from '../../../tests/support/hostilePdfs';
import { createOnePagePdf } from '../../../tests/support/pdfKinds';

afterEach(() => vi.restoreAllMocks());

function inspectFile(bytes = createOnePagePdf()) {
  return runPdfTask({ pdfProcessEntry: DEV_PDF_PROCESS }, 'inspect', bytes);
}

/** Runs one task, and returns the process that ran it. */
async function findWarmProcess(): Promise<ChildProcess> {
  const spy = vi.spyOn(ChildProcess.prototype, 'ref');
  await inspectFile();
  return spy.mock.contexts.at(-1) as ChildProcess;
}

it('runs consecutive tasks in one process', async () => {
  const { pid } = await findWarmProcess();
  expect((await findWarmProcess()).pid).toBe(pid);
});

it("keeps the code of a task's refusal", async () => {
  await expect(inspectFile(Buffer.from('PK'))).rejects.toMatchObject({ code: 'not_a_pdf' });
});

it.each([
  ['memoryGrowthBytes', createParserBomb],
  ['cpuMs', createCpuBomb],
])('ends a task that exceeds %s, and runs the next one', async (limitName, createFile) => {
  expect(await Promise.allSettled([inspectFile(createFile()), inspectFile()])).toMatchObject([
    { reason: { code: 'pdf_damaged', message: expect.stringContaining(limitName) } },
    { value: { pageCount: 1 } },
  ]);
});

/** Starts one task for each of `sourceIds` at once, and lists the calls of their budgets in order. */
async function traceBudgets(sourceIds: string[]): Promise<string[]> {
  const calls: string[] = [];
  await Promise.all(
    sourceIds.map((sourceId) => {
      const pdfBudget = {
        sourceId,
        requireCpuTime: async () => void calls.push(`check ${sourceId}`),
        chargeCpuTime: async () => void calls.push(`charge ${sourceId}`),
      };
      const parts = { pdfProcessEntry: DEV_PDF_PROCESS, pdfBudget };
      return runPdfTask(parts, 'inspect', createOnePagePdf());
    }),
  );
  return calls;
}

it('makes a task wait for only one of the tasks of another source', async () => {
  const calls = await traceBudgets(['stranger', 'stranger', 'stranger', 'office']);
  expect(calls.filter((call) => call.startsWith('charge')).indexOf('charge office')).toBe(1);
});

it("charges a source's task before it checks the budget for the next", async () => {
  expect(await traceBudgets(['office', 'office'])).toEqual([
    'check office',
    'charge office',
    'check office',
    'charge office',
  ]);
});

it('refuses as busy when the process gets no CPU until the timeout', async () => {
  (await findWarmProcess()).kill('SIGSTOP');
  const timeout = AbortSignal.timeout(50);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout);

  await expect(inspectFile()).rejects.toMatchObject({ code: 'server_busy' });
});

it('refuses as busy when the system kills the process', async () => {
  const child = await findWarmProcess();
  child.kill('SIGSTOP');
  const inspection = inspectFile();
  await yieldToEventLoop();
  child.kill('SIGKILL');

  await expect(inspection).rejects.toMatchObject({ code: 'server_busy' });
});
