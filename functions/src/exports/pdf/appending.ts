import { type PDF, type PdfDict, PdfNumber, type PdfObject, type PdfRef } from '@libpdf/core';

/** ISO 32000-1, section 7.7.3.4. */
const INHERITABLE_PAGE_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

/** Why an original gets no incremental update. */
export type AppendBlocker = 'certified' | 'signed' | 'encrypted' | 'repaired' | 'oversize';

/** `pdf` is parsed from `bytes`. `expectedPageCount` is what the viewer's parser found at upload. */
export function findAppendBlocker(
  pdf: PDF,
  bytes: Buffer,
  expectedPageCount: number,
): AppendBlocker | null {
  const permissions = pdf.getCatalog().getDict('Perms', (reference) => pdf.getObject(reference));
  if (permissions?.has('DocMDP')) return 'certified';
  // A signature dictionary is never compressed, so this also finds one that no form field lists.
  if (bytes.includes('/ByteRange')) return 'signed';
  if (pdf.isEncrypted) return 'encrypted';

  const isWellFormed =
    // Readers disagree on the origin of byte offsets when anything precedes the header.
    bytes.indexOf('%PDF-') === 0 &&
    pdf.canSaveIncrementally() === null &&
    pdf.getPageCount() === expectedPageCount;
  return isWellFormed ? null : 'repaired';
}

function findInheritedValue(pdf: PDF, page: PdfDict, key: string): PdfObject | undefined {
  const resolveReference = (reference: PdfRef) => pdf.getObject(reference);
  const visitedNodes = new Set<PdfDict>();
  let node: PdfDict | undefined = page;
  while (node && !node.has(key) && !visitedNodes.has(node)) {
    visitedNodes.add(node);
    node = node.getDict('Parent', resolveReference);
  }
  return node?.get(key);
}

/** Appends all pages of `source` to `target`, and keeps the geometry of the pages of both. */
export async function appendPages(target: PDF, source: PDF): Promise<void> {
  // Inserting a page flattens the page tree, which drops what pages inherit from its inner nodes.
  for (const { dict } of target.getPages()) {
    for (const key of INHERITABLE_PAGE_KEYS) {
      const value = findInheritedValue(target, dict, key);
      if (value) dict.set(key, value);
    }
  }

  const pageIndexes = source.getPages().map(({ index }) => index);
  // The new pages must not inherit a rotation or a crop box from the root of the target's tree.
  for (const { dict } of await target.copyPagesFrom(source, pageIndexes)) {
    const mediaBox = dict.getArray('MediaBox');
    if (mediaBox) dict.set('CropBox', mediaBox);
    dict.set('Rotate', PdfNumber.of(0));
  }
}
