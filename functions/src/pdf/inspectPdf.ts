import { exceedsInflationLimit } from './inflationLimit';
import { isDynamicForm } from './isDynamicForm';
import { type ParsedPdf, parsePdf } from './parsePdf';
import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';

/** Readers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;
const TRAILER_KEYWORDS = ['%%EOF', 'startxref', 'trailer'];
const OBJECT_START_PATTERN = /\d\s+\d+\s+obj\b/;
/** Each look-up walks the page tree, so loading all of 2,000 pages would take seconds. */
const MAX_SAMPLE_PAGES = 100;

/** Validates `bytes` by their content. Throws the upload code for a file that a signer could not read. */
export async function inspectPdf(bytes: Buffer): Promise<{ pageCount: number }> {
  const hasHeader = bytes.subarray(0, HEADER_SEARCH_BYTES).includes('%PDF-');
  assertThat(hasHeader, 'not_a_pdf', `No PDF header in the first ${HEADER_SEARCH_BYTES} bytes`);
  assertThat(!isTruncated(bytes), 'pdf_damaged', 'No trailer follows the last object');

  return parsePdf(bytes, async (pdf) => {
    const pageCount = pdf.numPages;
    assertThat(
      !(await isDynamicForm(pdf, bytes)),
      'pdf_dynamic_form',
      'The content is an XFA template',
    );
    assertThat(
      pageCount <= LIMITS.filePages,
      'pdf_too_many_pages',
      `pageCount ${pageCount} exceeds ${LIMITS.filePages}`,
    );
    assertThat(pageCount > 0, 'pdf_damaged', 'The page tree is empty');
    await loadSamplePages(pdf);
    assertThat(!exceedsInflationLimit(bytes), 'pdf_damaged', 'The streams inflate past the limit');
    return { pageCount };
  });
}

/**
 * Whether an object follows the last trailer. pdf.js repairs such a file, and would show it with
 * blank pages or without its last revision.
 */
function isTruncated(bytes: Buffer): boolean {
  const trailerOffset = Math.max(...TRAILER_KEYWORDS.map((keyword) => bytes.lastIndexOf(keyword)));
  return trailerOffset < 0 || OBJECT_START_PATTERN.test(bytes.toString('latin1', trailerOffset));
}

/** `numPages` is the file's own claim. Loading a page fails if its branch of the tree is broken. */
async function loadSamplePages(pdf: ParsedPdf): Promise<void> {
  const stride = Math.ceil(pdf.numPages / MAX_SAMPLE_PAGES);
  for (let pageNumber = pdf.numPages; pageNumber > 0; pageNumber -= stride)
    await pdf.getPage(pageNumber);
}
