import { AnnotationFlags, type PDF, type PdfObject } from '@libpdf/core';

import { getAcroForm, isSignedField, listFieldNodes } from './fieldTree';
import { listItems, listNumbers, resolveObject, setEntries } from '../pdf/objects';

const FIELD_KEYS = ['FT', 'T', 'V', 'Ff', 'Lock', 'SV', 'Parent'];

/**
 * A signature covers the bytes of the original, so in a rewritten file it would show as broken. Its
 * field is removed, and its appearance stays on the page as a stamp.
 */
export function convertSignaturesToStamps(pdf: PDF): void {
  const nodes = listFieldNodes(pdf);
  const signedNodes = nodes.filter((node) => isSignedField(pdf, node));
  const removedNodes = new Set<PdfObject | null>(signedNodes);
  const isKept = (item: PdfObject) => !removedNodes.has(resolveObject(pdf, item));

  const form = getAcroForm(pdf);
  if (form) setEntries(form, { Fields: listItems(pdf, form, 'Fields').filter(isKept) });
  for (const parent of nodes.filter((node) => node.has('Kids')))
    setEntries(parent, { Kids: listItems(pdf, parent, 'Kids').filter(isKept) });

  for (const node of signedNodes) {
    for (const key of FIELD_KEYS) node.delete(key);
    const [flags = 0] = listNumbers(pdf, node, 'F');
    // Readers draw a stamp that has no appearance as the word "Draft".
    const addedFlags = node.has('AP')
      ? AnnotationFlags.ReadOnly | AnnotationFlags.Locked
      : AnnotationFlags.Hidden;
    setEntries(node, { Subtype: 'Stamp', F: flags | addedFlags });
  }
}
