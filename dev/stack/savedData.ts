import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { SECOND_MS } from '../../core/durations';
import { HOST } from '../addresses';
import { getStackAddresses } from './environment';
import { repeatTask } from './repeatTask';
import type { RegisterCleanup } from './runCommand';

const SAVE_PAUSE_MS = 10 * SECOND_MS;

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
async function saveEmulatorData(dataDirectory: string): Promise<void> {
  await mkdir(path.dirname(dataDirectory), { recursive: true });
  const response = await fetch(`http://${HOST}:${getStackAddresses().ports.hub}/_admin/export`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path: getStagingDirectory(dataDirectory) }),
  });
  if (!response.ok)
    throw new Error(`The emulator hub replied ${response.status}: ${await response.text()}`);
  await promoteStagedExport(dataDirectory);
}

/** Saves periodically and at the exit. The CLI's `--export-on-exit` would also save a half-started stack. */
export function startAutosave(dataDirectory: string, registerCleanup: RegisterCleanup): void {
  const saveData = () => saveEmulatorData(dataDirectory);
  registerCleanup(saveData);
  repeatTask(registerCleanup, { name: 'Saving the data', pauseMs: SAVE_PAUSE_MS }, saveData);
}
