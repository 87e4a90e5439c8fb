import { parse as parseContentDisposition } from 'content-disposition';
import { describe, expect, it, vi } from 'vitest';

import { LIMITS } from '../../core/limits';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { deleteOrphanedFiles } from '../../functions/src/files/deleteOrphanedFiles';
import { hashBytes } from '../../functions/src/files/hashBytes';
import { repeatEveryCommit } from '../support/commits';
import {
  expectRefusal,
  original,
  putReplacement,
  replacement,
  startFileFixture,
} from '../support/fileFixture';
import { createEncryptedPdf, createPdfOfSize } from '../support/pdfKinds';

const { server, team, owner } = await startFileFixture();

describe('an upload', () => {
  it('at the size limit comes back byte for byte', async () => {
    const bytes = await createPdfOfSize(LIMITS.fileBytes);
    const documentId = await team.createDraft({ bytes });
    expect(hashBytes(await owner.downloadFile(documentId))).toBe(hashBytes(bytes));
  });

  it('can use the URL that came with its draft', async () => {
    const details = { workspaceId: team.workspaceId, title: 'Lease', kind: 'contract' } as const;
    const draft = await owner.call('createDraft', { ...details, fileName: 'lease.pdf' });

    await putReplacement(draft.uploadUrl);

    expect(await owner.downloadFile(draft.documentId)).toEqual(replacement);
  });

  it('one byte over the limit is refused, and stores nothing', async () => {
    const documentId = await team.createDraft();
    const bytes = await createPdfOfSize(LIMITS.fileBytes + 1);
    await expectRefusal(owner.uploadFile(documentId, bytes), 'file_too_large');
    expect(await team.listRecords('files', documentId)).toHaveLength(1);
  });

  it('is attached once when its commit is repeated after a lost reply', async () => {
    const documentId = await team.createDraft({ bytes: original });
    const { url } = await owner.call('getUploadUrl', { documentId, fileName: 'contract.pdf' });
    repeatEveryCommit();

    await putReplacement(url);
    vi.restoreAllMocks();
    await deleteOrphanedFiles(server.parts);

    expect(await owner.downloadFile(documentId)).toEqual(replacement);
  });

  it('keeps a Cyrillic name through to the download', async () => {
    const fileName = 'Акт сверки №7 (копия).pdf';
    const documentId = await team.createDraft({ fileName });
    const { headers } = await fetchFileUrl((await owner.call('getFileUrl', { documentId })).url);
    const { parameters } = parseContentDisposition(headers.get('Content-Disposition') ?? '');
    expect(parameters.filename).toBe(fileName);
  });

  it('of a PDF that needs a password is refused with that cause', async () => {
    await expectRefusal(
      team.createDraft({ bytes: await createEncryptedPdf('secret') }),
      'pdf_password',
    );
  });

  it('of a PDF that only restricts editing is stored unchanged', async () => {
    const bytes = await createEncryptedPdf('');
    expect(await owner.downloadFile(await team.createDraft({ bytes }))).toEqual(bytes);
  });

  it('replaces what the next open fetches, and no cache may keep either file', async () => {
    const documentId = await team.createDraft({ bytes: original });
    await owner.downloadFile(documentId);
    await owner.uploadFile(documentId, replacement);

    const response = await fetchFileUrl((await owner.call('getFileUrl', { documentId })).url);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(replacement);
    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });
});
