import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PdfObject,
  type PdfRef,
  PdfStream,
} from '@libpdf/core';

/** A PDF object in short form: a string stands for a name. */
type PdfLiteral = PdfObject | string | number | PdfLiteral[];
export type PdfEntries = Record<string, PdfLiteral>;

function toPdfObject(literal: PdfLiteral): PdfObject {
  if (typeof literal === 'string') return PdfName.of(literal);
  if (typeof literal === 'number') return PdfNumber.of(literal);
  return Array.isArray(literal) ? new PdfArray(literal.map(toPdfObject)) : literal;
}

export function setEntries(dict: PdfDict, entries: PdfEntries): void {
  for (const [key, literal] of Object.entries(entries)) dict.set(key, toPdfObject(literal));
}

export function createDict(entries: PdfEntries): PdfDict {
  const dict = new PdfDict();
  setEntries(dict, entries);
  return dict;
}

export function registerStream(
  pdf: PDF,
  data: Uint8Array | string,
  entries: PdfEntries = {},
): PdfRef {
  return pdf.register(new PdfStream(createDict(entries), Buffer.from(data)));
}

/** The second parameter of a dictionary's getters, which makes them follow a reference. */
export function createResolver(pdf: PDF) {
  return (reference: PdfRef) => pdf.getObject(reference);
}

/** The unresolved items of an entry that holds an array, a single object or nothing. */
export function listItems(pdf: PDF, dict: PdfDict | undefined, key: string): PdfObject[] {
  const entry = dict?.get(key);
  const value = dict?.get(key, createResolver(pdf));
  if (value instanceof PdfArray) return value.toArray();
  return entry && value?.type !== 'null' ? [entry] : [];
}

export function resolveObject(pdf: PDF, object: PdfObject): PdfObject | null {
  return object.type === 'ref' ? pdf.getObject(object) : object;
}

export function listResolvedItems(pdf: PDF, dict: PdfDict | undefined, key: string) {
  return listItems(pdf, dict, key).map((item) => resolveObject(pdf, item));
}

export function listDicts(pdf: PDF, dict: PdfDict | undefined, key: string): PdfDict[] {
  return listResolvedItems(pdf, dict, key).filter((item) => item instanceof PdfDict);
}

export function listNumbers(pdf: PDF, dict: PdfDict | undefined, key: string): number[] {
  return listResolvedItems(pdf, dict, key)
    .filter((item) => item instanceof PdfNumber)
    .map(({ value }) => value);
}

/** `node` and its ancestors in the page tree or the field tree, from the nearest. */
function listAncestry(pdf: PDF, node: PdfDict): PdfDict[] {
  // A set visits what is added during its iteration, and ends on a cycle.
  const nodes = new Set([node]);
  for (const child of nodes) listDicts(pdf, child, 'Parent').forEach((parent) => nodes.add(parent));
  return [...nodes];
}

export function findInheritedValue(pdf: PDF, node: PdfDict, key: string): PdfObject | undefined {
  return listAncestry(pdf, node)
    .find((ancestor) => ancestor.has(key))
    ?.get(key);
}

/** Operands for a content stream, which allows no exponent notation. */
export function formatNumbers(...numbers: number[]): string {
  return numbers.map((number) => Number(number.toFixed(5))).join(' ');
}
