import { describe, expect, it, onTestFinished } from 'vitest';

import { HOUR_MS } from '../../core/durations';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { SOURCE_PDF_CPU_LIMIT } from '../../functions/src/pdf/pdfBudget';
import { hashSource } from '../../functions/src/server/hashSource';
import { getRateLimitId } from '../../functions/src/server/rateLimit';
import { createCpuBomb, createParserBomb } from '../support/hostilePdfs';
import { startIsolatedServer } from '../support/isolatedServer';
import { createOnePagePdf } from '../support/pdfKinds';
import { setRemainingQuota } from '../support/quotas';
import { OFFICE_SOURCE, STRANGER_SOURCE } from '../support/signInServer';
import { createTeam } from '../support/team';

const LIMIT_REFUSAL = { code: 'pdf_source_limit' };

/** A server with one draft, on which the stranger's source has `remainingSeconds` of CPU time left. */
async function startNearLimit(remainingSeconds: number) {
  const server = await startIsolatedServer();
  onTestFinished(() => server.close());
  const { owner, createDraft } = await createTeam([], server);
  const documentId = await createDraft();
  const sourceId = hashSource(server.parts.settings.fileUrlSecret, STRANGER_SOURCE);
  await setRemainingQuota(server, SOURCE_PDF_CPU_LIMIT, sourceId, remainingSeconds);

  async function uploadFrom(source: string, bytes = createOnePagePdf()): Promise<number> {
    const { url } = await owner.call('getUploadUrl', { documentId, fileName: 'lease.pdf' });
    const headers = { 'X-Forwarded-For': source };
    return (await fetchFileUrl(url, { method: 'PUT', headers, body: new Uint8Array(bytes) }))
      .status;
  }

  async function downloadFrom(
    source: string,
    callName: 'getFileUrl' | 'getTextUrl',
  ): Promise<number> {
    const { url } = await owner.call(callName, { documentId });
    return (await fetchFileUrl(url, { headers: { 'X-Forwarded-For': source } })).status;
  }

  async function readRemainingSeconds(): Promise<number> {
    const id = getRateLimitId(SOURCE_PDF_CPU_LIMIT, sourceId);
    const record = await server.db.collection('rateLimits').doc(id).get();
    return SOURCE_PDF_CPU_LIMIT.maxCount - (record.get('usedAt') as number[]).length;
  }

  return { server, uploadFrom, downloadFrom, readRemainingSeconds };
}

it('charges a source for each second of a costly upload', async () => {
  const { uploadFrom } = await startNearLimit(3);

  await expect(uploadFrom(STRANGER_SOURCE, createCpuBomb())).rejects.toMatchObject({
    code: 'pdf_damaged',
  });

  await expect(uploadFrom(STRANGER_SOURCE)).rejects.toMatchObject(LIMIT_REFUSAL);
});

it('charges nothing for ordinary uploads', async () => {
  const { uploadFrom, readRemainingSeconds } = await startNearLimit(1);

  for (let index = 0; index < 5; index++) await uploadFrom(STRANGER_SOURCE);

  expect(await readRemainingSeconds()).toBe(1);
});

describe('a source with no CPU time left', () => {
  it('is refused before its file is parsed', async () => {
    const { uploadFrom, readRemainingSeconds } = await startNearLimit(0);

    await expect(uploadFrom(STRANGER_SOURCE, createParserBomb())).rejects.toMatchObject(
      LIMIT_REFUSAL,
    );

    expect(await readRemainingSeconds()).toBe(0);
  });

  it("is refused a stored file's text", async () => {
    const { downloadFrom } = await startNearLimit(0);

    await expect(downloadFrom(STRANGER_SOURCE, 'getTextUrl')).rejects.toMatchObject(LIMIT_REFUSAL);
  });

  it('still opens a file', async () => {
    const { downloadFrom } = await startNearLimit(0);

    expect(await downloadFrom(STRANGER_SOURCE, 'getFileUrl')).toBe(200);
  });

  it("does not stop another source's upload", async () => {
    const { uploadFrom } = await startNearLimit(0);

    expect(await uploadFrom(OFFICE_SOURCE)).toBe(200);
  });

  it('uploads again an hour later', async () => {
    const { server, uploadFrom } = await startNearLimit(0);

    server.clock.advance(HOUR_MS);

    expect(await uploadFrom(STRANGER_SOURCE)).toBe(200);
  });
});
