import type { ParsedPdf } from './parsePdf';

/** The "Please wait" page of Adobe's form designer has this address in every language. */
const PLACEHOLDER_PATTERN = /adobe\.com\/go\/(reader_download|acrreader)/;

/** Whether the content is an XFA template, which only Adobe's reader lays out, and not the pages. */
export async function isDynamicForm(pdf: ParsedPdf, bytes: Buffer): Promise<boolean> {
  const { info } = await pdf.getMetadata();
  if (!('IsXFAPresent' in info && info.IsXFAPresent)) return false;
  return (await hasOnlyPlaceholderPage(pdf)) || hasNeedsRenderingFlag(bytes);
}

async function hasOnlyPlaceholderPage(pdf: ParsedPdf): Promise<boolean> {
  if (pdf.numPages !== 1) return false;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  return PLACEHOLDER_PATTERN.test(items.map((item) => ('str' in item ? item.str : '')).join(''));
}

/** pdf.js does not expose this catalog entry (ISO 32000-1, table 28). */
async function hasNeedsRenderingFlag(bytes: Buffer): Promise<boolean> {
  const { PDF } = await import('@libpdf/core');
  // A file that only pdf.js can repair is judged by its page alone.
  const pdf = await PDF.load(bytes).catch(() => null);
  return pdf?.getCatalog().getBool('NeedsRendering')?.value === true;
}
