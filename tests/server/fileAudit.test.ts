import { describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '../../core/durations';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { hashBytes } from '../../functions/src/files/hashBytes';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import {
  createRoute,
  expectRefusal,
  original,
  replacement,
  startFileFixture,
} from '../support/fileFixture';

const { server, team, owner, signer, sendOriginal, recallAndReplace } = await startFileFixture();

async function listViews(documentId: string) {
  const events = await team.listRecords('auditEvents', documentId);
  return events.filter(({ action }) => action === 'viewed');
}

const logView = (documentId: string) =>
  signer.call('logView', { documentId, pairsWithDownload: true });
const downloadFile = (documentId: string) => signer.downloadFile(documentId);

describe('a download', () => {
  it('is logged for its reader without a call of logView', async () => {
    const documentId = await sendOriginal();
    await downloadFile(documentId);
    expect(await listViews(documentId)).toMatchObject([
      { userId: signer.userId, sha256: hashBytes(original) },
    ]);
  });

  it('is logged at each use of one URL', async () => {
    const documentId = await sendOriginal();
    const { url } = await signer.call('getFileUrl', { documentId });
    await Promise.all([fetchFileUrl(url), fetchFileUrl(url)]);
    expect(await listViews(documentId)).toHaveLength(2);
  });

  it('is refused when its event cannot be committed', async () => {
    const { url } = await signer.call('getFileUrl', { documentId: await sendOriginal() });
    vi.spyOn(UnitOfWork.prototype, 'commit').mockRejectedValue(new Error('Unavailable'));
    await expectRefusal(fetchFileUrl(url), 'server_error');
  });

  it("of an earlier round's file is not covered by a view of the current one", async () => {
    const documentId = await recallAndReplace();
    await owner.call('sendDocument', { documentId, steps: createRoute(signer) });
    await logView(documentId);
    await signer.downloadFile(documentId, 1);
    expect(await listViews(documentId)).toMatchObject([
      { sha256: hashBytes(replacement) },
      { sha256: hashBytes(original) },
    ]);
  });

  it("is not covered by another reader's view", async () => {
    const documentId = await sendOriginal();
    await owner.call('logView', { documentId, pairsWithDownload: true });
    await downloadFile(documentId);
    expect(await listViews(documentId)).toHaveLength(2);
  });

  it('is not covered by a view of a minute ago', async () => {
    const documentId = await sendOriginal();
    await logView(documentId);
    server.clock.advance(MINUTE_MS);
    await downloadFile(documentId);
    expect(await listViews(documentId)).toHaveLength(2);
  });
});

describe('logView without pairsWithDownload', () => {
  it('logs a view just after a download', async () => {
    const documentId = await sendOriginal();
    await downloadFile(documentId);
    await signer.call('logView', { documentId });
    expect(await listViews(documentId)).toHaveLength(2);
  });

  it('does not cover the download that follows it', async () => {
    const documentId = await sendOriginal();
    await signer.call('logView', { documentId });
    await downloadFile(documentId);
    expect(await listViews(documentId)).toHaveLength(2);
  });
});

describe.each([
  ['logView first', (id: string) => logView(id).then(() => downloadFile(id))],
  ['the download first', (id: string) => downloadFile(id).then(() => logView(id))],
  ['both at once', (id: string) => Promise.all([logView(id), downloadFile(id)])],
  ['no download', logView],
])('an open with %s', (_order, openDocument) => {
  it('logs one view each time', async () => {
    const documentId = await sendOriginal();
    await openDocument(documentId);
    expect(await listViews(documentId)).toHaveLength(1);
    await openDocument(documentId);
    expect(await listViews(documentId)).toHaveLength(2);
  });
});
