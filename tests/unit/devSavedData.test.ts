import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { getStagingDirectory, promoteStagedExport } from '../../dev/stack/savedData';

const METADATA_FILE = 'firebase-export-metadata.json';

/** An export without `metadata` is incomplete. */
async function writeExport(directory: string, metadata: string | null): Promise<void> {
  await mkdir(directory);
  if (metadata) await writeFile(path.join(directory, METADATA_FILE), metadata);
}

it.each([
  ['during an export', 'old', null, 'old'],
  ['after an export', 'old', 'new', 'new'],
  ['during the deletion of the old copy', null, 'new', 'new'],
])('a kill %s leaves the newest complete copy', async (_, saved, staged, expected) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'quillane-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dataDirectory = path.join(directory, 'emulators');
  await writeExport(dataDirectory, saved);
  await writeExport(getStagingDirectory(dataDirectory), staged);

  await promoteStagedExport(dataDirectory);

  expect(await readFile(path.join(dataDirectory, METADATA_FILE), 'utf8')).toBe(expected);
});
