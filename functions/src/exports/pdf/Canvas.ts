import { type Color, PDF, type PDFPage, rgb } from '@libpdf/core';

import { type Typeface, Typesetter } from './Typesetter';
import { BRAND, LOGO } from '../../../../core/brand';

/** Half the height of a capital letter, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

export interface TextStyle extends Typeface {
  lineHeight: number;
  /** In the form #RRGGBB, like every colour here. */
  color: string;
}

export interface Paragraph {
  lines: string[];
  style: TextStyle;
  height: number;
}

interface Point {
  left: number;
  top: number;
}

interface Box extends Point {
  width: number;
  height: number;
  radius?: number;
}

function parseColor(hexColor: string): Color {
  const [red = 0, green = 0, blue = 0] = Buffer.from(hexColor.slice(1), 'hex');
  return rgb(red / 255, green / 255, blue / 255);
}

/** Draws a new PDF, in points from the top left corner of the current page. */
export class Canvas {
  private readonly pdf = PDF.create();
  private readonly typesetter = new Typesetter(this.pdf);
  private readonly pages: PDFPage[] = [];
  private pageIndex = 0;

  private get page(): PDFPage {
    const page = this.pages[this.pageIndex];
    if (!page) throw new Error(`The canvas has no page at index ${this.pageIndex}`);
    return page;
  }

  addPage(size: { width: number; height: number }): void {
    this.pageIndex = this.pages.length;
    this.pages.push(this.pdf.addPage(size));
  }

  drawOnEachPage(draw: (pageNumber: number, pageCount: number) => void): void {
    for (const pageIndex of this.pages.keys()) {
      this.pageIndex = pageIndex;
      draw(pageIndex + 1, this.pages.length);
    }
  }

  measureWidth(text: string, style: TextStyle): number {
    return this.typesetter.measureWidth(text, style);
  }

  layOutParagraph(text: string, style: TextStyle, maxWidth: number): Paragraph {
    const lines = this.typesetter.wrapText(text, style, maxWidth);
    return { lines, style, height: lines.length * style.lineHeight };
  }

  drawParagraph({ lines, style }: Paragraph, { left, top }: Point): void {
    for (const [index, line] of lines.entries())
      this.drawText(line, style, { left, top: top + index * style.lineHeight });
  }

  drawText(text: string, style: TextStyle, { left, top }: Point): void {
    const { size, lineHeight, color } = style;
    const y = this.page.height - top - lineHeight / 2 - size * BASELINE_OFFSET;
    let x = left;
    for (const { text: runText, font } of this.typesetter.splitRuns(text, style)) {
      this.page.drawText(runText, { x, y, font, size, color: parseColor(color) });
      x += font.widthOfTextAtSize(runText, size);
    }
  }

  fillBox(box: Box, color: string): void {
    this.page.drawRectangle({ ...this.toRectangle(box), color: parseColor(color) });
  }

  /** The brand's diagonal gradient, as in the app's headers. */
  fillGradientBox(box: Box): void {
    const rectangle = this.toRectangle(box);
    const { x, y, width, height } = rectangle;
    const shading = this.pdf.createAxialShading({
      coords: [x, y + height, x + width, y],
      stops: [
        { offset: 0, color: parseColor(BRAND.primary) },
        { offset: 1, color: parseColor(BRAND.navy) },
      ],
    });
    this.page.drawRectangle({ ...rectangle, pattern: this.pdf.createShadingPattern({ shading }) });
  }

  /** `origin` is where the origin of the SVG path lies on the page. */
  strokePath(
    svgPath: string,
    origin: Point,
    { color, width, scale = 1 }: { color: string; width: number; scale?: number },
  ): void {
    this.page.drawSvgPath(svgPath, {
      ...this.toPagePoint(origin),
      scale,
      borderColor: parseColor(color),
      borderWidth: width * scale,
      lineCap: 'round',
      lineJoin: 'round',
    });
  }

  drawLogo(origin: Point, size: number, color: string): void {
    const scale = size / LOGO.size;
    this.page.drawSvgPath(LOGO.quillPath, {
      ...this.toPagePoint(origin),
      scale,
      color: parseColor(color),
      windingRule: 'evenodd',
    });
    this.strokePath(LOGO.strokePath, origin, {
      color: BRAND.accent,
      width: LOGO.strokeWidth,
      scale,
    });
  }

  /** Subsets the fonts to the glyphs in use. No text can be drawn afterwards. */
  finishPdf(): PDF {
    this.pdf.fonts.finalize(true);
    return this.pdf;
  }

  private toPagePoint({ left, top }: Point) {
    return { x: left, y: this.page.height - top };
  }

  private toRectangle({ left, top, width, height, radius }: Box) {
    return {
      ...this.toPagePoint({ left, top: top + height }),
      width,
      height,
      cornerRadius: radius,
    };
  }
}
