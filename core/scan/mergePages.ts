// The package's default entry crashes under Metro for web, on its import of tslib.
import { PDFDocument } from 'pdf-lib/cjs';

import type { PageLayout } from './paper';
import { BRAND } from '../brand';

interface ScannedPage {
  layout: PageLayout;
  readJpeg(): Promise<Uint8Array>;
}

/** Each JPEG is embedded as it is, so no pixel passes through JavaScript. */
export async function mergePages(pages: ScannedPage[]): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setCreator(BRAND.name);
  const readPages = await Promise.all(
    pages.map(async (page) => ({ ...page.layout, jpeg: await page.readJpeg() })),
  );
  for (const { sheet, image, jpeg } of readPages) {
    // embedJpg reads from the start of the underlying buffer, ignoring a view's byteOffset.
    const embedded = await pdf.embedJpg(jpeg.byteOffset === 0 ? jpeg : new Uint8Array(jpeg));
    pdf.addPage([sheet.width, sheet.height]).drawImage(embedded, {
      ...image,
      x: (sheet.width - image.width) / 2,
      y: (sheet.height - image.height) / 2,
    });
  }
  // Object streams would be deflated in JavaScript, to save a few kilobytes.
  return (await pdf.save({ useObjectStreams: false })) as Uint8Array<ArrayBuffer>;
}
