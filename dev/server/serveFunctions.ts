import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';

import { createDevFunctions } from './createDevFunctions';
import { createDevParts } from './createDevParts';
import type { ServerParts } from '../../functions/src/server/parts';
import { HOST, PROJECT_ID } from '../addresses';

/** A new project id, for which the Firestore emulator keeps an empty database. */
export function createScratchProjectId(): string {
  return `${PROJECT_ID}-${randomUUID().slice(0, 8)}`;
}

/** Serves the real functions from this process, on a free port. Triggers and the schedule do not fire. */
export async function serveFunctions(overrides: Partial<ServerParts>) {
  const app = express();
  const httpServer = app.listen(0, HOST);
  await once(httpServer, 'listening');
  // The client closes idle connections. A server-side timeout would race with their reuse.
  httpServer.keepAliveTimeout = 0;
  const functionsUrl = `http://${HOST}:${(httpServer.address() as AddressInfo).port}`;

  const devParts = createDevParts();
  const parts: ServerParts = {
    ...devParts,
    pushGateway: undefined,
    settings: { ...devParts.settings, filesUrl: `${functionsUrl}/files` },
    ...overrides,
  };
  for (const [name, handler] of Object.entries(createDevFunctions(() => parts))) {
    if (name !== 'files') app.use(`/${name}`, express.json({ limit: '10mb' }));
    // The event handlers among these are never requested.
    app.use(`/${name}`, handler as unknown as RequestHandler);
  }

  return {
    functionsUrl,
    db: parts.db,
    clock: parts.clock,
    parts,
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await parts.db.terminate();
    },
  };
}
