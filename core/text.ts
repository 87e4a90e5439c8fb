// Control characters other than tab and line breaks, lone surrogates, and bidirectional overrides,
// which would reorder the text that surrounds a user's value.
const UNSAFE_CHARACTERS = /[^\P{Cc}\t\n\r]|[\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

export function normalizeMultiline(text: string): string {
  return text.replace(UNSAFE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

export function normalizeSingleLine(text: string): string {
  return normalizeMultiline(text).replace(/\s+/g, ' ');
}

/** Removes the spaces, dashes and invisible characters that typed or pasted numbers contain. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}\u2212]/gu, '');
}

/** The form in which text is compared in a search: any letter case, and "ё" as "е". */
export function foldForSearch(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll('ё', 'е');
}
