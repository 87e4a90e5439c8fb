import { once } from 'node:events';
import { type ClientRequest, request } from 'node:http';

import pLimit from 'p-limit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { fetchFileUrl } from '../../dev/client/postCallable';
import { MAX_FILE_REQUESTS_PER_CALLER } from '../../functions/src/production/functionOptions';
import { startIsolatedServer } from '../support/isolatedServer';
import { countOutcomes } from '../support/outcomes';
import { createOnePagePdf } from '../support/pdfKinds';
import { OFFICE_SOURCE, STRANGER_SOURCE } from '../support/signInServer';
import { createTeam } from '../support/team';

const BUSY_REFUSAL = { code: 'server_busy' };
/** As in `stackService`. */
const STACK_CONCURRENCY = 3;

const server = await startIsolatedServer({
  maxFileRequestsPerCaller: MAX_FILE_REQUESTS_PER_CALLER,
});
afterAll(() => server.close());

/** The upload URL of a new account's draft. */
async function createUploadUrl(): Promise<string> {
  const { owner, workspaceId } = await createTeam([], server);
  const draft = { workspaceId, title: 'Lease', kind: 'contract', fileName: 'lease.pdf' } as const;
  return (await owner.call('createDraft', draft)).uploadUrl;
}

const [strangerUrl, officeUrl] = await Promise.all([createUploadUrl(), createUploadUrl()]);

async function uploadFrom(source: string, url: string): Promise<number> {
  const headers = { 'X-Forwarded-For': source };
  const body = new Uint8Array(createOnePagePdf());
  return (await fetchFileUrl(url, { method: 'PUT', headers, body })).status;
}

/** Resolves once the server waits for the body, which is never sent. */
async function startStalledUpload(): Promise<ClientRequest> {
  const headers = { 'X-Forwarded-For': STRANGER_SOURCE, Expect: '100-continue' };
  const upload = request(strangerUrl, { method: 'PUT', headers });
  await once(upload, 'continue');
  return upload;
}

/** Returns the function that disconnects the stranger's uploads. */
async function fillStrangerSlots() {
  const uploads = await Promise.all(
    Array.from({ length: MAX_FILE_REQUESTS_PER_CALLER }, startStalledUpload),
  );
  return async () => {
    await Promise.all(uploads.map((upload) => once(upload.destroy(), 'error')));
    await expect.poll(() => uploadFrom(STRANGER_SOURCE, strangerUrl)).toBe(200);
  };
}

describe('while a caller holds all the slots that one may have', () => {
  it('another account at that source is refused as busy', async () => {
    onTestFinished(await fillStrangerSlots());

    await expect(uploadFrom(STRANGER_SOURCE, officeUrl)).rejects.toMatchObject(BUSY_REFUSAL);
  });

  it('that account is refused as busy at another source', async () => {
    onTestFinished(await fillStrangerSlots());

    await expect(uploadFrom(OFFICE_SOURCE, strangerUrl)).rejects.toMatchObject(BUSY_REFUSAL);
  });

  it('another account at another source is served', async () => {
    onTestFinished(await fillStrangerSlots());

    expect(await uploadFrom(OFFICE_SOURCE, officeUrl)).toBe(200);
  });
});

it('a disconnect frees the slot', async () => {
  const disconnectUploads = await fillStrangerSlots();

  await disconnectUploads();

  expect(await uploadFrom(STRANGER_SOURCE, strangerUrl)).toBe(200);
});

it('no upload of a stack is refused', async () => {
  const limit = pLimit(STACK_CONCURRENCY);

  const uploads = Array.from({ length: 15 }, () => limit(uploadFrom, OFFICE_SOURCE, officeUrl));

  expect(await countOutcomes(uploads)).toEqual({ success: 15 });
});
