import { type PDF, PdfArray, PdfDict, type PdfObject, PdfString } from '@libpdf/core';

import { createResolver, resolveObject, setEntries } from './objects';
import { ORIGINAL_FILE_NAME } from '../exportSource';
import { convertSignaturesToStamps } from '../forms/signatureStamps';

/** They describe the original's bytes: its signatures, and the standards that it claims to meet. */
const ORIGINAL_ONLY_KEYS = ['Perms', 'DSS', 'Legal', 'Metadata'];
const CARRIAGE_RETURN = 0x0d;

/** The library leaves a carriage return in a literal string unescaped, where it reads as a line feed. */
function toLosslessObject(object: PdfObject): PdfObject {
  return object instanceof PdfString && object.bytes.includes(CARRIAGE_RETURN)
    ? PdfString.fromBytes(object.bytes)
    : object;
}

/** Protects binary strings, such as palettes and UTF-16 text, from a rewrite. */
function protectStrings(pdf: PDF): void {
  const objects = new Set<PdfObject | null>([pdf.getCatalog()]);
  const visitChild = (child: PdfObject) => {
    objects.add(resolveObject(pdf, child));
    return toLosslessObject(child);
  };
  for (const object of objects) {
    if (object instanceof PdfDict)
      for (const [key, value] of object) object.set(key, visitChild(value));
    if (object instanceof PdfArray)
      object.toArray().forEach((item, index) => object.set(index, visitChild(item)));
  }
}

/** Removes from `pdf` all that would be untrue or broken once it is written as a new file. */
export function prepareReproduction(pdf: PDF): void {
  pdf.removeProtection({ ignorePermissions: true });
  convertSignaturesToStamps(pdf);
  for (const key of ORIGINAL_ONLY_KEYS) pdf.getCatalog().delete(key);
  protectStrings(pdf);
}

/** Makes `original` the only attachment. It contains those that it replaces. */
export function attachOriginal(pdf: PDF, original: Buffer): void {
  const catalog = pdf.getCatalog();
  catalog.getDict('Names', createResolver(pdf))?.delete('EmbeddedFiles');
  catalog.delete('AF');
  catalog.delete('Collection');
  // The library escapes a MIME type twice, so the optional entry is left out.
  pdf.addAttachment(ORIGINAL_FILE_NAME, original, { mimeType: '' });
  setEntries(catalog, { PageMode: 'UseAttachments' });
}
