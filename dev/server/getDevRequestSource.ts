import type { CallableRequest } from 'firebase-functions/https';

import { readRequestSource } from '../../functions/src/production/readRequestSource';

/**
 * Every local request comes from loopback, so each inviting workspace and each address that signs
 * in counts as a source of its own. A test chooses a shared source by sending X-Forwarded-For.
 */
export function getDevRequestSource({
  rawRequest: { headers },
  data,
}: CallableRequest<unknown>): string {
  if (headers['x-forwarded-for']) return readRequestSource(headers);
  const { workspaceId, email } = Object(data) as Record<string, unknown>;
  const subject = workspaceId ?? email;
  return typeof subject === 'string' ? subject.trim().toLowerCase() : 'loopback';
}
