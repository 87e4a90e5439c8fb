import { cp } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { resolveFromRoot } from './paths';

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Babel makes many short-lived objects, which a larger young generation collects less often.
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=128`,
};

const PDFJS_ASSETS = ['legacy/build/pdf.worker.min.mjs', 'cmaps', 'standard_fonts', 'wasm', 'iccs'];

/** pdf.js fetches these at run time, and the app serves them itself. Expo refuses symlinks in `public/`. */
export async function copyPdfjsAssets(projectDirectory: string): Promise<void> {
  for (const asset of PDFJS_ASSETS) {
    const destination = path.join(projectDirectory, 'public/pdfjs', path.basename(asset));
    await cp(resolveFromRoot('node_modules/pdfjs-dist', asset), destination, { recursive: true });
  }
}

export async function exportApp(
  projectDirectory: string,
  outputDirectory: string,
  flags: string[],
): Promise<void> {
  await execa('expo', ['export', '--output-dir', outputDirectory, ...flags], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
  });
}
