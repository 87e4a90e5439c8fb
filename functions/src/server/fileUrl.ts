import { createHmac, timingSafeEqual } from 'node:crypto';

import type { CallerContext, Session } from './context';
import type { ServerParts } from './parts';
import { MINUTE_MS } from '../../../core/durations';
import { assertThat } from '../../../core/errors';

/** A function sees a request only once its whole body has arrived, so an upload gets longer. */
const URL_LIFETIMES_MS = { GET: 5 * MINUTE_MS, PUT: 15 * MINUTE_MS };

export type FileResponse =
  { json: object } | { bytes: Uint8Array; contentType: string; fileName: string };

/** An endpoint of the `files` function. `handle` checks access again, which may have ended since signing. */
export interface FileRoute<Params> {
  name: string;
  method: keyof typeof URL_LIFETIMES_MS;
  handle: (context: CallerContext, params: Params, body: Buffer) => Promise<FileResponse>;
}

export interface FileUrlClaims {
  routeName: string;
  params: unknown;
  session: Session;
  expiresAt: number;
}

function signPayload({ settings }: ServerParts, method: string, payload: string): string {
  return createHmac('sha256', settings.fileUrlSecret)
    .update(`${method} ${payload}`)
    .digest('base64url');
}

/** A URL for one route, one method and one set of parameters, on behalf of the caller. */
export function createFileUrl<Params>(
  context: CallerContext,
  route: FileRoute<Params>,
  params: Params,
): string {
  const expiresAt = context.clock.now() + URL_LIFETIMES_MS[route.method];
  const claims: FileUrlClaims = {
    routeName: route.name,
    params,
    session: context.session,
    expiresAt,
  };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return `${context.settings.filesUrl}/${payload}/${signPayload(context, route.method, payload)}`;
}

export function verifyFileUrl(parts: ServerParts, method: string, path: string): FileUrlClaims {
  const [payload = '', signature = ''] = path.split('/').slice(-2);
  const expected = Buffer.from(signPayload(parts, method, payload));
  const actual = Buffer.from(signature);
  assertThat(
    actual.length === expected.length && timingSafeEqual(actual, expected),
    'file_url_invalid',
  );

  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString()) as FileUrlClaims;
  assertThat(claims.expiresAt > parts.clock.now(), 'file_url_invalid');
  return claims;
}
