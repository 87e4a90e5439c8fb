import { concatBytes } from '@noble/hashes/utils.js';
import { fetch } from 'expo/fetch';
import pRetry from 'p-retry';
import { AppState } from 'react-native';

import { toServerError } from './callService';
import { createConnectionError } from './networkService';
import { BODY_LENGTH_HEADER } from '../../core/contracts/fileHeaders';
import { SECOND_MS } from '../../core/durations';
import { AppError, assertThat, hasErrorCode } from '../../core/errors';
import type { Bytes, LocalFile, TransferOptions } from '../device/fileAccess';
import { CancelledError } from '../utils/CancelledError';

/** A transfer that moves no byte for this long has failed. */
const STALL_TIMEOUT_MS = 20 * SECOND_MS;
/** The wait for a reply that the server must parse or build a PDF for. */
export const PDF_REPLY_TIMEOUT_MS = 90 * SECOND_MS;
/** Colleagues behind one address share a few of the server's slots, and take turns for this long. */
const BUSY_RETRY_TIME_MS = 60 * SECOND_MS;
const TOO_MANY_REQUESTS_STATUS = 429;

interface RunningTransfer extends TransferOptions {
  restartTimeout: (timeoutMs: number) => void;
}

type Transfer<Result> = (running: RunningTransfer) => Promise<Result>;

/** Repeats `transfer` while the server is busy. `pRetry` gets no signal: a phone's has no `throwIfAborted`. */
function runTransfer<Result>(
  options: Partial<TransferOptions>,
  transfer: Transfer<Result>,
): Promise<Result> {
  return pRetry(() => attemptTransfer(options, transfer), {
    retries: Infinity,
    maxRetryTime: BUSY_RETRY_TIME_MS,
    minTimeout: SECOND_MS / 2,
    factor: 1,
    randomize: true,
    shouldRetry: ({ error }) => hasErrorCode(error, 'server_busy'),
  });
}

/** The platform itself answers 429 when every instance is full. */
function assertInstanceAvailable(status: number, isOwnReply: boolean): void {
  assertThat(
    isOwnReply || status !== TOO_MANY_REQUESTS_STATUS,
    'server_busy',
    `The platform replied with status ${status}`,
  );
}

/** Aborts `transfer` when it stalls. An interruption, or a reply that is not ours, is a connection failure. */
async function attemptTransfer<Result>(
  { signal, onProgress }: Partial<TransferOptions>,
  transfer: Transfer<Result>,
): Promise<Result> {
  if (signal?.aborted) throw new CancelledError();
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentTimeoutMs = STALL_TIMEOUT_MS;

  function restartTimeout(timeoutMs: number): void {
    currentTimeoutMs = timeoutMs;
    clearTimeout(timer);
    // iOS goes on with an upload while JavaScript is suspended, and an overdue timer would abort it at the return.
    if (AppState.currentState !== 'background') timer = setTimeout(abortTransfer, timeoutMs);
  }

  function reportProgress(fraction: number): void {
    restartTimeout(fraction < 1 ? STALL_TIMEOUT_MS : PDF_REPLY_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  signal?.addEventListener('abort', abortTransfer);
  const appStateSubscription = AppState.addEventListener('change', () =>
    restartTimeout(currentTimeoutMs),
  );
  reportProgress(0);
  try {
    const running = { signal: controller.signal, onProgress: reportProgress, restartTimeout };
    const result = await transfer(running);
    onProgress?.(1);
    return result;
  } catch (error) {
    if (signal?.aborted) throw new CancelledError();
    throw error instanceof AppError ? error : createConnectionError();
  } finally {
    clearTimeout(timer);
    appStateSubscription.remove();
    signal?.removeEventListener('abort', abortTransfer);
  }
}

/** `expo/fetch` yields raw bytes, where React Native's own fetch would pass them through base64. */
export function downloadBytes(
  url: string,
  options: Partial<TransferOptions> & { replyTimeoutMs?: number } = {},
): Promise<Bytes> {
  return runTransfer(options, async ({ signal, onProgress, restartTimeout }) => {
    if (options.replyTimeoutMs) restartTimeout(options.replyTimeoutMs);
    const response = await fetch(url, { signal });
    assertInstanceAvailable(response.status, response.headers.has(BODY_LENGTH_HEADER));
    const bytes = await readBody(response, response.ok ? onProgress : undefined);
    if (!response.ok) throw toServerError(JSON.parse(new TextDecoder().decode(bytes)));
    return bytes;
  });
}

async function readBody(
  { body, headers }: Pick<Response, 'body' | 'headers'>,
  onProgress?: (fraction: number) => void,
): Promise<Bytes> {
  if (!body || !headers.has(BODY_LENGTH_HEADER))
    throw new Error(`The response has no body or no ${BODY_LENGTH_HEADER} header`);
  const bodyLength = Number(headers.get(BODY_LENGTH_HEADER));
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
    byteCount += chunk.value.length;
    onProgress?.(Math.min(1, byteCount / bodyLength));
  }
  // On Android, `expo/fetch` ends an interrupted body as if it were whole (NativeResponse.kt).
  if (byteCount < bodyLength)
    throw new Error(`The body ended after ${byteCount} of ${bodyLength} bytes`);
  return concatBytes(...chunks) as Bytes;
}

/** Resolves to the server's JSON reply. */
export function uploadFile(
  url: string,
  file: LocalFile,
  options: TransferOptions,
): Promise<unknown> {
  return runTransfer(options, async ({ signal, onProgress }) => {
    const { status, body } = await file.upload(url, { signal, onProgress });
    assertInstanceAvailable(status, body.startsWith('{'));
    const reply: unknown = JSON.parse(body);
    if (status !== 200) throw toServerError(reply);
    return reply;
  });
}
