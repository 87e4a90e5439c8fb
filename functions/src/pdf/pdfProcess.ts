import { type PdfTaskOutcome, type PdfTaskReply, type PdfTaskRequest, pdfTasks } from './pdfTasks';
import { startWatchdog } from './watchdog';
import { AppError } from '../../../core/errors';

// The entry point of the PDF process. It exits when its parent does, which closes the channel.

type UntypedTask = (...parameters: unknown[]) => Promise<unknown>;

const runWithinLimits = startWatchdog();

async function executeTask({ name, parameters }: PdfTaskRequest): Promise<PdfTaskOutcome> {
  const { load, limits } = pdfTasks[name];
  try {
    // `runPdfTask` has type-checked `parameters` against `name`.
    const task = (await load()) as UntypedTask;
    return { result: await runWithinLimits(limits, () => task(...parameters)) };
  } catch (error) {
    // A structured clone keeps neither the class nor the `code` of an error.
    return error instanceof AppError
      ? { refusal: { code: error.code, message: error.message } }
      : { error };
  }
}

process.on('message', async (request: PdfTaskRequest) => {
  const outcome = await executeTask(request);
  process.send?.({ outcome, residentBytes: process.memoryUsage.rss() } satisfies PdfTaskReply);
});

// pdf.js rejects promises that nothing awaits when a document is destroyed.
process.on('unhandledRejection', () => undefined);
