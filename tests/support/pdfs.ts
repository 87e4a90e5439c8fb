import { createCipheriv, createHash } from 'node:crypto';

import { PDFDocument, StandardFonts } from 'pdf-lib';

/** Incompressible bytes that depend only on `seed`. */
export function createSeededBytes(byteCount: number, seed: string): Buffer {
  const key = createHash('sha256').update(seed).digest();
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(byteCount));
}

/** An A4 PDF whose pages read "<text>, page <n>". `paddingBytes` adds an unreferenced stream of that size. */
export async function createPdf({
  text = 'Test document',
  pageCount = 1,
  paddingBytes = 0,
} = {}): Promise<Buffer> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pdf.addPage().drawText(`${text}, page ${pageNumber}`, { x: 60, y: 760, size: 22, font });
  }
  if (paddingBytes > 0)
    pdf.context.register(pdf.context.stream(createSeededBytes(paddingBytes, text)));
  return Buffer.from(await pdf.save({ objectsPerTick: Infinity }));
}
