import { readRequestSource } from '../../functions/src/production/readRequestSource';
import type { ServerParts } from '../../functions/src/server/parts';

/**
 * Every local request comes from loopback, so each workspace, each address that signs in, each new
 * key and each file URL counts as a source of its own. A test chooses a shared source by sending
 * X-Forwarded-For.
 */
export const getDevRequestSource: ServerParts['getRequestSource'] = ({ rawRequest, data }) => {
  const { headers, path } = rawRequest;
  if (headers['x-forwarded-for']) return readRequestSource(headers);
  const { workspaceId, email, requestId } = Object(data) as Record<string, unknown>;
  const subject = workspaceId ?? email ?? requestId;
  return typeof subject === 'string' ? subject.trim().toLowerCase() : path;
};
