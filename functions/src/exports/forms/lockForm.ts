import type { PDF, PdfDict } from '@libpdf/core';

import { drawFieldAppearance } from './fieldAppearance';
import {
  FIELD_FLAGS,
  getAcroForm,
  getFieldFlags,
  listFieldNodes,
  listWidgets,
  readField,
} from './fieldTree';
import { readDisplayedText } from './fieldValue';
import type { Canvas } from '../pdf/Canvas';
import { createResolver, setEntries } from '../pdf/objects';

/** Whether readers draw `widget` from its value, rather than from a stored appearance. */
function needsAppearance(pdf: PDF, widget: PdfDict): boolean {
  const resolve = createResolver(pdf);
  const type = readField(pdf, widget).getName('FT')?.value;
  const hasAppearance = widget.getDict('AP', resolve)?.has('N');
  if (!getAcroForm(pdf)?.getBool('NeedAppearances', resolve)?.value)
    return !hasAppearance && readDisplayedText(pdf, widget) !== '';
  return !hasAppearance || type === 'Tx' || type === 'Ch';
}

/** Makes every field read-only, with an appearance that shows its value. */
export function lockForm(canvas: Canvas): void {
  const { pdf } = canvas;
  for (const widget of listWidgets(pdf))
    if (needsAppearance(pdf, widget)) drawFieldAppearance(canvas, widget);

  for (const node of listFieldNodes(pdf)) {
    // A widget that is not also a field inherits its flags.
    if (node.has('T') || node.has('FT') || node.has('Ff'))
      setEntries(node, { Ff: getFieldFlags(readField(pdf, node)) | FIELD_FLAGS.readOnly });
  }

  // A reader that redraws or recalculates fields changes the sealed file, and XFA ignores the flags.
  for (const key of ['NeedAppearances', 'CO', 'XFA']) getAcroForm(pdf)?.delete(key);
}
