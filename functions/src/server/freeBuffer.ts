import { MessageChannel } from 'node:worker_threads';

/** Frees the memory of `bytes` at once, and leaves it empty. */
export function freeBuffer(bytes: Buffer): void {
  // A small buffer is a view of a pool that other buffers share.
  if (bytes.length !== bytes.buffer.byteLength || bytes.length < Buffer.poolSize) return;
  // Node 20 lacks `ArrayBuffer.transfer`. Closing a port discards what was transferred to it.
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, [bytes.buffer as ArrayBuffer]);
  port2.close();
}
