import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { EmbeddedFont, PDF } from '@libpdf/core';

/** In fallback order: Latin, Greek and Cyrillic; Han and kana; Hangul. */
const FONT_STACKS = {
  regular: [
    '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    '@expo-google-fonts/nanum-gothic/400Regular/NanumGothic_400Regular.ttf',
  ],
  bold: [
    '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
    '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
    '@expo-google-fonts/nanum-gothic/700Bold/NanumGothic_700Bold.ttf',
  ],
  monospace: ['@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf'],
};

/** Replaces a character that no font of the stack has. */
const MISSING_GLYPH = '□';
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** A line may break after a space, and before a Han or kana character. */
const LINE_BREAK_OPPORTUNITY = /(?<= )|(?=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])/u;

// The working directory is the deployed package or the project root. The CommonJS bundle has no `import.meta`.
const packageRequire = createRequire(path.resolve('package.json'));

export interface Typeface {
  family: keyof typeof FONT_STACKS;
  size: number;
}

interface TextRun {
  text: string;
  font: EmbeddedFont;
}

/** Measures and wraps text of mixed scripts. A font file is read and embedded only once it is needed. */
export class Typesetter {
  private readonly pdf: PDF;
  private readonly fontsByPath = new Map<string, EmbeddedFont>();

  constructor(pdf: PDF) {
    this.pdf = pdf;
  }

  /** Splits `text` into runs that each use one font. */
  splitRuns(text: string, { family }: Typeface): TextRun[] {
    const runs: TextRun[] = [];
    for (const character of text.replace(INVISIBLE_CHARACTERS, '')) {
      const glyph = this.findGlyph(character, family) ?? this.findGlyph(MISSING_GLYPH, family);
      if (!glyph) throw new Error(`Font family "${family}" lacks the replacement glyph`);
      const lastRun = runs.at(-1);
      if (lastRun?.font === glyph.font) lastRun.text += glyph.text;
      else runs.push(glyph);
    }
    return runs;
  }

  measureWidth(text: string, typeface: Typeface): number {
    return this.splitRuns(text, typeface).reduce(
      (width, run) => width + run.font.widthOfTextAtSize(run.text, typeface.size),
      0,
    );
  }

  /** A word that is wider than `maxWidth` breaks between any two characters. */
  wrapText(text: string, typeface: Typeface, maxWidth: number): string[] {
    const fitsOnLine = (line: string) => this.measureWidth(line.trimEnd(), typeface) <= maxWidth;
    const segments = text
      .split(LINE_BREAK_OPPORTUNITY)
      .flatMap((word) => (fitsOnLine(word) ? [word] : [...word]));

    const lines: string[] = [];
    let currentLine = '';
    for (const segment of segments) {
      if (!fitsOnLine(currentLine + segment)) {
        lines.push(currentLine.trimEnd());
        currentLine = '';
      }
      currentLine += segment;
    }
    return currentLine ? [...lines, currentLine] : lines;
  }

  private findGlyph(character: string, family: Typeface['family']): TextRun | null {
    const fontPath = FONT_STACKS[family].find((candidate) =>
      this.loadFont(candidate).canEncode(character),
    );
    return fontPath ? { text: character, font: this.loadFont(fontPath) } : null;
  }

  private loadFont(fontPath: string): EmbeddedFont {
    const font =
      this.fontsByPath.get(fontPath) ??
      this.pdf.embedFont(readFileSync(packageRequire.resolve(fontPath)));
    this.fontsByPath.set(fontPath, font);
    return font;
  }
}
