import {
  breakTextIntoLines,
  PageSizes,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  type RGB,
  rgb,
  StandardFonts,
} from 'pdf-lib';

import type { Company } from './companies';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 60;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const LINE_HEIGHT = 16.5;
const ROW_HEIGHT = 26;
const CELL_PADDING = 10;
const NUMBER_COLUMN_WIDTH = 82;

const TEXT_COLOR = rgb(0.1, 0.12, 0.17);
const SECONDARY_COLOR = rgb(0.39, 0.43, 0.5);
const RULE_COLOR = rgb(0.86, 0.88, 0.91);
const TINT_COLOR = rgb(0.95, 0.96, 0.97);
const WHITE = rgb(1, 1, 1);

interface TextStyle {
  size: number;
  font?: PDFFont;
  color?: RGB;
  isRightAligned?: boolean;
}

/** Lays blocks out from top to bottom on a company's letterhead, and starts pages as they fill. */
export class PageWriter {
  private readonly regular: PDFFont;
  private readonly bold: PDFFont;
  private readonly serif: PDFFont;
  private y = 0;

  private constructor(
    private readonly pdf: PDFDocument,
    private readonly company: Company,
  ) {
    this.regular = pdf.embedStandardFont(StandardFonts.Helvetica);
    this.bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
    this.serif = pdf.embedStandardFont(StandardFonts.TimesRoman);
  }

  static async create(company: Company, title: string, subtitle: string): Promise<PageWriter> {
    const writer = new PageWriter(await PDFDocument.create(), company);
    writer.pdf.setTitle(title);
    writer.startPage();
    writer.drawText(title, MARGIN, writer.advance(44), { size: 26, font: writer.bold });
    writer.drawText(subtitle, MARGIN, writer.advance(22), { size: 11, color: SECONDARY_COLOR });
    writer.advance(14);
    return writer;
  }

  startPage(): void {
    const { name, address, color } = this.company;
    this.pdf.addPage(PageSizes.A4);
    this.page.drawRectangle({ x: 0, y: PAGE_HEIGHT - 14, width: PAGE_WIDTH, height: 14, color });
    const y = PAGE_HEIGHT - MARGIN;
    this.drawText(name, MARGIN, y, { size: 14, font: this.bold, color });
    this.drawText(address, PAGE_WIDTH - MARGIN, y, {
      size: 9,
      color: SECONDARY_COLOR,
      isRightAligned: true,
    });
    this.drawBand(y - 14, 0.7, RULE_COLOR);
    this.y = y - 24;
  }

  writeSection(heading: string, ...paragraphs: string[]): void {
    // A heading never stands alone at the foot of a page.
    if (this.y < MARGIN + 6 * LINE_HEIGHT) this.startPage();
    this.drawText(heading, MARGIN, this.advance(30), {
      size: 12,
      font: this.bold,
      color: this.company.color,
    });
    const style = { size: 12, font: this.serif };
    const measureText = (text: string) => style.font.widthOfTextAtSize(text, style.size);
    for (const paragraph of paragraphs) {
      this.y -= 4;
      for (const line of breakTextIntoLines(paragraph, [' '], CONTENT_WIDTH, measureText))
        this.drawText(line, MARGIN, this.advance(LINE_HEIGHT), style);
    }
  }

  /** One row of labelled boxes. */
  writeFields(fields: Record<string, string>): void {
    const entries = Object.entries(fields);
    const y = this.advance(56);
    this.drawBand(y, 46, TINT_COLOR);
    for (const [index, [label, value]] of entries.entries()) {
      const x = MARGIN + CELL_PADDING + (index * CONTENT_WIDTH) / entries.length;
      this.drawText(label.toUpperCase(), x, y + 29, { size: 7.5, color: SECONDARY_COLOR });
      this.drawText(value, x, y + 12, { size: 11, font: this.bold });
    }
  }

  /** The first column takes the free width; the others are right-aligned. */
  writeTable(header: string[], rows: string[][], totalRow?: string[]): void {
    this.y -= 16;
    this.writeRow(header, { size: 9, font: this.bold, color: WHITE }, this.company.color);
    for (const row of rows) this.writeRow(row, { size: 10 });
    if (totalRow) this.writeRow(totalRow, { size: 11, font: this.bold }, TINT_COLOR);
  }

  save(): Promise<Uint8Array> {
    const pages = this.pdf.getPages();
    for (const [index, page] of pages.entries()) {
      const footer = `${this.pdf.getTitle()}  ·  Page ${index + 1} of ${pages.length}`;
      page.drawText(footer, {
        x: MARGIN,
        y: 36,
        size: 8,
        font: this.regular,
        color: SECONDARY_COLOR,
      });
    }
    return this.pdf.save();
  }

  private get page(): PDFPage {
    return this.pdf.getPage(this.pdf.getPageCount() - 1);
  }

  /** Moves down by `height`, onto a new page if needed, and returns the new y coordinate. */
  private advance(height: number): number {
    if (this.y - height < MARGIN) this.startPage();
    this.y -= height;
    return this.y;
  }

  private writeRow([label = '', ...values]: string[], style: TextStyle, fill?: RGB): void {
    const y = this.advance(ROW_HEIGHT);
    this.drawBand(y, fill ? ROW_HEIGHT : 0.5, fill ?? RULE_COLOR);
    this.drawText(label, MARGIN + CELL_PADDING, y + 9.5, style);
    for (const [index, value] of values.reverse().entries()) {
      const x = PAGE_WIDTH - MARGIN - CELL_PADDING - index * NUMBER_COLUMN_WIDTH;
      this.drawText(value, x, y + 9.5, { ...style, isRightAligned: true });
    }
  }

  private drawBand(y: number, height: number, color: RGB): void {
    this.page.drawRectangle({ x: MARGIN, y, width: CONTENT_WIDTH, height, color });
  }

  private drawText(text: string, x: number, y: number, style: TextStyle): void {
    const { size, font = this.regular, color = TEXT_COLOR, isRightAligned } = style;
    const offset = isRightAligned ? font.widthOfTextAtSize(text, size) : 0;
    this.page.drawText(text, { x: x - offset, y, size, font, color });
  }
}
