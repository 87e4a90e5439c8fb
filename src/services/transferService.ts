import { concatBytes } from '@noble/hashes/utils.js';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';

import { toServerError } from './callService';
import { createConnectionError } from './networkService';
import { BODY_LENGTH_HEADER } from '../../core/contracts/fileHeaders';
import { SECOND_MS } from '../../core/durations';
import { AppError } from '../../core/errors';
import type { Bytes, LocalFile, TransferOptions } from '../device/fileAccess';
import { CancelledError } from '../utils/CancelledError';

/** A transfer that moves no byte for this long has failed. */
const STALL_TIMEOUT_MS = 20 * SECOND_MS;
/** The wait for a reply that the server must parse or build a PDF for. */
export const PDF_REPLY_TIMEOUT_MS = 90 * SECOND_MS;

interface RunningTransfer extends TransferOptions {
  restartTimeout: (timeoutMs: number) => void;
}

/** Aborts `transfer` when it stalls. An interruption, or a reply that is not ours, is a connection failure. */
async function runTransfer<Result>(
  { signal, onProgress }: Partial<TransferOptions>,
  transfer: (running: RunningTransfer) => Promise<Result>,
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
    const bytes = await readBody(response, onProgress);
    if (!response.ok) throw toServerError(JSON.parse(new TextDecoder().decode(bytes)));
    return bytes;
  });
}

async function readBody(
  { body, headers }: Pick<Response, 'body' | 'headers'>,
  onProgress: (fraction: number) => void,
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
    onProgress(Math.min(1, byteCount / bodyLength));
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
    const reply: unknown = JSON.parse(body);
    if (status !== 200) throw toServerError(reply);
    return reply;
  });
}
