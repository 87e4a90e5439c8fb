import createBidi from 'bidi-js';
import type * as HarfBuzz from 'harfbuzzjs';

import { type FontFamily, listFontPaths, readFontFile } from './fontFiles';

/** Replaces a grapheme that no font has. */
const MISSING_GLYPH = '□';
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
/** A line may break after a space, and before a Han or kana character. */
const LINE_BREAK_OPPORTUNITY = /(?<= )|(?=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}])/u;

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();
/** Shared by all exports of a process, because WebAssembly memory never shrinks. */
const fontsByPath = new Map<string, HarfBuzz.Font>();

type Direction = 'ltr' | 'rtl';

/** The glyphs that together show `text`, such as a letter with its marks, or a syllable. */
export interface Cluster {
  text: string;
  isRightToLeft: boolean;
  font: HarfBuzz.Font;
  /** In the font's units, from the cluster's origin. */
  glyphs: { id: number; x: number; y: number }[];
  advance: number;
}

export interface ShapedLine {
  /** From left to right. */
  clusters: Cluster[];
  /** In ems. */
  width: number;
}

/** A part of a line that has one font and one bidirectional embedding level. */
interface TextRun {
  text: string;
  startIndex: number;
  level: number;
  font: HarfBuzz.Font;
}

/** Keeps a right-to-left `text` from reordering the sentence around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function getBaseDirection(text: string): Direction {
  return bidi.getEmbeddingLevels(text).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

/** Shapes and wraps text of mixed scripts and directions. A font file is read only once it is needed. */
export class Typesetter {
  private readonly harfBuzz: typeof HarfBuzz;
  private readonly fontsByGrapheme = new Map<string, HarfBuzz.Font | undefined>();
  private readonly linesByText = new Map<string, ShapedLine>();

  private constructor(harfBuzz: typeof HarfBuzz) {
    this.harfBuzz = harfBuzz;
  }

  static async create(): Promise<Typesetter> {
    // The package has a top-level `await`, so the CommonJS bundle cannot `require` it.
    return new Typesetter(await import('harfbuzzjs'));
  }

  hasGlyphs(text: string, family: FontFamily): boolean {
    return splitGraphemes(text).every((grapheme) => this.findFont(grapheme, family));
  }

  shapeLine(text: string, family: FontFamily, direction = getBaseDirection(text)): ShapedLine {
    const key = `${family} ${direction} ${text}`;
    const cachedLine = this.linesByText.get(key);
    if (cachedLine) return cachedLine;

    const embedding = bidi.getEmbeddingLevels(text, direction);
    const runs = this.splitRuns(text, family, embedding.levels);
    const runsByStartIndex = new Map(runs.map((run) => [run.startIndex, run]));
    const clusters = bidi
      .getReorderedIndices(text, embedding)
      .flatMap((index) => runsByStartIndex.get(index) ?? [])
      .flatMap((run) => this.shapeRun(run));
    const width = clusters.reduce((sum, { advance, font }) => sum + advance / font.face.upem, 0);
    this.linesByText.set(key, { clusters, width });
    return { clusters, width };
  }

  /** `maxWidth` is in ems. A word that is wider breaks between any two graphemes. */
  wrapText(text: string, family: FontFamily, maxWidth: number): ShapedLine[] {
    const direction = getBaseDirection(text);
    const shape = (part: string) => this.shapeLine(part, family, direction);
    const segments = text
      .split(LINE_BREAK_OPPORTUNITY)
      .flatMap((word) => (shape(word.trimEnd()).width <= maxWidth ? [word] : splitGraphemes(word)));

    const lines: string[] = [];
    let freeWidth = -Infinity;
    for (const segment of segments) {
      if (shape(segment.trimEnd()).width > freeWidth) {
        lines.push('');
        freeWidth = maxWidth;
      }
      lines[lines.length - 1] += segment;
      freeWidth -= shape(segment).width;
    }
    return lines.filter(Boolean).map((line) => shape(line.trimEnd()));
  }

  private splitRuns(line: string, family: FontFamily, levels: Uint8Array): TextRun[] {
    const runs: TextRun[] = [];
    for (const { segment, index } of graphemeSegmenter.segment(line)) {
      // A joiner belongs to the grapheme before it, and so still reaches the shaper.
      if (!segment.replace(INVISIBLE_CHARACTERS, '')) continue;
      const ownFont = this.findFont(segment, family);
      const font = ownFont ?? this.findFont(MISSING_GLYPH, 'regular');
      if (!font) throw new Error('The regular font lacks the replacement glyph');

      const text = ownFont ? segment : MISSING_GLYPH;
      const level = levels[index] ?? 0;
      const lastRun = runs.at(-1);
      if (lastRun?.font === font && lastRun.level === level) lastRun.text += text;
      else runs.push({ text, startIndex: index, level, font });
    }
    return runs;
  }

  private shapeRun({ text, level, font }: TextRun): Cluster[] {
    const { Buffer, Direction, shape } = this.harfBuzz;
    const isRightToLeft = level % 2 === 1;
    const buffer = new Buffer();
    buffer.addText(text);
    buffer.setDirection(isRightToLeft ? Direction.RTL : Direction.LTR);
    buffer.guessSegmentProperties();
    shape(font, buffer);

    // HarfBuzz identifies a cluster by the index of its first character.
    const glyphs = buffer.getGlyphInfosAndPositions();
    const startIndexes = glyphs.map(({ cluster }) => cluster).sort((a, b) => a - b);
    const clustersByStartIndex = new Map<number, Cluster>();
    for (const { cluster: startIndex, codepoint: id, ...position } of glyphs) {
      const { xOffset = 0, yOffset = 0, xAdvance = 0 } = position;
      const endIndex = startIndexes.find((index) => index > startIndex);
      const cluster = clustersByStartIndex.get(startIndex) ?? {
        text: text.slice(startIndex, endIndex),
        isRightToLeft,
        font,
        glyphs: [],
        advance: 0,
      };
      cluster.glyphs.push({ id, x: cluster.advance + xOffset, y: yOffset });
      cluster.advance += xAdvance;
      clustersByStartIndex.set(startIndex, cluster);
    }
    return [...clustersByStartIndex.values()];
  }

  private findFont(grapheme: string, family: FontFamily): HarfBuzz.Font | undefined {
    const key = `${family} ${grapheme}`;
    if (!this.fontsByGrapheme.has(key)) {
      const characters = [...grapheme.replace(INVISIBLE_CHARACTERS, '')];
      const fontPath = listFontPaths(grapheme, family).find((candidate) =>
        characters.every((character) =>
          this.loadFont(candidate).nominalGlyph(character.codePointAt(0) ?? 0),
        ),
      );
      this.fontsByGrapheme.set(key, fontPath ? this.loadFont(fontPath) : undefined);
    }
    return this.fontsByGrapheme.get(key);
  }

  private loadFont(fontPath: string): HarfBuzz.Font {
    const { Blob, Face, Font } = this.harfBuzz;
    const font = fontsByPath.get(fontPath) ?? new Font(new Face(new Blob(readFontFile(fontPath))));
    fontsByPath.set(fontPath, font);
    return font;
  }
}
