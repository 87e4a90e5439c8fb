import type { ServerParts } from '../server/parts';

export const accountHandlers = {};
export const accountFileRoutes = [];

export function createAccountTriggers(_getParts: () => ServerParts) {
  return {};
}
