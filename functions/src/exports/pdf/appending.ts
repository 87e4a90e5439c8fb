import type { PDF } from '@libpdf/core';

import { createResolver, findInheritedValue } from './objects';
import { isSignedField, listFieldNodes } from '../forms/fieldTree';

/** ISO 32000-1, section 7.7.3.4. */
const INHERITABLE_PAGE_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

/** Why an original gets no incremental update. */
export type AppendBlocker =
  'certified' | 'signed' | 'usageRights' | 'encrypted' | 'repaired' | 'unsupported' | 'oversize';

/** `pdf` is parsed from `bytes`. */
export function findAppendBlocker(pdf: PDF, bytes: Buffer): AppendBlocker | null {
  const permissions = pdf.getCatalog().getDict('Perms', createResolver(pdf));
  if (permissions?.has('DocMDP')) return 'certified';
  if (listFieldNodes(pdf).some((node) => isSignedField(pdf, node))) return 'signed';
  if (permissions?.has('UR3') || permissions?.has('UR')) return 'usageRights';
  if (pdf.isEncrypted) return 'encrypted';
  // Readers disagree on the origin of byte offsets when anything precedes the header.
  if (pdf.recoveredViaBruteForce || bytes.indexOf('%PDF-') !== 0) return 'repaired';
  return pdf.canSaveIncrementally() === null ? null : 'unsupported';
}

/** Adding a page flattens the page tree, which would drop what pages inherit from its inner nodes. */
export function inlineInheritedPageEntries(pdf: PDF): void {
  for (const { dict } of pdf.getPages()) {
    for (const key of INHERITABLE_PAGE_KEYS) {
      const value = findInheritedValue(pdf, dict, key);
      if (value) dict.set(key, value);
    }
  }
}
