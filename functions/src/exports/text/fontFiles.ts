import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const REGULAR = '400Regular';
const BOLD = '700Bold';

/** The fonts for Latin and Cyrillic letters, digits and punctuation. */
const FAMILIES = {
  regular: { name: 'Inter', weight: REGULAR },
  bold: { name: 'Inter', weight: BOLD },
  monospace: { name: 'JetBrains Mono', weight: REGULAR },
  handwriting: { name: 'Caveat', weight: REGULAR },
};
export type FontFamily = keyof typeof FAMILIES;

/** The Unicode scripts whose font is called "Noto Sans <script>". */
const NOTO_SANS_SCRIPTS = [
  'Arabic',
  'Armenian',
  'Bengali',
  'Devanagari',
  'Ethiopic',
  'Georgian',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Kannada',
  'Khmer',
  'Lao',
  'Malayalam',
  'Myanmar',
  'Oriya',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thaana',
  'Thai',
];

const SCRIPT_FONTS = [
  ...NOTO_SANS_SCRIPTS.map((script) => ({
    name: `Noto Sans ${script}`,
    pattern: new RegExp(`\\p{scx=${script}}`, 'u'),
  })),
  { name: 'Noto Serif Tibetan', pattern: /\p{scx=Tibetan}/u },
  {
    name: 'Noto Sans SC',
    // The two ranges are CJK punctuation and the full-width forms.
    pattern:
      /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Bopomofo}\u3000-\u303F\uFF00-\uFFEF]/u,
  },
  { name: 'Nanum Gothic', pattern: /\p{scx=Hangul}/u },
];

// The working directory is the deployed package or the project root. The CommonJS bundle has no `import.meta`.
const packageRequire = createRequire(path.resolve('package.json'));

function getFontPath(name: string, weight: string): string {
  const packageName = name.toLowerCase().replaceAll(' ', '-');
  return `@expo-google-fonts/${packageName}/${weight}/${name.replaceAll(' ', '')}_${weight}.ttf`;
}

/** The fonts that may have `grapheme`, in fallback order. */
export function listFontPaths(grapheme: string, family: FontFamily): string[] {
  const { name, weight } = FAMILIES[family];
  const scriptFonts = SCRIPT_FONTS.filter(({ pattern }) => pattern.test(grapheme));
  return [{ name }, ...scriptFonts].map((font) => getFontPath(font.name, weight));
}

export function readFontFile(fontPath: string): Buffer {
  return readFileSync(packageRequire.resolve(fontPath));
}
