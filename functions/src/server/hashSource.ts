import { createHmac } from 'node:crypto';

/** The id under which a source is limited. Keyed, because a plain hash of an IP address can be reversed. */
export function hashSource(secret: string, source: string): string {
  return createHmac('sha256', secret).update(`source:${source}`).digest('hex');
}
