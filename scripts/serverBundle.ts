import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { ROOT_DIRECTORY } from './paths';
import functionsPackage from '../functions/package.json';

/**
 * Writes the server package's manifest, and returns the esbuild options that fill it from `entryPath`.
 * `core/` is inlined, so the package names no workspace.
 */
export async function prepareServerBundle(
  entryPath: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const { name, version, dependencies } = functionsPackage;
  const manifest = {
    name,
    version,
    private: true,
    main: 'index.js',
    engines: { node: '24' },
    dependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: { index: entryPath, pdfProcess: 'functions/src/pdf/pdfProcess.ts' },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
    // Firebase deploys each top-level export as a function, and an entry exports them as one object.
    footer: { js: 'module.exports = module.exports.functions;' },
  };
}
