import { HOUR_MS, SECOND_MS } from '../../../core/durations';
import { hashSource } from '../server/hashSource';
import type { PdfBudget, ServerParts } from '../server/parts';
import { countUses, createLimitError, type RateLimit } from '../server/rateLimit';
import { recordUses } from '../server/reserveUses';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** Per source. A use is a whole second of one task's CPU time, so an ordinary file writes nothing. */
export const SOURCE_PDF_CPU_LIMIT: RateLimit = {
  name: 'sourcePdfCpuSeconds',
  maxCount: 1200,
  windowMs: HOUR_MS,
  errorCode: 'pdf_source_limit',
};

export function createPdfBudget(parts: ServerParts, source: string): PdfBudget {
  // The `files` function is not given the secret with which calls hash their source.
  const sourceId = hashSource(parts.settings.fileUrlSecret, source);
  return {
    sourceId,
    async requireCpuTime() {
      const usedSeconds = await runUnitOfWork(parts, (context) =>
        countUses(context, SOURCE_PDF_CPU_LIMIT, sourceId),
      );
      if (usedSeconds >= SOURCE_PDF_CPU_LIMIT.maxCount)
        throw createLimitError(SOURCE_PDF_CPU_LIMIT);
    },
    async chargeCpuTime(cpuMs) {
      const seconds = Math.floor(cpuMs / SECOND_MS);
      if (seconds > 0) await recordUses(parts, [SOURCE_PDF_CPU_LIMIT, sourceId], seconds);
    },
  };
}
