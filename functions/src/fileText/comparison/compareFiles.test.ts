import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { compareFiles, comparePages } from './compareFiles';
import type { TextComparison } from '../../../../core/fileText/types';
import {
  addScannedPage,
  createContractWords,
  createTextPdf,
} from '../../../../tests/support/textPdfs';
import type { ExtractedPage } from '../extraction/extractPages';

/** Each removed text as "-text", and each added one as "+text". */
function listEdits({ passages }: TextComparison): string[] {
  return passages
    .flatMap(({ segments }) => segments)
    .filter(({ type }) => type !== 'context')
    .map(({ type, text }) => (type === 'added' ? '+' : '-') + text);
}

/** A form feed separates the pages of `text`. Every line is in the middle of its page. */
function createPages(text: string): ExtractedPage[] {
  return text.split('\f').map((pageText, index) => ({
    pageNumber: index + 1,
    lines: pageText.split('\n').map((line) => ({ text: line, top: 0.5 })),
    isReadable: true,
  }));
}

function compareTexts(oldText: string, newText: string): TextComparison {
  return comparePages(createPages(oldText), createPages(newText));
}

describe('an edited and reflowed contract', () => {
  /** Edits are planted this many words apart, so that two of them cannot be read as one. */
  const EDIT_SPACING = 12;
  const layoutArbitrary = fc.record({
    lineLength: fc.integer({ min: 40, max: 95 }),
    linesPerPage: fc.integer({ min: 15, max: 50 }),
    isHyphenated: fc.boolean(),
  });
  const editArbitrary = fc.record({
    slot: fc.nat(99),
    type: fc.constantFrom('insert', 'remove', 'replace'),
  });

  it('shows every planted edit and no other', async () => {
    const property = fc.asyncProperty(
      fc.nat(),
      layoutArbitrary,
      layoutArbitrary,
      fc.uniqueArray(editArbitrary, { selector: ({ slot }) => slot, maxLength: 90, size: 'max' }),
      async (textSeed, oldLayout, newLayout, edits) => {
        const oldWords = createContractWords(100 * EDIT_SPACING, String(textSeed));
        const newWords = oldWords.map((word) => [word]);
        const expectedEdits = edits
          .toSorted((first, second) => first.slot - second.slot)
          .flatMap(({ slot, type }) => {
            const oldWord = oldWords[slot * EDIT_SPACING];
            const newWord = `Planted${slot}`;
            const [words, expected] = {
              insert: [[newWord, oldWord], [`+${newWord}`]],
              remove: [[], [`-${oldWord}`]],
              replace: [[newWord], [`-${oldWord}`, `+${newWord}`]],
            }[type];
            newWords[slot * EDIT_SPACING] = words;
            return expected;
          });

        const comparison = await compareFiles(
          await createTextPdf(oldWords, oldLayout),
          await createTextPdf(newWords.flat(), newLayout),
        );
        // A removed word is quoted with the hyphen that divided it.
        const removeHyphens = (edit: string) => edit.replace(/(?<!^)-/g, '');
        expect(listEdits(comparison).map(removeHyphens)).toEqual(expectedEdits.map(removeHyphens));
      },
    );
    await fc.assert(property, { seed: 20, numRuns: 30, endOnFailure: true });
  });
});

it.each([
  ['a number', 'within 30 days', 'within 45 days', ['-30', '+45']],
  ['a decimal separator', 'pay 1,000.50 EUR', 'pay 1.000,50 EUR', ['-1,000.50', '+1.000,50']],
  ['a sign', 'balance 500', 'balance -500', ['+-']],
  ['letter case', 'the services', 'the Services', ['-services', '+Services']],
  ['a hyphen within a line', 'must re-sign it', 'must resign it', ['-re-sign', '+resign']],
  ['a script without spaces', '三十天内付款', '四十天\n内付款', ['-三', '+四']],
  ['a moved word', 'A may not sell. B may buy.', 'A may sell. B may not buy.', ['-not', '+not']],
])('shows a change of %s', (_, oldText, newText, edits) => {
  expect(listEdits(compareTexts(oldText, newText))).toEqual(edits);
});

