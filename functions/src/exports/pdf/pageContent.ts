import { type PDF, PDFEmbeddedPage, type PDFPage, type PdfRef, PdfStream } from '@libpdf/core';

import { type Box, getDisplayMatrix, type Size } from './geometry';
import { formatNumbers, listItems, listResolvedItems, registerStream, setEntries } from './objects';

/** A comment, a string, the data of an inline image, or a name, number or operator. */
const CONTENT_TOKEN =
  /%[^\r\n]*|\((?:\\.|[^\\()]|\((?:\\.|[^\\()])*\))*\)|ID\s.*?(?:\sEI(?=\s)|$)|\/?[^\s\0()<>[\]/%]+/gs;

export interface Form extends Size {
  reference: PdfRef;
}

/** Paints `form` upright in `box` of the displayed page, as an artifact: the certificate has the same text. */
function formatPainting(page: PDFPage, form: Form, box: Box): string {
  const { reference, width, height } = form;
  const name = page.registerXObject(
    new PDFEmbeddedPage(reference, { x: 0, y: 0, width, height }, width, height),
  );
  const bottom = page.height - box.top - box.height;
  return [
    '/Artifact BMC q',
    `${formatNumbers(...getDisplayMatrix(page.getCropBox(), page.rotation).toArray())} cm`,
    `${formatNumbers(box.width / width, 0, 0, box.height / height, box.left, bottom)} cm`,
    `/${name} Do Q EMC\n`,
  ].join('\n');
}

/** The lowest and the final depth of the graphics state stack. Both are 0 in well-formed content. */
function measureStateDepth(pdf: PDF, page: PDFPage) {
  const content = listResolvedItems(pdf, page.dict, 'Contents')
    .filter((item) => item instanceof PdfStream)
    .map((stream) => Buffer.from(stream.getDecodedData()).toString('latin1'))
    .join('\n');
  let depth = 0;
  let lowestDepth = 0;
  for (const [token] of content.matchAll(CONTENT_TOKEN)) {
    if (token === 'q') depth++;
    if (token === 'Q') lowestDepth = Math.min(lowestDepth, --depth);
  }
  return { lowestDepth, finalDepth: depth };
}

/** Paints forms over the page's content, whatever graphics state that content leaves behind. */
export function paintOverContent(pdf: PDF, page: PDFPage, forms: (Form & Box)[]): void {
  const { lowestDepth, finalDepth } = measureStateDepth(pdf, page);
  const saveCount = 1 - lowestDepth;
  const paintings = forms.map((form) => formatPainting(page, form, form));
  setEntries(page.dict, {
    Contents: [
      registerStream(pdf, 'q\n'.repeat(saveCount)),
      ...listItems(pdf, page.dict, 'Contents'),
      registerStream(pdf, `\n${'Q\n'.repeat(saveCount + finalDepth)}${paintings.join('')}`),
    ],
  });
}

/** Extends the displayed page downwards by a strip that `form` fills. */
export function addBottomStrip(pdf: PDF, page: PDFPage, form: Form): void {
  const stripHeight = Math.round((form.height * page.width) / form.width);
  const strip = { left: 0, top: page.height, width: page.width, height: stripHeight };
  const { x, y, width, height } = page.getCropBox();
  // Without this clip, the strip would reveal content that the crop box hid.
  const clip = `${formatNumbers(x, y, width, height)} re W n\n`;
  // Before the page's own content, the graphics state is known.
  const prefix = registerStream(pdf, formatPainting(page, form, strip) + clip);

  const getExtension = (rotation: number) => (page.rotation === rotation ? stripHeight : 0);
  const left = x - getExtension(270);
  const bottom = y - getExtension(0);
  const right = x + width + getExtension(90);
  const top = y + height + getExtension(180);
  const media = page.getMediaBox();
  setEntries(page.dict, {
    Contents: [prefix, ...listItems(pdf, page.dict, 'Contents')],
    CropBox: [left, bottom, right, top],
    MediaBox: [
      Math.min(left, media.x),
      Math.min(bottom, media.y),
      Math.max(right, media.x + media.width),
      Math.max(top, media.y + media.height),
    ],
  });
}
