import { PDF, PdfDict, type PdfRef } from '@libpdf/core';

/** An A4 page at 72 dpi. */
const MIN_SCAN_PIXELS = 500_000;

/** Those of `pageNumbers` that hold a large image. pdf.js would decode each image to report it. */
export async function findScannedPages(bytes: Buffer, pageNumbers: number[]): Promise<number[]> {
  const pdf = await PDF.load(bytes).catch(() => null);
  // In a file that only pdf.js can repair, no page can be ruled out.
  if (!pdf) return pageNumbers;
  const resolveReference = (reference: PdfRef) => pdf.getObject(reference);

  function hasLargeImage(resources: PdfDict | undefined, visited: Set<PdfDict>): boolean {
    const objects = resources?.getDict('XObject', resolveReference);
    if (!objects || visited.has(objects)) return false;
    visited.add(objects);
    return [...objects.keys()].some((name) => {
      const object = objects.get(name, resolveReference);
      if (!(object instanceof PdfDict)) return false;
      const width = object.getNumber('Width', resolveReference)?.value ?? 0;
      const height = object.getNumber('Height', resolveReference)?.value ?? 0;
      return (
        width * height >= MIN_SCAN_PIXELS ||
        hasLargeImage(object.getDict('Resources', resolveReference), visited)
      );
    });
  }

  return pageNumbers.filter((pageNumber) =>
    hasLargeImage(pdf.getPage(pageNumber - 1)?.getResources(), new Set()),
  );
}
