import { type PdfTaskOutcome, type PdfTaskReply, type PdfTaskRequest, pdfTasks } from './pdfTasks';
import { startWatchdog } from './watchdog';
import { AppError } from '../../../core/errors';

// The entry point of the PDF process. It exits when its parent does, which closes the channel.

type UntypedTask = (...parameters: unknown[]) => Promise<unknown>;

const runWithinLimits = startWatchdog();

async function executeTask({ name, parameters }: PdfTaskRequest): Promise<PdfTaskReply> {
  const { load, limits } = pdfTasks[name];
  let cpuUsageAtStart = process.cpuUsage();
  let outcome: PdfTaskOutcome;
  try {
    // `runPdfTask` has type-checked `parameters` against `name`.
    const task = (await load()) as UntypedTask;
    // Loading a module is no cost of the file.
    cpuUsageAtStart = process.cpuUsage();
    outcome = { result: await runWithinLimits(limits, () => task(...parameters)) };
  } catch (error) {
    // A structured clone keeps neither the class nor the `code` of an error.
    outcome =
      error instanceof AppError
        ? { refusal: { code: error.code, message: error.message } }
        : { error };
  }
  const { user, system } = process.cpuUsage(cpuUsageAtStart);
  return { outcome, cpuMs: (user + system) / 1000, residentBytes: process.memoryUsage.rss() };
}

process.on('message', async (request: PdfTaskRequest) => {
  const reply = await executeTask(request);
  process.send?.(reply);
});

// pdf.js rejects promises that nothing awaits when a document is destroyed.
process.on('unhandledRejection', () => undefined);
