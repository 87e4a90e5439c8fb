import { type PDF, type PdfDict, PdfString } from '@libpdf/core';
import svg2ttf from 'svg2ttf';
import svgPath from 'svgpath';

import type { Cluster } from './Typesetter';
import { BRAND } from '../../../../core/brand';
import { createDict, registerStream } from '../pdf/objects';

const FONT_NAME = `${BRAND.name}Text`;
/** The size of PDF's glyph space, so that widths need no conversion. */
const UNITS_PER_EM = 1000;
const ASCENT = 970;
const DESCENT = -240;
const SYMBOLIC_FONT_FLAG = 4;
const MAX_CMAP_BLOCK_LENGTH = 100;
const AFTER_FIRST_CHARACTER = /(?<=^.)/su;

/** A character code of the embedded font. */
interface Character {
  text: string;
  outline: string;
  width: number;
}

function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

function mergeOutlines({ font, glyphs }: Cluster): string {
  const scale = UNITS_PER_EM / font.face.upem;
  return glyphs
    .map(({ id, x, y }) => svgPath(font.glyphToPath(id)).translate(x, y).scale(scale).round(0))
    .join('');
}

/**
 * Readers restore right-to-left text by reversing its characters, which would garble a code that
 * stands for several. pdf.js gives no width to a code that includes a mark, so a base letter is
 * always a code of its own. Only a cluster's first code has an outline.
 */
function splitCharacters(cluster: Cluster): Character[] {
  const { text, isRightToLeft, advance, font } = cluster;
  const texts = isRightToLeft ? [...text].reverse() : text.split(AFTER_FIRST_CHARACTER);
  const width = Math.round((Math.max(0, advance) * UNITS_PER_EM) / font.face.upem / texts.length);
  return texts.map((characterText, index) => ({
    text: characterText,
    outline: index === 0 ? mergeOutlines(cluster) : '',
    width,
  }));
}

/** ISO 32000-1, section 9.10.3. */
function formatUnicodeMap(characters: Character[]): string {
  const mappings = characters.map(({ text }, index) => {
    const utf16Hex = Buffer.from(text, 'utf16le').swap16().toString('hex');
    return `<${formatCode(index + 1)}> <${utf16Hex}>`;
  });
  const blocks: string[] = [];
  while (mappings.length > 0) {
    const block = mappings.splice(0, MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * The one TrueType font of an export, in which each glyph is a whole shaped cluster. Shaping splits,
 * merges and reorders glyphs, so only a cluster maps back to its text, as search and PDF/A require.
 */
export class ClusterFont {
  /** The code of a character is its index plus 1: code 0 is the missing glyph. */
  private readonly characters: Character[] = [];
  private readonly codesByCluster = new Map<string, string>();

  /** Adds `cluster` to the font, and returns its character codes in hexadecimal. */
  encodeCluster(cluster: Cluster): string {
    const key = JSON.stringify({ ...cluster, font: cluster.font.ptr });
    const codes =
      this.codesByCluster.get(key) ??
      splitCharacters(cluster)
        .map((character) => formatCode(this.characters.push(character)))
        .join('');
    this.codesByCluster.set(key, codes);
    return codes;
  }

  embedFont(pdf: PDF): PdfDict {
    const { program, glyphIds } = this.buildProgram();
    const descriptor = createDict({
      Type: 'FontDescriptor',
      FontName: FONT_NAME,
      Flags: SYMBOLIC_FONT_FLAG,
      FontBBox: [-1, -1, 4, 2].map((ems) => ems * UNITS_PER_EM),
      ItalicAngle: 0,
      Ascent: ASCENT,
      Descent: DESCENT,
      CapHeight: 730,
      StemV: 80,
      FontFile2: registerStream(pdf, program, { Length1: program.length }),
    });
    const cidFont = createDict({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: FONT_NAME,
      CIDSystemInfo: createDict({
        Registry: PdfString.fromString('Adobe'),
        Ordering: PdfString.fromString('Identity'),
        Supplement: 0,
      }),
      FontDescriptor: pdf.register(descriptor),
      W: [1, this.characters.map(({ width }) => width)],
      CIDToGIDMap: registerStream(
        pdf,
        Buffer.from([0, ...glyphIds].map(formatCode).join(''), 'hex'),
      ),
    });
    return createDict({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [pdf.register(cidFont)],
      ToUnicode: registerStream(pdf, formatUnicodeMap(this.characters)),
    });
  }

  private buildProgram() {
    // svg2ttf merges equal glyphs, so they are merged here first, where their ids are assigned.
    const idsByElement = new Map<string, number>();
    const glyphIds = this.characters.map(({ outline, width }) => {
      const element = `<glyph glyph-name="" horiz-adv-x="${width}" d="${outline}"/>`;
      const id = idsByElement.get(element) ?? idsByElement.size + 1;
      idsByElement.set(element, id);
      return id;
    });
    const svgFont = `<svg><font id="${FONT_NAME}">
      <font-face font-family="${FONT_NAME}" units-per-em="${UNITS_PER_EM}" ascent="${ASCENT}" descent="${DESCENT}"/>
      ${[...idsByElement.keys()].join('')}
    </font></svg>`;
    return { program: svg2ttf(svgFont).buffer, glyphIds };
  }
}
