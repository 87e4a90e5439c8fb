import { normalizeSingleLine } from '../../../../core/text';
import type { ParsedPdf } from '../../pdf/parsePdf';

type ParsedPage = Awaited<ReturnType<ParsedPdf['getPage']>>;
type Matrix = [number, number, number, number, number, number];

/** Distances between two runs of text, in font sizes. */
const LINE_BREAK_DISTANCE = 0.7;
const WORD_BREAK_DISTANCE = 0.25;
/** The Hidden and NoView flags of an annotation (ISO 32000-1, table 165). */
const INVISIBLE_FLAGS = 0b100010;
/** Normalization takes quadratic time in a run of marks, so a run is cut at 30 (UAX 15, section 13). */
const EXCESS_MARKS = /(\p{M}{30})\p{M}+/gu;

export interface TextLine {
  text: string;
  /** The distance from the top of the displayed page, as a fraction of its height. */
  top: number;
}

/** `x` and `y` are in the page's own coordinates. */
interface PositionedText {
  text: string;
  x: number;
  y: number;
}

interface TextRun {
  str: string;
  transform: number[];
  width: number;
  hasEOL: boolean;
}

/** The fields that this module reads. pdf.js types an annotation as `any`. */
interface Annotation {
  rect: [number, number, number, number];
  annotationFlags: number;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  password?: boolean;
  options?: { exportValue: string; displayValue: string }[];
  /** The lines that the appearance of a text field or a typewriter note draws. */
  textContent?: string[];
}

/** The page's lines in content order, with each form value after the line that is nearest to it. */
export async function readPageLines(page: ParsedPage): Promise<TextLine[]> {
  const [{ items }, annotations] = await Promise.all([
    page.getTextContent(),
    page.getAnnotations() as Promise<Annotation[]>,
  ]);
  const lines = joinRuns(items.filter((item) => 'str' in item));
  const values = annotations.map(readAnnotation).filter(({ text }) => text !== '');
  const viewport = page.getViewport({ scale: 1 });

  return insertValues(lines, values)
    .map(({ text, x, y }) => ({
      text: normalizeLine(text),
      top: viewport.convertToViewportPoint(x, y)[1] / viewport.height,
    }))
    .filter(({ text }) => text !== '');
}

function normalizeLine(text: string): string {
  return normalizeSingleLine(text.replace(EXCESS_MARKS, '$1')).replace(
    /[\u00AD\u2010\u2011]/g,
    '-',
  );
}

function joinRuns(runs: TextRun[]): PositionedText[] {
  const lines: PositionedText[] = [];
  let previousRun: TextRun | undefined;
  for (const run of runs) {
    const line = lines.at(-1);
    const separator = previousRun ? getSeparator(previousRun, run) : '\n';
    const [, , , , x, y] = run.transform as Matrix;
    if (line && separator !== '\n') line.text += separator + run.str;
    else if (run.str !== '') lines.push({ text: run.str, x, y });
    previousRun = run;
  }
  return lines;
}

/** pdf.js marks most gaps itself, but not one between two form XObjects, or a jump backwards. */
function getSeparator(previousRun: TextRun, run: TextRun): string {
  if (previousRun.hasEOL) return '\n';
  const [a, b, c, d, previousX, previousY] = previousRun.transform as Matrix;
  const [, , , , x, y] = run.transform as Matrix;
  const [deltaX, deltaY] = [x - previousX, y - previousY];
  const fontSize = Math.hypot(c, d);
  const advance = (deltaX * a + deltaY * b) / Math.hypot(a, b);
  const baselineShift = (deltaY * a - deltaX * b) / Math.hypot(a, b);

  if (Math.abs(baselineShift) > LINE_BREAK_DISTANCE * fontSize) return '\n';
  const gap = Math.max(advance - previousRun.width, -advance - run.width);
  return gap > WORD_BREAK_DISTANCE * fontSize ? ' ' : '';
}

function readAnnotation(annotation: Annotation): PositionedText {
  const [left, bottom, , top] = annotation.rect;
  return { text: listShownValues(annotation).join(' '), x: left, y: (bottom + top) / 2 };
}

function listShownValues(annotation: Annotation): string[] {
  const { annotationFlags, password, textContent, fieldType, fieldValue, options } = annotation;
  if (password || (annotationFlags & INVISIBLE_FLAGS) !== 0) return [];
  if (textContent) return textContent;
  if (fieldType !== 'Tx' && fieldType !== 'Ch') return [];
  return [fieldValue ?? []]
    .flat()
    .map(
      (value) => options?.find(({ exportValue }) => exportValue === value)?.displayValue ?? value,
    );
}

function insertValues(lines: PositionedText[], values: PositionedText[]): PositionedText[] {
  if (lines.length === 0) return values;
  const groups = lines.map((line) => ({ line, values: [] as PositionedText[] }));
  for (const value of values) {
    const nearestGroup = groups.reduce((nearest, group) =>
      measureDistance(group.line, value) < measureDistance(nearest.line, value) ? group : nearest,
    );
    nearestGroup.values.push(value);
  }
  return groups.flatMap((group) => [group.line, ...group.values]);
}

/** A label usually shares its field's row, so the vertical distance weighs far more. */
function measureDistance(line: PositionedText, value: PositionedText): number {
  return Math.abs(line.x - value.x) + 50 * Math.abs(line.y - value.y);
}
