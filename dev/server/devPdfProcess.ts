import { existsSync } from 'node:fs';

import type { PdfProcessEntry } from '../../functions/src/server/parts';

/** The emulator runs in the bundle's directory. An in-process server runs the sources, from the root. */
export const DEV_PDF_PROCESS: PdfProcessEntry = existsSync('pdfProcess.js')
  ? { modulePath: 'pdfProcess.js' }
  : { modulePath: 'functions/src/pdf/pdfProcess.ts', execArgv: ['--import', 'tsx'] };
