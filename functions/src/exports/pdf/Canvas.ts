import type { PDF, PdfDict, PDFPage, PdfRef } from '@libpdf/core';

import { type Box, createBoxPath, formatPath, type Point, type Size } from './geometry';
import { createDict, formatNumbers, type PdfEntries, registerStream, setEntries } from './objects';
import { BRAND, LOGO } from '../../../../core/brand';
import { ClusterFont } from '../text/ClusterFont';
import type { FontFamily } from '../text/fontFiles';
import type { ShapedLine, Typesetter } from '../text/Typesetter';

/** Half the height of a capital letter, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

/** The sRGB primaries. PDF/A allows a device colour space only under a matching output intent. */
const CALIBRATED_RGB = {
  WhitePoint: [0.9505, 1, 1.089],
  Gamma: [2.2, 2.2, 2.2],
  Matrix: [0.4124, 0.2126, 0.0193, 0.3576, 0.7152, 0.1192, 0.1805, 0.0722, 0.9505],
};

export interface TextStyle {
  family: FontFamily;
  size: number;
  lineHeight: number;
  /** In the form #RRGGBB, like every colour here. */
  color: string;
}

export interface Paragraph {
  lines: ShapedLine[];
  style: TextStyle;
  height: number;
}

/** Where the origin of a path lies, and its scale. */
type PathTransform = Partial<Point & { scale: number }>;

export interface DrawnPage {
  page: PDFPage;
  /** The paragraphs are marked content, with identifiers that count from 0. */
  paragraphCount: number;
}

/** The content stream that is being drawn. */
interface Surface {
  operations: string[];
  isTagged: boolean;
  paragraphCount: number;
}

function parseColor(hexColor: string): number[] {
  return Array.from(Buffer.from(hexColor.slice(1), 'hex'), (component) => component / 255);
}

function formatTransform({ left = 0, top = 0, scale = 1 }: PathTransform): string {
  return `${formatNumbers(scale, 0, 0, scale, left, top)} cm`;
}

/**
 * Draws new pages and form XObjects into `pdf`, in points from their top left corner. It uses nothing
 * that any part of PDF/A forbids.
 */
export class Canvas {
  readonly pdf: PDF;
  readonly typesetter: Typesetter;
  private readonly font = new ClusterFont();
  private readonly resources: PdfDict;
  private readonly resourcesReference: PdfRef;
  private surface: Surface = { operations: [], isTagged: false, paragraphCount: 0 };

  constructor(pdf: PDF, typesetter: Typesetter) {
    this.pdf = pdf;
    this.typesetter = typesetter;
    const colorSpace = ['CalRGB', createDict(CALIBRATED_RGB)];
    const gradient = createDict({
      ShadingType: 2,
      ColorSpace: colorSpace,
      Coords: [0, 0, 1, 0],
      Function: createDict({
        FunctionType: 2,
        Domain: [0, 1],
        C0: parseColor(BRAND.primary),
        C1: parseColor(BRAND.navy),
        N: 1,
      }),
    });
    this.resources = createDict({
      ColorSpace: createDict({ Calibrated: colorSpace }),
      Shading: createDict({ Gradient: gradient }),
    });
    this.resourcesReference = pdf.register(this.resources);
  }

  appendPage(size: Size, draw: () => void): DrawnPage {
    const { operations, paragraphCount } = this.recordSurface(size, true, draw);
    const page = this.pdf.addPage(size);
    // The page must not inherit a crop box or a rotation from the root of the page tree.
    setEntries(page.dict, {
      CropBox: [0, 0, size.width, size.height],
      Rotate: 0,
      Resources: this.resourcesReference,
      Contents: registerStream(this.pdf, operations.join('\n')),
    });
    return { page, paragraphCount };
  }

  createForm(size: Size, draw: () => void, entries: PdfEntries = {}): PdfRef {
    return registerStream(this.pdf, this.recordSurface(size, false, draw).operations.join('\n'), {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, size.width, size.height],
      Resources: this.resourcesReference,
      ...entries,
    });
  }

  /** No text can be drawn afterwards. */
  embedFont(): void {
    const font = this.pdf.register(this.font.embedFont(this.pdf));
    setEntries(this.resources, { Font: createDict({ Text: font }) });
  }

  measureWidth(text: string, { family, size }: Pick<TextStyle, 'family' | 'size'>): number {
    return this.typesetter.shapeLine(text, family).width * size;
  }

  layOutParagraph(text: string, style: TextStyle, maxWidth: number): Paragraph {
    const lines = this.typesetter.wrapText(text, style.family, maxWidth / style.size);
    return { lines, style, height: lines.length * style.lineHeight };
  }

  drawParagraph({ lines, style }: Omit<Paragraph, 'height'>, { left, top }: Point): void {
    if (lines.length === 0) return;
    const { size, lineHeight, color } = style;
    const lineOperations = lines.map(({ clusters }, index) => {
      const baseline = top + (index + 0.5) * lineHeight + size * BASELINE_OFFSET;
      const codes = clusters.map((cluster) => this.font.encodeCluster(cluster)).join('');
      return `1 0 0 -1 ${formatNumbers(left, baseline)} Tm <${codes}> Tj`;
    });
    const operations = [
      `${formatNumbers(...parseColor(color))} sc`,
      `BT /Text ${formatNumbers(size)} Tf`,
      ...lineOperations,
      'ET',
    ];
    this.addContent(`/P <</MCID ${this.surface.paragraphCount++}>> BDC`, operations);
  }

  drawText(text: string, style: TextStyle, origin: Point): void {
    this.drawParagraph({ lines: [this.typesetter.shapeLine(text, style.family)], style }, origin);
  }

  fillPath(svgPath: string, color: string, transform: PathTransform = {}): void {
    this.addGraphic(
      formatTransform(transform),
      `${formatNumbers(...parseColor(color))} sc`,
      `${formatPath(svgPath)} f*`,
    );
  }

  strokePath(
    svgPath: string,
    { color, width }: { color: string; width: number },
    transform: PathTransform = {},
  ): void {
    this.addGraphic(
      formatTransform(transform),
      `${formatNumbers(...parseColor(color))} SC ${formatNumbers(width)} w 1 J 1 j`,
      `${formatPath(svgPath)} S`,
    );
  }

  fillBox(box: Box, color: string): void {
    this.fillPath(createBoxPath(box), color);
  }

  /** The brand's gradient, as in the app's headers. */
  fillGradientBox(box: Box): void {
    this.addGraphic(
      `${formatPath(createBoxPath(box))} W n`,
      formatTransform({ ...box, scale: box.width }),
      '/Gradient sh',
    );
  }

  drawLogo(origin: Point, size: number, color: string): void {
    const transform = { ...origin, scale: size / LOGO.size };
    this.fillPath(LOGO.quillPath, color, transform);
    this.strokePath(LOGO.strokePath, { color: BRAND.accent, width: LOGO.strokeWidth }, transform);
  }

  private recordSurface({ height }: Size, isTagged: boolean, draw: () => void): Surface {
    const setup = `1 0 0 -1 0 ${formatNumbers(height)} cm /Calibrated cs /Calibrated CS`;
    this.surface = { operations: [setup], isTagged, paragraphCount: 0 };
    draw();
    return this.surface;
  }

  private addGraphic(...operations: string[]): void {
    this.addContent('/Artifact BMC', ['q', ...operations, 'Q']);
  }

  private addContent(beginMark: string, operations: string[]): void {
    const content = operations.join('\n');
    this.surface.operations.push(this.surface.isTagged ? `${beginMark}\n${content}\nEMC` : content);
  }
}
