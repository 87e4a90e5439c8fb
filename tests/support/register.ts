import { readSheet } from 'read-excel-file/node';

/** The register's rows, keyed by column header. A date cell's local time is read as UTC. */
export async function parseRegister(bytes: Buffer): Promise<Record<string, unknown>[]> {
  const [headers = [], ...rows] = await readSheet(bytes);
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
  );
}
