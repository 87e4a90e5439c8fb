import { ReadableStream } from 'node:stream/web';

import { BODY_LENGTH_HEADER } from '../../../core/contracts/fileHeaders';

/**
 * A response of `expo/fetch`, through a proxy that has dropped Content-Length. As in expo's
 * NativeResponse.kt, a body that is shorter than `bodyLength` closes with no error. With
 * `stallSignal` it never ends, and fails only at an abort, as in expo's FetchResponse.ts.
 */
export function createNativeResponse(
  chunks: Uint8Array[],
  bodyLength: number,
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
  return { ok: true, body, headers: new Map([[BODY_LENGTH_HEADER, String(bodyLength)]]) };
}
