import { type CallableRequest, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { createAccountTriggers } from './accounts';
import { createOutboxTriggers } from './outbox';
import { runScheduledJobs } from './scheduledJobs';
import { createTaskRunner } from './server/backgroundTask';
import type { Deployment } from './server/deployment';
import { executeCall } from './server/executeCall';
import type { ServerParts } from './server/parts';
import { serveFileRequest } from './server/serveFileRequest';
import { toHttpsError } from './server/toHttpsError';
import { STANDALONE_CALLS } from '../../core/contracts/callPaths';

/** `getParts` is called per invocation, because secrets do not exist while the functions are deployed. */
export function createFunctions(
  getParts: () => ServerParts,
  deployment: Deployment = { optionsByName: {} },
) {
  const { optionsByName } = deployment;
  const runTask = createTaskRunner(getParts);

  async function serveCall(name: string, request: CallableRequest<unknown>): Promise<unknown> {
    try {
      const parts = getParts();
      return await executeCall(parts, {
        name,
        token: request.auth?.token,
        data: request.data,
        source: parts.getRequestSource(request),
      });
    } catch (error) {
      throw toHttpsError(error);
    }
  }

  return {
    ...Object.fromEntries(
      STANDALONE_CALLS.map((name) => [
        name,
        onCall({ ...optionsByName[name] }, (request) => serveCall(name, request)),
      ]),
    ),
    api: onCall({ timeoutSeconds: 300, ...optionsByName.api }, (request) =>
      serveCall(request.rawRequest.path.split('/').at(-1) ?? '', request),
    ),
    files: onRequest(
      { cors: true, timeoutSeconds: 300, ...optionsByName.files },
      (request, response) => serveFileRequest(getParts(), request, response),
    ),
    // The app's connectivity probe has its own instances, so that it never waits behind a transfer.
    health: onRequest({ cors: true, ...optionsByName.health }, (_request, response) => {
      response.set('Cache-Control', 'no-store').status(204).end();
    }),
    runSchedule: onSchedule(
      { schedule: 'every 1 minutes', timeoutSeconds: 300, ...optionsByName.runSchedule },
      () => runTask(runScheduledJobs),
    ),
    ...createAccountTriggers(runTask, deployment),
    ...createOutboxTriggers(runTask, deployment),
  };
}
