/** Accents, the vowel points of Hebrew and Arabic, and the Arabic tatweel. */
const OPTIONAL_MARKS = /[\u0640\u0300-\u036F\u0591-\u05C7\u064B-\u065F\u0670]/g;
/** Spaces, dashes, apostrophes and invisible characters, which a layout or a keyboard changes. */
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212'`‘’ʼ]/gu;
const QUOTATION_MARKS = /[“”„«»]/g;
/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { Æ: 'AE', Œ: 'OE', Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H' };
const CLUSTER = /\P{M}\p{M}*|\p{M}+/gu;

/** The form in which Find compares text. Each character, with its marks, folds independently of the others. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replaceAll('И\u0306', 'Й')
    .replace(OPTIONAL_MARKS, '')
    .replace(SEPARATORS, '')
    .replace(QUOTATION_MARKS, '"')
    .replace(/[ÆŒØŁĐĦ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

export interface TextRange {
  start: number;
  end: number;
}

/** For each code unit of `foldText(text)`, the range of `text` that it came from. */
export function listSourceRanges(text: string): TextRange[] {
  const foldedLengths = new Map<string, number>();
  const ranges: TextRange[] = [];
  let start = 0;
  for (const cluster of text.match(CLUSTER) ?? []) {
    const foldedLength = foldedLengths.get(cluster) ?? foldText(cluster).length;
    foldedLengths.set(cluster, foldedLength);
    const end = start + cluster.length;
    for (let index = 0; index < foldedLength; index++) ranges.push({ start, end });
    start = end;
  }
  return ranges;
}
