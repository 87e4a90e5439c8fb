import type { IncomingHttpHeaders } from 'node:http';

import ipaddr from 'ipaddr.js';

/** One site can be assigned a whole /48 (RFC 6177). */
const IPV6_PREFIX_LENGTH = 48;

/**
 * The network that a request came from. Each proxy appends its peer to X-Forwarded-For, so only the
 * last entry cannot be forged. docs/deploy.md has the check that this entry is the client.
 */
export function readRequestSource(headers: IncomingHttpHeaders): string {
  const lastEntry = String(headers['x-forwarded-for']).split(',').at(-1)?.trim() ?? '';
  // A proxy may write "unknown" or an alias (RFC 7239, section 6), which must not fail every call.
  if (!ipaddr.isValid(lastEntry)) return lastEntry;
  const address = ipaddr.process(lastEntry);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(
    `${address.toString()}/${IPV6_PREFIX_LENGTH}`,
  ).toString();
}
