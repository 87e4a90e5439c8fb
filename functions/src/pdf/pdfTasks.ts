import { SECOND_MS } from '../../../core/durations';
import type { ErrorCode } from '../../../core/errors';

const MEBIBYTE = 1024 * 1024;

/**
 * All that the server does with a user's PDF. A task runs only in the PDF process, which loads its
 * module at first use. Its parameters and result must survive a structured clone.
 */
export const pdfTasks = {
  inspect: {
    load: async () => (await import('./inspectPdf')).inspectPdf,
    limits: { cpuMs: 10 * SECOND_MS, memoryGrowthBytes: 384 * MEBIBYTE },
  },
  extractText: {
    load: async () => (await import('../fileText/extraction/extractPages')).extractFileText,
    limits: { cpuMs: 30 * SECOND_MS, memoryGrowthBytes: 512 * MEBIBYTE },
  },
  compareText: {
    load: async () => (await import('../fileText/comparison/compareFiles')).compareFiles,
    limits: { cpuMs: 60 * SECOND_MS, memoryGrowthBytes: 768 * MEBIBYTE },
  },
  export: {
    load: async () => (await import('../exports/buildExport')).buildExport,
    limits: { cpuMs: 60 * SECOND_MS, memoryGrowthBytes: 768 * MEBIBYTE },
  },
};

export type PdfTaskName = keyof typeof pdfTasks;
export type PdfTask<Name extends PdfTaskName> = Awaited<
  ReturnType<(typeof pdfTasks)[Name]['load']>
>;

export interface PdfTaskRequest {
  name: PdfTaskName;
  parameters: unknown[];
}

export type PdfTaskOutcome =
  { result: unknown } | { refusal: { code: ErrorCode; message: string } } | { error: unknown };

export interface PdfTaskReply {
  outcome: PdfTaskOutcome;
  cpuMs: number;
  residentBytes: number;
}
