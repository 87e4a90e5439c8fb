import type { ServerParts } from '../server/parts';

export const outboxHandlers = { finishBatch: async () => {} };
export const outboxJobs = [];

export function createOutboxTriggers(_getParts: () => ServerParts) {
  return {};
}
