import type { PDF, PdfDict } from '@libpdf/core';

import {
  createDict,
  createResolver,
  findInheritedValue,
  listDicts,
  resolveObject,
} from '../pdf/objects';

/** ISO 32000-1, sections 12.7.3 and 12.7.4. */
const INHERITABLE_FIELD_KEYS = ['FT', 'Ff', 'V', 'DA', 'Q', 'MaxLen', 'Opt'];

export const FIELD_FLAGS = {
  readOnly: 1 << 0,
  multiline: 1 << 12,
  password: 1 << 13,
  pushButton: 1 << 16,
  comb: 1 << 24,
};

export function getAcroForm(pdf: PDF): PdfDict | undefined {
  return pdf.getCatalog().getDict('AcroForm', createResolver(pdf));
}

export function listWidgets(pdf: PDF): PdfDict[] {
  return pdf
    .getPages()
    .flatMap(({ dict }) => listDicts(pdf, dict, 'Annots'))
    .filter((annotation) => annotation.getName('Subtype')?.value === 'Widget');
}

/** Every field and widget. Readers also fill in a widget that the form's field tree does not list. */
export function listFieldNodes(pdf: PDF): PdfDict[] {
  const nodes = new Set([...listDicts(pdf, getAcroForm(pdf), 'Fields'), ...listWidgets(pdf)]);
  for (const node of nodes) {
    for (const relative of [...listDicts(pdf, node, 'Kids'), ...listDicts(pdf, node, 'Parent')])
      nodes.add(relative);
  }
  return [...nodes];
}

/** The field entries that apply to `node`, its own or inherited, with references resolved. */
export function readField(pdf: PDF, node: PdfDict): PdfDict {
  const field = createDict({});
  for (const key of INHERITABLE_FIELD_KEYS) {
    const entry = findInheritedValue(pdf, node, key) ?? getAcroForm(pdf)?.get(key);
    const value = entry && resolveObject(pdf, entry);
    if (value) field.set(key, value);
  }
  return field;
}

export function getFieldFlags(field: PdfDict): number {
  return field.getNumber('Ff')?.value ?? 0;
}

export function isSignedField(pdf: PDF, node: PdfDict): boolean {
  return readField(pdf, node).getDict('V')?.has('ByteRange') ?? false;
}
