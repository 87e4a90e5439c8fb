import { createHmac } from 'node:crypto';

import type { ServerParts } from './parts';

/** The id under which a source is limited. Keyed, because a plain hash of an IP address can be reversed. */
export function hashSource({ settings }: ServerParts, source: string): string {
  return createHmac('sha256', settings.signInCodeSecret).update(`source:${source}`).digest('hex');
}
