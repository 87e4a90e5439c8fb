import { readFile } from 'node:fs/promises';

import { HOST } from '../../dev/addresses';
import { resolveFromRoot } from '../../scripts/paths';

/** The release's response headers, with the emulators' origins in place of the functions'. */
export async function readSecurityHeaders(): Promise<Map<string, string>> {
  const config = await readFile(resolveFromRoot('web/headers.conf'), 'utf8');
  const directives = config
    .replace('https://*.cloudfunctions.net', `http://${HOST}:*`)
    .matchAll(/^add_header (\S+) "(.+)"/gm);
  return new Map([...directives].map(([, name = '', value = '']) => [name, value]));
}
