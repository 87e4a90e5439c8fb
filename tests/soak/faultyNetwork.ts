import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import pRetry from 'p-retry';

import type { CallInput, CallName, CallOutput } from '../../core/contracts';
import { CallFailure } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
import { createCpuBomb, createParserBomb, HOSTILE_PDFS } from '../support/hostilePdfs';

const CALLS_PER_DROPPED_REPLY = 7;
const UPLOADS_PER_BREAK = 5;
const UPLOADS_PER_COSTLY_PDF = 50;
const COSTLY_PDFS = [...Object.values(HOSTILE_PDFS), createParserBomb, createCpuBomb];

const RETRYABLE_CODES: (string | undefined)[] = [
  'server_busy',
  // The Firestore emulator can answer a commit with an error while it drops a killed worker's listener.
  'server_error',
  // A slow attempt outlives its signature or its URL under the run's fast clock.
  'signature_time_invalid',
  'file_url_invalid',
];

/** `fetch` reports a lost connection as a TypeError. */
function isRetryable(error: Error): boolean {
  return error instanceof CallFailure
    ? RETRYABLE_CODES.includes(error.code)
    : error instanceof TypeError;
}

/** Announces the whole file, sends half of it, and resets the connection. */
async function breakUpload(url: string, bytes: Uint8Array): Promise<void> {
  const headers = { 'Content-Type': 'application/pdf', 'Content-Length': bytes.length };
  const upload = request(url, { method: 'PUT', headers });
  upload.write(bytes.subarray(0, bytes.length / 2), () => upload.destroy());
  await once(upload, 'error');
}

/** Sends calls and uploads as the app does, until they are acknowledged, over a network that fails. */
export function createFaultyNetwork() {
  const faultCounts = { droppedReplies: 0, brokenUploads: 0, costlyPdfs: 0 };
  let serverErrorCount = 0;
  let callCount = 0;
  let uploadCount = 0;

  function retryUntilAcknowledged<Result>(sendAttempt: () => Promise<Result>): Promise<Result> {
    return pRetry(sendAttempt, {
      retries: 20,
      minTimeout: 20,
      maxTimeout: 1000,
      shouldRetry: ({ error }) => isRetryable(error),
      onFailedAttempt({ error }) {
        if (error instanceof CallFailure && error.code === 'server_error') serverErrorCount++;
      },
    });
  }

  async function sendCall<Name extends CallName>(
    user: UserClient,
    name: Name,
    getInput: () => CallInput<Name> | Promise<CallInput<Name>>,
  ): Promise<CallOutput<Name>> {
    const requestId = randomUUID();
    const sendAttempt = async () => user.call(name, { ...(await getInput()), requestId });
    if (++callCount % CALLS_PER_DROPPED_REPLY !== 0) return retryUntilAcknowledged(sendAttempt);

    // Every second resend races the first attempt, as it does after a client-side timeout.
    const droppedReply = Promise.allSettled([sendAttempt()]);
    if (++faultCounts.droppedReplies % 2 === 0) await droppedReply;
    const [output] = await Promise.all([retryUntilAcknowledged(sendAttempt), droppedReply]);
    return output;
  }

  async function uploadFile(
    user: UserClient,
    documentId: string,
    bytes: Uint8Array,
  ): Promise<void> {
    if (++uploadCount % UPLOADS_PER_BREAK === 0) {
      const { url } = await sendCall(user, 'getUploadUrl', () => ({
        documentId,
        fileName: 'broken.pdf',
      }));
      await breakUpload(url, bytes);
      faultCounts.brokenUploads++;
    }
    if (uploadCount % UPLOADS_PER_COSTLY_PDF === 1) {
      const costlyPdf = COSTLY_PDFS[faultCounts.costlyPdfs++ % COSTLY_PDFS.length]();
      const upload = retryUntilAcknowledged(() => user.uploadFile(documentId, costlyPdf));
      await assert.rejects(upload, { code: 'pdf_damaged' });
    }
    await retryUntilAcknowledged(() => user.uploadFile(documentId, bytes));
  }

  return { faultCounts, getServerErrorCount: () => serverErrorCount, sendCall, uploadFile };
}

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;
