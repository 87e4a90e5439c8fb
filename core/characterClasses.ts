// Sources of regular expressions, for the `u` flag.

/** A character of a script that has no spaces, so that a line can break anywhere. */
export const UNSPACED_CHARACTER =
  '[\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}]';

/** A letter, mark or digit of a script that separates its words. */
export const WORD_CHARACTER = `(?:(?!${UNSPACED_CHARACTER})[\\p{L}\\p{M}\\p{N}])`;
