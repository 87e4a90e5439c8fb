import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

interface PageTask {
  pageNumber: number;
  run: (page: PDFPageProxy, signal: AbortSignal) => Promise<void>;
  /** Absent where the page is readable without the task's result. Not called after a cancel. */
  onError?: (error: unknown) => void;
}

export interface PageQueue {
  /** Returns the function that cancels the task. */
  addTask(task: PageTask): () => void;
  /** No task starts until the returned function is called. */
  pause(): () => void;
}

/** Runs one task at a time, so a page that scrolls away before its turn is never decoded. */
export function createPageQueue(pdf: Pick<PDFDocumentProxy, 'getPage'>): PageQueue {
  let lastTask = Promise.resolve();
  let resumption = Promise.resolve();
  return {
    pause() {
      let resumeQueue: () => void;
      resumption = new Promise((resolve) => (resumeQueue = resolve));
      return () => resumeQueue();
    },
    addTask({ pageNumber, run, onError }) {
      const controller = new AbortController();
      const { signal } = controller;
      lastTask = lastTask
        .then(async () => {
          signal.throwIfAborted();
          const page = await pdf.getPage(pageNumber);
          await resumption;
          signal.throwIfAborted();
          await run(page, signal);
        })
        .catch((error: unknown) => {
          if (!signal.aborted) onError?.(error);
        });
      return () => controller.abort();
    },
  };
}
