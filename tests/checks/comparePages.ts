import { execa } from 'execa';
import sharp from 'sharp';

/** A cell is about as wide as a letter. */
const GRID_COLUMNS = 128;
/** In cells. Without a blur, a line on the border of two cells would count as a difference. */
const BLUR_SIGMA = 2;
/** Mean darkness, of 255, from which a cell has content. */
const MIN_CONTENT_DARKNESS = 8;
/** Renderers differ in substitute fonts and in the weight of thin lines, but not by this much. */
const MAX_DARKNESS_RATIO = 4;

export async function renderWithPoppler(filePath: string, pageNumber: number): Promise<Buffer> {
  const pageRange = ['-f', String(pageNumber), '-l', String(pageNumber)];
  const flags = ['-png', '-cropbox', '-scale-to', '1600', ...pageRange];
  const { stdout } = await execa('pdftoppm', [...flags, filePath], { encoding: 'buffer' });
  return Buffer.from(stdout);
}

async function getAspectRatio(image: Buffer): Promise<number> {
  const { width, height } = await sharp(image).metadata();
  return height / width;
}

async function measureCellDarkness(image: Buffer, rowCount: number): Promise<number[]> {
  const grid = sharp(image)
    .greyscale()
    .resize(GRID_COLUMNS, rowCount, { fit: 'fill' })
    .blur({ sigma: BLUR_SIGMA, precision: 'float', minAmplitude: 0.01 });
  return Array.from(await grid.raw().toBuffer(), (brightness) => 255 - brightness);
}

/** Describes how two images of one page differ, or returns null if they show the same content. */
export async function findPageDifference(actual: Buffer, expected: Buffer): Promise<string | null> {
  const [actualRatio, expectedRatio] = await Promise.all([actual, expected].map(getAspectRatio));
  if (Math.abs(actualRatio / expectedRatio - 1) > 0.01)
    return `aspect ratio ${actualRatio.toFixed(2)}, expected ${expectedRatio.toFixed(2)}`;

  const rowCount = Math.ceil(GRID_COLUMNS * expectedRatio);
  const actualCells = await measureCellDarkness(actual, rowCount);
  const expectedCells = await measureCellDarkness(expected, rowCount);
  const differingCells = expectedCells.filter((expectedDarkness, index) => {
    const darker = Math.max(expectedDarkness, actualCells[index]);
    const lighter = Math.min(expectedDarkness, actualCells[index]);
    return darker >= MIN_CONTENT_DARKNESS && darker > lighter * MAX_DARKNESS_RATIO;
  });
  if (differingCells.length === 0) return null;
  return `${differingCells.length} of ${expectedCells.length} cells differ from pdftoppm`;
}
