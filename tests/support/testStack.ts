import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv, { type Options as SirvOptions } from 'sirv';

import { readSecurityHeaders } from './securityHeaders';
import { HOST } from '../../dev/addresses';
import { getStackAddresses } from '../../dev/stack/environment';
import { isStackRunning } from '../../dev/stack/isStackRunning';
import { assertPortFree } from '../../dev/stack/prerequisites';
import type { RegisterCleanup } from '../../dev/stack/runCommand';
import { startStack } from '../../dev/stack/startStack';
import { copyPdfjsAssets, exportApp } from '../../scripts/expo';
import { resolveFromRoot } from '../../scripts/paths';

/** Moves this process and its children off the ports of `npm run dev`, unless an offset is already set. */
export function selectTestPorts(): void {
  process.env.QUILLANE_PORT_OFFSET ??= '10000';
}

/** Starts an empty stack, unless one is already running at the selected ports. */
export async function ensureStack(
  registerCleanup: RegisterCleanup,
): Promise<{ isOwnStack: boolean }> {
  if (await isStackRunning()) return { isOwnStack: false };
  await startStack(registerCleanup);
  return { isOwnStack: true };
}

async function sendEmulatorRequest(method: string, port: number, path: string): Promise<void> {
  const { ok, status } = await fetch(`http://${HOST}:${port}${path}`, { method });
  if (!ok) throw new Error(`${method} ${path} on port ${port} failed with status ${status}`);
}

/** A reset also drops the triggers. Enabling them registers them again, and ends the function processes. */
export async function resetFirestoreEmulator(): Promise<void> {
  const { ports } = getStackAddresses();
  await sendEmulatorRequest('PUT', ports.hub, '/functions/disableBackgroundTriggers');
  await sendEmulatorRequest('POST', ports.firestore, '/reset');
  await sendEmulatorRequest('PUT', ports.hub, '/functions/enableBackgroundTriggers');
}

interface DevAppOptions extends SirvOptions {
  exportFlags?: string[];
  prepareFiles?: (directory: string) => Promise<void>;
}

/** Exports the dev entry as an optimized browser build, and serves it on the stack's app port. */
export async function serveDevApp(
  registerCleanup: RegisterCleanup,
  { exportFlags = [], prepareFiles, ...sirvOptions }: DevAppOptions = {},
): Promise<void> {
  const { ports } = getStackAddresses();
  await assertPortFree('app', ports.app);
  const outputDirectory = resolveFromRoot('dev/dist');
  await copyPdfjsAssets(resolveFromRoot('dev'));
  await exportApp(resolveFromRoot('dev'), outputDirectory, ['--platform', 'web', ...exportFlags]);
  await prepareFiles?.(outputDirectory);

  const headers = await readSecurityHeaders();
  const serveFile = sirv(outputDirectory, { single: true, etag: true, ...sirvOptions });
  const server = createServer((request, response) =>
    serveFile(request, response.setHeaders(headers)),
  ).listen(ports.app, HOST);
  await once(server, 'listening');
  registerCleanup(() => server.close());
}
