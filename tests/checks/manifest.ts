import { readFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Reads `directory`/manifest.tsv into rows keyed by its header.
 * Throws if the header lacks one of `requiredColumns`; an empty cell reads as ''.
 */
export async function readManifest<Column extends string>(
  directory: string,
  requiredColumns: readonly Column[],
): Promise<Record<Column, string>[]> {
  const manifestPath = path.join(directory, 'manifest.tsv');
  const lines = (await readFile(manifestPath, 'utf8')).split(/\r?\n/);
  const [header = [], ...rows] = lines
    .filter((line) => line.trim())
    .map((line) => line.split('\t'));

  const missingColumns = requiredColumns.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`${manifestPath} lacks the columns: ${missingColumns.join(', ')}`);
  }
  return rows.map((cells) => {
    const entries = header.map((column, index) => [column, cells[index] ?? '']);
    return Object.fromEntries(entries) as Record<Column, string>;
  });
}
