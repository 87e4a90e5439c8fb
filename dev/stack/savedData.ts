import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { HOST } from '../addresses';
import { getStackAddresses } from './environment';

/**
 * The CLI deletes an export's directory before it moves the new export there. So it exports to a
 * second directory, and a kill at any moment leaves one complete copy.
 */
export function getStagingDirectory(dataDirectory: string): string {
  return `${dataDirectory}.next`;
}

/** Replaces `dataDirectory` with the staged export, if there is a complete one. */
export async function promoteStagedExport(dataDirectory: string): Promise<void> {
  const stagingDirectory = getStagingDirectory(dataDirectory);
  if (!existsSync(path.join(stagingDirectory, 'firebase-export-metadata.json'))) return;
  await rm(dataDirectory, { recursive: true, force: true });
  await rename(stagingDirectory, dataDirectory);
}

/** Sends the request of `firebase emulators:export`, without the seconds that the CLI takes to load. */
export async function saveEmulatorData(dataDirectory: string): Promise<void> {
  const response = await fetch(`http://${HOST}:${getStackAddresses().ports.hub}/_admin/export`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path: getStagingDirectory(dataDirectory) }),
  });
  if (!response.ok)
    throw new Error(`The emulator hub replied ${response.status}: ${await response.text()}`);
  await promoteStagedExport(dataDirectory);
}
