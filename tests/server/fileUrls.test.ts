import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../core/durations';
import { fetchFileUrl } from '../../dev/client/postCallable';
import {
  createRoute,
  expectRefusal,
  original,
  putReplacement,
  startFileFixture,
} from '../support/fileFixture';
import { createUser } from '../support/team';

const { server, team, owner, signer, sendOriginal } = await startFileFixture();

describe('a file URL is refused', () => {
  async function createUrls() {
    const documentId = await team.createDraft({ bytes: original });
    const download = await owner.call('getFileUrl', { documentId });
    const upload = await owner.call('getUploadUrl', { documentId, fileName: 'contract.pdf' });
    return { documentId, downloadUrl: download.url, uploadUrl: upload.url };
  }

  it('after it expires', async () => {
    const { downloadUrl, uploadUrl } = await createUrls();
    server.clock.advance(5 * MINUTE_MS);
    await expectRefusal(fetchFileUrl(downloadUrl), 'file_url_invalid');
    server.clock.advance(10 * MINUTE_MS);
    await expectRefusal(putReplacement(uploadUrl), 'file_url_invalid');
  });

  it('with an altered signature', async () => {
    const { downloadUrl } = await createUrls();
    await expectRefusal(fetchFileUrl(downloadUrl.slice(0, -1)), 'file_url_invalid');
  });

  it('with the signature of another file', async () => {
    const [first, second] = [await createUrls(), await createUrls()];
    const url = [
      ...first.downloadUrl.split('/').slice(0, -1),
      second.downloadUrl.split('/').at(-1),
    ];
    await expectRefusal(fetchFileUrl(url.join('/')), 'file_url_invalid');
  });

  it('with the other method', async () => {
    const { downloadUrl, uploadUrl } = await createUrls();
    await expectRefusal(putReplacement(downloadUrl), 'file_url_invalid');
    await expectRefusal(fetchFileUrl(uploadUrl), 'file_url_invalid');
  });

  it('for an upload after Send', async () => {
    const { documentId, uploadUrl } = await createUrls();
    await owner.call('sendDocument', { documentId, steps: createRoute(signer) });
    await expectRefusal(putReplacement(uploadUrl), 'document_not_editable');
    expect(await signer.downloadFile(documentId)).toEqual(original);
  });

  it('once its holder is removed from the workspace', async () => {
    const member = await createUser('Cleo', server);
    await owner.addMember(team.workspaceId, member);
    const { url } = await member.call('getFileUrl', { documentId: await sendOriginal(member) });
    await owner.call('removeMember', { workspaceId: team.workspaceId, userId: member.userId });
    await expectRefusal(fetchFileUrl(url), 'not_found');
  });
});
