import { createScratchProjectId, serveFunctions } from '../../dev/server/serveFunctions';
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
  const projectId = createScratchProjectId();
  const clock = createTestClock();
  const server = await serveFunctions({ db: getAdminDb(projectId), clock, ...overrides });
  return { ...server, projectId, clock, runSchedule: () => runScheduledJobs(server.parts) };
}

export type IsolatedServer = Awaited<ReturnType<typeof startIsolatedServer>>;
