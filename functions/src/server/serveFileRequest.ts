import { finished } from 'node:stream/promises';

import { create as createContentDisposition } from 'content-disposition';
import type { HttpsFunction } from 'firebase-functions/https';

import { BODY_LENGTH_HEADER } from '../../../core/contracts/fileHeaders';
import { assertThat } from '../../../core/errors';
import { fileRoutes } from '../fileRoutes';
import { authenticateSession } from './authentication';
import { type FileResponse, type FileUrlClaims, verifyFileUrl } from './fileUrl';
import type { ServerParts } from './parts';
import { reserveRequestSlot } from './reserveRequestSlot';
import { toHttpsError } from './toHttpsError';
import { createPdfBudget } from '../pdf/pdfBudget';
import { UnitOfWork } from '../store/UnitOfWork';

type Request = Parameters<HttpsFunction>[0];
type Response = Parameters<HttpsFunction>[1];

export async function serveFileRequest(
  parts: ServerParts,
  request: Request,
  response: Response,
): Promise<void> {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  let releaseSlot: (() => void) | undefined;
  try {
    const claims = verifyFileUrl(parts, request.method, request.path);
    const source = parts.getRequestSource({ rawRequest: request, data: null });
    const { userId } = claims.session;
    releaseSlot = reserveRequestSlot({ source, userId }, parts.maxFileRequestsPerCaller);
    const pdfBudget = createPdfBudget(parts, source);
    sendResult(response, await executeFileRoute({ ...parts, pdfBudget }, claims, request));
  } catch (error) {
    const { httpErrorCode, details } = toHttpsError(error);
    sendJson(response.status(httpErrorCode.status), details);
  } finally {
    // A slow reader holds the slot until the last byte is sent. A disconnect rejects.
    await Promise.allSettled([finished(response)]);
    releaseSlot?.();
  }
}

/** The route's `store` is never committed. It writes through `runUnitOfWork`, so a retry moves no bytes. */
async function executeFileRoute(
  parts: ServerParts,
  { routeName, params, session }: FileUrlClaims,
  request: Request,
): Promise<FileResponse> {
  const route = fileRoutes.find(({ name }) => name === routeName);
  assertThat(route, 'file_url_invalid');

  const store = new UnitOfWork(parts.db);
  const context = await authenticateSession({ ...parts, store }, session);
  // The URL's signature proves that `params` are the ones that `createFileUrl` type-checked.
  return route.handle(context, params as never, await readBody(request));
}

/** The runtime buffers a body into `rawBody` only if the request states a Content-Type. */
async function readBody(request: Request): Promise<Buffer> {
  return (request.rawBody as Buffer | undefined) ?? Buffer.concat(await request.toArray());
}

function sendResult(response: Response, result: FileResponse): void {
  if ('json' in result) return sendJson(response, result.json);
  response.set('Content-Disposition', createContentDisposition(result.fileName));
  sendBytes(response, result.bytes, result.contentType);
}

function sendJson(response: Response, value: unknown): void {
  sendBytes(response, Buffer.from(JSON.stringify(value)), 'application/json');
}

/** One raw body with a length: a streamed response is limited to 10 MB. */
function sendBytes(response: Response, bytes: Uint8Array, contentType: string): void {
  response.set({
    'Content-Type': contentType,
    'Content-Length': String(bytes.length),
    [BODY_LENGTH_HEADER]: String(bytes.length),
    'Access-Control-Expose-Headers': BODY_LENGTH_HEADER,
  });
  response.end(bytes);
}
