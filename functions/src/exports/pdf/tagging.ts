import { type PDF, PdfDict, type PdfRef, PdfString } from '@libpdf/core';

import type { DrawnPage } from './Canvas';
import {
  createDict,
  createResolver,
  listDicts,
  listItems,
  listNumbers,
  setEntries,
} from './objects';

/** The `Document` element if it is the only child of the root, which PDF/UA-2 requires; else the root. */
function findTopElement(pdf: PDF, root: PdfDict, rootReference: PdfRef) {
  const [reference, ...siblings] = listItems(pdf, root, 'K');
  const [dict] = listDicts(pdf, root, 'K');
  return reference?.type === 'ref' &&
    siblings.length === 0 &&
    dict?.getName('S')?.value === 'Document'
    ? { reference, dict }
    : { reference: rootReference, dict: root };
}

/** The largest key of a number tree, or -1. Its values are never numbers here. */
function findLargestKey(pdf: PDF, tree: PdfDict): number {
  const nodes = new Set([tree]);
  for (const node of nodes) listDicts(pdf, node, 'Kids').forEach((kid) => nodes.add(kid));
  return [...nodes]
    .flatMap((node) => listNumbers(pdf, node, 'Nums'))
    .reduce((largest, key) => Math.max(largest, key), -1);
}

/** Returns the key under which a page finds `elements`, the parents of its marked content. */
function addParentTreeEntry(pdf: PDF, root: PdfDict, elements: PdfRef[]): number {
  const resolve = createResolver(pdf);
  const storedTree = root.getDict('ParentTree', resolve);
  const tree = storedTree ?? createDict({});
  if (!storedTree) root.set('ParentTree', pdf.register(tree));

  const nextKey = root.getNumber('ParentTreeNextKey', resolve)?.value ?? 0;
  const key = Math.max(nextKey, findLargestKey(pdf, tree) + 1);
  const entry = [key, pdf.createArray(elements)];
  if (tree.has('Kids')) {
    const leaf = pdf.register(createDict({ Limits: [key, key], Nums: entry }));
    setEntries(tree, { Kids: [...listItems(pdf, tree, 'Kids'), leaf] });
  } else {
    setEntries(tree, { Nums: [...listItems(pdf, tree, 'Nums'), ...entry] });
  }
  setEntries(root, { ParentTreeNextKey: key + 1 });
  return key;
}

/** Adds the paragraphs of `pages` to the structure tree as its last section, if `pdf` is tagged. */
export function tagPages(pdf: PDF, pages: DrawnPage[], language: string): void {
  const rootReference = pdf.getCatalog().getRef('StructTreeRoot');
  const root = rootReference && pdf.getObject(rootReference);
  if (!rootReference || !(root instanceof PdfDict)) return;

  const parent = findTopElement(pdf, root, rootReference);
  const section = createDict({
    Type: 'StructElem',
    S: 'Sect',
    P: parent.reference,
    Lang: PdfString.fromString(language),
  });
  const sectionReference = pdf.register(section);
  const paragraphs = pages.flatMap(({ page, paragraphCount }) => {
    const elements = Array.from({ length: paragraphCount }, (_, contentId) =>
      pdf.register(
        createDict({ Type: 'StructElem', S: 'P', P: sectionReference, Pg: page.ref, K: contentId }),
      ),
    );
    setEntries(page.dict, { StructParents: addParentTreeEntry(pdf, root, elements) });
    return elements;
  });
  setEntries(section, { K: paragraphs });
  setEntries(parent.dict, { K: [...listItems(pdf, parent.dict, 'K'), sectionReference] });
}
