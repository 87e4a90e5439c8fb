import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { HOST, PROJECT_ID } from '../../dev/addresses';
import { createDevFunctions } from '../../dev/server/createDevFunctions';
import { createDevParts } from '../../dev/server/createDevParts';
import { getAdminDb } from '../../dev/stack/adminApp';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import type { ServerParts } from '../../functions/src/server/parts';

function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/**
 * Serves the real functions from the test's own process, on an empty database of the Firestore
 * emulator, with a clock that the test advances. Firestore triggers and the schedule do not fire.
 */
export async function startIsolatedServer(overrides: Partial<ServerParts> = {}) {
  const app = express();
  const httpServer = app.listen(0, HOST);
  await once(httpServer, 'listening');
  // The client closes idle connections. A server-side timeout would race with their reuse.
  httpServer.keepAliveTimeout = 0;
  const functionsUrl = `http://${HOST}:${(httpServer.address() as AddressInfo).port}`;

  const devParts = createDevParts();
  const projectId = `${PROJECT_ID}-${randomUUID().slice(0, 8)}`;
  const clock = createTestClock();
  const settings = { ...devParts.settings, filesUrl: `${functionsUrl}/files` };
  const parts: ServerParts = {
    ...devParts,
    db: getAdminDb(projectId),
    clock,
    settings,
    pushGateway: undefined,
    ...overrides,
  };

  for (const [name, handler] of Object.entries(createDevFunctions(() => parts))) {
    app.use(`/${name}`, ...(name === 'files' ? [] : [express.json({ limit: '10mb' })]), handler);
  }

  return {
    functionsUrl,
    projectId,
    db: parts.db,
    clock,
    parts,
    runSchedule: () => runScheduledJobs(parts),
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await parts.db.terminate();
    },
  };
}

export type IsolatedServer = Awaited<ReturnType<typeof startIsolatedServer>>;
