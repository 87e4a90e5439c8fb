import { describe, expect, it, jest } from '@jest/globals';
import { fetch } from 'expo/fetch';

import { createNativeResponse } from './support/nativeResponse';
import { emitAppState } from './support/systemEvents';
import { downloadBytes, uploadFile } from '../../src/services/transferService';
import { CancelledError } from '../../src/utils/CancelledError';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('../../src/services/callService', () => {
  const { AppError } = jest.requireActual('../../core/errors');
  return { toServerError: ({ code }) => new AppError(code) };
});
jest.mock('../../src/services/networkService', () => {
  const { AppError } = jest.requireActual('../../core/errors');
  return { createConnectionError: () => new AppError('connection_needed') };
});
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const FILE_URL = 'http://127.0.0.1/files/document';
const CHUNKS = [new Uint8Array([1, 2]), new Uint8Array([3, 4])];
const CONNECTION_ERROR = { code: 'connection_needed' };

function simulateStalledDownload(): void {
  jest
    .mocked(fetch)
    .mockImplementation(async (_url, { signal }) => createNativeResponse(CHUNKS, 8, signal));
}

describe('a download', () => {
  it('joins the chunks of the body', async () => {
    jest.mocked(fetch).mockResolvedValue(createNativeResponse(CHUNKS, 4));
    expect([...(await downloadBytes(FILE_URL))]).toEqual([1, 2, 3, 4]);
  });

  it('reports the fraction that has arrived', async () => {
    const onProgress = jest.fn();
    jest.mocked(fetch).mockResolvedValue(createNativeResponse(CHUNKS, 4));
    await downloadBytes(FILE_URL, { onProgress });
    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  it('that ends before its stated length is a connection failure', async () => {
    jest.mocked(fetch).mockResolvedValue(createNativeResponse(CHUNKS, 8));
    await expect(downloadBytes(FILE_URL)).rejects.toMatchObject(CONNECTION_ERROR);
  });

  it('that states no length, as the page of a captive portal, is a connection failure', async () => {
    const response = { ...createNativeResponse(CHUNKS, 4), headers: new Map() };
    jest.mocked(fetch).mockResolvedValue(response);
    await expect(downloadBytes(FILE_URL)).rejects.toMatchObject(CONNECTION_ERROR);
  });

  it('whose body never ends fails after 20 seconds', async () => {
    simulateStalledDownload();
    const outcome = downloadBytes(FILE_URL).catch((error) => error);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcome).toMatchObject(CONNECTION_ERROR);
  });

  it('stops at its signal', async () => {
    simulateStalledDownload();
    const controller = new AbortController();
    const outcome = downloadBytes(FILE_URL, { signal: controller.signal }).catch((error) => error);
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    expect(await outcome).toBeInstanceOf(CancelledError);
  });
});

describe('an upload', () => {
  function startUpload() {
    const upload = jest.fn(
      (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const outcome = uploadFile(FILE_URL, { upload }, {}).catch((error) => error);
    return { outcome, ...upload.mock.lastCall[1] };
  }

  it('that sends nothing for 20 seconds is a connection failure', async () => {
    const { outcome } = startUpload();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcome).toMatchObject(CONNECTION_ERROR);
  });

  it('does not time out while the app is suspended and hears of no progress', async () => {
    const { signal } = startUpload();
    emitAppState('background');
    await jest.advanceTimersByTimeAsync(120_000);
    emitAppState('active');
    expect(signal.aborted).toBe(false);
  });

  it('can time out again after the app has returned', async () => {
    const { outcome } = startUpload();
    emitAppState('background');
    emitAppState('active');
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcome).toMatchObject(CONNECTION_ERROR);
  });

  it('goes on for as long as it makes progress', async () => {
    const { signal, onProgress } = startUpload();
    await jest.advanceTimersByTimeAsync(15_000);
    onProgress(0.1);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(signal.aborted).toBe(false);
  });
});

describe('with a busy server', () => {
  const BUSY_REPLY = { status: 409, body: '{"code":"server_busy"}' };
  const PLATFORM_REPLY = { status: 429, body: 'Rate exceeded.' };

  function startUpload(...replies: { status: number; body: string }[]) {
    const controller = new AbortController();
    const upload = jest.fn(async () => replies.shift() ?? BUSY_REPLY);
    const outcome = uploadFile(FILE_URL, { upload }, { signal: controller.signal }).catch(
      (error) => error,
    );
    return { outcome, controller };
  }

  it('a download is repeated', async () => {
    const refusal = new TextEncoder().encode(BUSY_REPLY.body);
    jest
      .mocked(fetch)
      .mockResolvedValueOnce({ ...createNativeResponse([refusal], refusal.length), ok: false })
      .mockResolvedValueOnce(createNativeResponse(CHUNKS, 4));
    const download = downloadBytes(FILE_URL);
    await jest.advanceTimersByTimeAsync(2000);
    expect([...(await download)]).toEqual([1, 2, 3, 4]);
  });

  it.each([BUSY_REPLY, PLATFORM_REPLY])('an upload is repeated after $status', async (reply) => {
    const { outcome } = startUpload(reply, { status: 200, body: '{"pageCount":1}' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(await outcome).toEqual({ pageCount: 1 });
  });

  it('a refusal that names a limit is not repeated', async () => {
    const { outcome } = startUpload({ status: 429, body: '{"code":"pdf_source_limit"}' });
    expect(await outcome).toMatchObject({ code: 'pdf_source_limit' });
  });

  it('a transfer fails as busy after a minute', async () => {
    const { outcome } = startUpload();
    await jest.advanceTimersByTimeAsync(61_000);
    expect(await outcome).toMatchObject({ code: 'server_busy' });
  });

  it('a cancellation ends the retries', async () => {
    const { outcome, controller } = startUpload();
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await outcome).toBeInstanceOf(CancelledError);
  });
});
