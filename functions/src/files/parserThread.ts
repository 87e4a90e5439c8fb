import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';

/**
 * Runs pdf.js's worker half as a browser would: it listens on a port, and a promise that pdf.js
 * abandons when a document is destroyed does not end the thread.
 */
const THREAD_SOURCE = `
  const { workerData: port } = require('node:worker_threads');
  import('unpdf/pdfjs').then(() => {
    process.on('unhandledRejection', () => undefined);
    globalThis.pdfjsWorker.WorkerMessageHandler.initializeFromPort(port);
  });
`;

/** Starts pdf.js with its parsing in another thread, which can be terminated in the middle of a file. */
export async function startParserThread() {
  const { port1, port2 } = new MessageChannel();
  const thread = new Worker(THREAD_SOURCE, {
    eval: true,
    execArgv: [],
    // The default young generation adds tens of megabytes to the peak of an upload.
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
    workerData: port2,
    transferList: [port2],
  });
  let isRunning = true;
  const exited = once(thread, 'exit').finally(() => {
    isRunning = false;
  });
  const [{ getDocument, PDFWorker }] = await Promise.all([
    import('unpdf/pdfjs'),
    Promise.race([once(port1, 'message'), exited]),
  ]);
  // pdf.js uses only `postMessage` and `addEventListener`, which a MessagePort shares with a Worker.
  const worker = PDFWorker.create({ port: port1 as unknown as globalThis.Worker, verbosity: 0 });
  thread.unref();
  port1.unref();

  return {
    // pdf.js transfers `data` to the thread, so it gets a copy.
    loadDocument: (bytes: Buffer) =>
      getDocument({ data: new Uint8Array(bytes), worker, verbosity: 0, isEvalSupported: false }),
    isRunning: () => isRunning,
    terminate: () => Promise.allSettled([thread.terminate(), exited]),
  };
}

export type ParserThread = Awaited<ReturnType<typeof startParserThread>>;
