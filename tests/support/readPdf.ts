import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

import { hashBytes } from '../../functions/src/files/hashBytes';

/** What pdf.js finds in a file. Positions are in points from the top left corner of the displayed page. */
export async function readPdf(bytes: Uint8Array) {
  const { Util } = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1 });
    const { width, height, transform } = viewport;
    const textItems = (await page.getTextContent()).items
      .filter((item) => 'str' in item)
      .map((item) => {
        const [scaleX, skewY, , scaleY, left, baseline] = Util.transform(transform, item.transform);
        const isUpright = scaleX > 0 && scaleY < 0 && Math.abs(skewY) < 1e-6;
        return { text: item.str, left, right: left + item.width, baseline, isUpright };
      });
    const text = textItems
      .map((item) => item.text)
      .join(' ')
      .replace(/\s+/g, ' ');
    const annotations = (await page.getAnnotations()).map((annotation) => {
      const { subtype, fieldValue, readOnly, hasAppearance, backgroundColor } = annotation;
      const [left, top, right, bottom] = Util.normalizeRect(
        viewport.convertToViewportRectangle(annotation.rect),
      );
      return {
        subtype,
        fieldValue,
        readOnly,
        hasAppearance,
        backgroundColor,
        area: { left, top, right, bottom },
      };
    });
    pages.push({
      width,
      height,
      textItems,
      text,
      annotations,
      structure: await page.getStructTree(),
    });
  }

  const attachments: Record<string, { content: Uint8Array }> = (await pdf.getAttachments()) ?? {};
  await pdf.loadingTask.destroy();
  return {
    pages,
    text: pages.map((page) => page.text).join(' '),
    attachments: Object.values(attachments).map(({ content }) => Buffer.from(content)),
  };
}

/** Whether the last signature holds the digest of the whole file. `npm run check:exports` also checks its cryptography. */
export function isCoveredBySignature(bytes: Buffer): boolean {
  const byteRange = [...bytes.toString('latin1').matchAll(/\/ByteRange \[0 (\d+) +(\d+)/g)].at(-1);
  if (!byteRange) return false;
  const [gapStart, gapEnd] = byteRange.slice(1).map(Number);
  const digest = hashBytes(Buffer.concat([bytes.subarray(0, gapStart), bytes.subarray(gapEnd)]));
  return bytes.toString('latin1', gapStart, gapEnd).toLowerCase().includes(digest);
}

/** The strings that the annotations of the first page draw. */
export async function readAppearanceText(bytes: Uint8Array): Promise<string[]> {
  const { OPS } = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const { fnArray, argsArray } = await (await pdf.getPage(1)).getOperatorList();
  await pdf.loadingTask.destroy();
  const startIndex = fnArray.indexOf(OPS.beginAnnotation);
  return argsArray
    .filter((_, index) => startIndex >= 0 && index > startIndex && fnArray[index] === OPS.showText)
    .map(([glyphs]) => glyphs.map(({ unicode }: { unicode: string }) => unicode).join(''));
}
