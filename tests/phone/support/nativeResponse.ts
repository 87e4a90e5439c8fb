import { ReadableStream } from 'node:stream/web';

/**
 * A response of `expo/fetch`. As in expo's NativeResponse.kt, a body that is shorter than
 * `contentLength` closes with no error. With `stallSignal` it never ends, and fails only at an
 * abort, as in expo's FetchResponse.ts.
 */
export function createNativeResponse(
  chunks: Uint8Array[],
  contentLength: number,
  stallSignal?: AbortSignal,
) {
  const body = new ReadableStream({
    start(controller) {
      for (const chunk of chunks) controller.enqueue(chunk);
      if (!stallSignal) controller.close();
      stallSignal?.addEventListener('abort', () =>
        controller.error(new Error('The operation was aborted.')),
      );
    },
  });
  return { ok: true, body, headers: new Map([['Content-Length', String(contentLength)]]) };
}
