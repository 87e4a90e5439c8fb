import type { Evidence } from './evidence/evidenceSchema';
import type { ExportLocale } from './exportText';
import type { SealCredentials } from '../server/parts';

/** The original's name as an attachment and in an evidence pack. */
export const ORIGINAL_FILE_NAME = 'original.pdf';

/** The input of every export. `original` and `evidence` have passed their checks. */
export interface ExportSource {
  original: Buffer;
  evidence: Evidence;
  credentials: SealCredentials;
  locale: ExportLocale;
  /** The page on which anyone can check the export. */
  checkUrl: string;
}
