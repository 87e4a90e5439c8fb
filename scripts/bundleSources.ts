import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

interface SourceExpectations {
  /** Proves that the source maps were read at all. */
  required: RegExp;
  forbidden: RegExp[];
}

/** Checks what a build holds by its source maps, and returns the number of sources. */
export async function assertBundleSources(
  directory: string,
  { required, forbidden }: SourceExpectations,
): Promise<number> {
  const mapPaths = (await readdir(directory, { recursive: true })).filter((name) =>
    name.endsWith('.map'),
  );
  const maps = await Promise.all(
    mapPaths.map((mapPath) => readFile(path.join(directory, mapPath), 'utf8')),
  );
  const sources = [
    ...new Set(maps.flatMap((map) => (JSON.parse(map) as { sources: string[] }).sources)),
  ];

  if (!sources.some((source) => required.test(source)))
    throw new Error(`No source in ${directory} matches ${required}`);
  const violations = sources.filter((source) => forbidden.some((pattern) => pattern.test(source)));
  if (violations.length > 0)
    throw new Error(`${directory} holds forbidden sources:\n${violations.join('\n')}`);
  return sources.length;
}
