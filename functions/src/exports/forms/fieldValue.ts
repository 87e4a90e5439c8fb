import {
  type PDF,
  PdfArray,
  type PdfDict,
  type PdfObject,
  PdfStream,
  PdfString,
} from '@libpdf/core';

import { FIELD_FLAGS, getFieldFlags, readField } from './fieldTree';
import { createResolver, listResolvedItems, resolveObject } from '../pdf/objects';

const CHECK_MARK = '✓';

function readText(object: PdfObject | null | undefined): string {
  if (object instanceof PdfStream) return PdfString.fromBytes(object.getDecodedData()).asString();
  return object instanceof PdfString ? object.asString() : '';
}

/** An option of a choice field is its text, or a pair of its value and its text. */
function readChosenOptions(pdf: PDF, field: PdfDict): string {
  const pairs = listResolvedItems(pdf, field, 'Opt')
    .filter((option) => option instanceof PdfArray)
    .map((pair) => pair.toArray().map((item) => readText(resolveObject(pdf, item))));
  return listResolvedItems(pdf, field, 'V')
    .map(readText)
    .map((value) => pairs.find(([optionValue]) => optionValue === value)?.[1] ?? value)
    .join(', ');
}

function readButtonText(pdf: PDF, widget: PdfDict, field: PdfDict): string {
  const resolve = createResolver(pdf);
  if (getFieldFlags(field) & FIELD_FLAGS.pushButton)
    return readText(widget.getDict('MK', resolve)?.get('CA', resolve));
  // The buttons of a radio group inherit one value, so only a widget's own entries give its state.
  const state = widget.getName('AS', resolve) ?? widget.getName('V', resolve);
  return state && state.value !== 'Off' ? CHECK_MARK : '';
}

/** The text that `widget` shows for the value of its field. */
export function readDisplayedText(pdf: PDF, widget: PdfDict): string {
  const field = readField(pdf, widget);
  const type = field.getName('FT')?.value;
  if (type === 'Btn') return readButtonText(pdf, widget, field);
  if (type === 'Ch') return readChosenOptions(pdf, field);
  const text = readText(field.get('V'));
  return getFieldFlags(field) & FIELD_FLAGS.password ? '*'.repeat(text.length) : text;
}