it.each([
  ['a word divided between pages', 'on termination of', 'on termi-\fnation of'],
  ['a line that ends at a hyphen', 'a non-exclusive right', 'a non-\nexclusive right'],
  ['a line that ends at a slash', 'goods and/or work', 'goods and/\nor work'],
  ['a number broken in a narrow column', 'account 40702810', 'account 4070\n2810'],
])('sees no change in %s', (_, oldText, newText) => {
  expect(compareTexts(oldText, newText).passages).toEqual([]);
});

it('gives the page of a change in each file', () => {
  expect(compareTexts('Pay within 30 days', 'Pay\fwithin\f45 days').passages).toMatchObject([
    { oldPageNumber: 1, newPageNumber: 3 },
  ]);
});

it('lists a footnote that a reflow displaced as moved, and not as a change', () => {
  const [first, second, third] = ['a', 'b', 'c'].map((seed) =>
    createContractWords(40, seed).join(' '),
  );
  const footnote = 'the rates of the annex apply to each and any order';
  expect(
    compareTexts(
      `${first}\n${footnote}\f${second} ${third}`,
      `${first} ${second}\n${footnote}\f${third}`,
    ),
  ).toMatchObject({ changeCount: 0, passages: [{ kind: 'moved' }] });
});

it('lists every word of two texts that have nothing in common', () => {
  const [oldText, newText] = ['old', 'new'].map((prefix) =>
    Array.from({ length: 20_000 }, (_, index) => prefix + index).join(' '),
  );
  const edits = listEdits(compareTexts(oldText, newText));
  const joinEdits = (sign: string) =>
    edits.flatMap((edit) => (edit.startsWith(sign) ? edit.slice(1) : [])).join(' ');
  expect([joinEdits('-'), joinEdits('+')]).toEqual([oldText, newText]);
});

describe('running headers and footers', () => {
  const words = createContractWords(400, 'headers');

  it('are no change when one page becomes several', async () => {
    const comparison = await compareFiles(
      await createTextPdf(words),
      await createTextPdf(words, { linesPerPage: 10 }),
    );
    expect(comparison.passages).toEqual([]);
  });

  it('are no change when their total leaves out an attached page', async () => {
    const original = await createTextPdf(words, { linesPerPage: 10 });
    const comparison = await compareFiles(original, await addScannedPage({ original }));
    expect(comparison.passages).toEqual([]);
  });

  it('do not include a line that begins two pages by chance', () => {
    const pages = createPages('One\fdays.\nTwo\fdays.\nThree\fFour\fFive\fSix');
    for (const page of pages.slice(1, 3)) page.lines[0].top = 0.1;
    const onePage = createPages('One days. Two days. Three Four Five Six');
    expect(comparePages(onePage, pages).passages).toEqual([]);
  });

  it('show their own change once', async () => {
    const comparison = await compareFiles(
      await createTextPdf(words, { linesPerPage: 10, header: 'Contract 17' }),
      await createTextPdf(words, { linesPerPage: 12, header: 'Contract 18' }),
    );
    expect(listEdits(comparison)).toEqual(['-17', '+18']);
  });
});

describe('a scanned page', () => {
  it('is reported as unread', async () => {
    const original = await createTextPdf(createContractWords(100, 'scan'));
    expect(await compareFiles(original, await addScannedPage({ original }))).toMatchObject({
      changeCount: 0,
      newUnreadPageNumbers: [2],
    });
  });

  it('does not show the text of the other file as removed', async () => {
    const original = await createTextPdf(createContractWords(100, 'scan'));
    expect(await compareFiles(original, await addScannedPage())).toMatchObject({
      isComparable: false,
      passages: [],
    });
  });
});
