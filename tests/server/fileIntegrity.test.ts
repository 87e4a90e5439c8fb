import { describe, expect, it } from 'vitest';

import { alterStoredFile } from '../../dev/client/alterStoredFile';
import { expectRefusal, startFileFixture } from '../support/fileFixture';

const { server, team, owner, signer, sendOriginal } = await startFileFixture();

describe('an integrity report', () => {
  it('that the server confirms blocks signing', async () => {
    const documentId = await sendOriginal();
    const [storedFile] = await team.listRecords('files', documentId);
    await alterStoredFile(server.db, storedFile.id);
    expect(await owner.call('reportIntegrityFailure', { documentId })).toEqual({
      isConfirmed: true,
    });
    await expectRefusal(signer.act(documentId, 'sign'), 'file_changed');
  });

  it('that the server cannot confirm is logged, and blocks nobody', async () => {
    const documentId = await sendOriginal();
    expect(await owner.call('reportIntegrityFailure', { documentId })).toEqual({
      isConfirmed: false,
    });
    await signer.act(documentId, 'sign');
    const events = await team.listRecords('auditEvents', documentId);
    expect(events.slice(-2)).toMatchObject([{ action: 'integrity_failed' }, { action: 'signed' }]);
  });
});

describe('a file that has failed its integrity check', () => {
  async function sendAlteredFile() {
    const documentId = await sendOriginal();
    const [{ id: fileId }] = await team.listRecords('files', documentId);
    const backup = await server.db.doc(`fileChunks/${fileId}_0`).get();
    await alterStoredFile(server.db, fileId);
    await signer.call('reportIntegrityFailure', { documentId });
    return { documentId, restoreFile: () => backup.ref.set(backup.data()) };
  }

  it('stays blocked after the next view', async () => {
    const { documentId } = await sendAlteredFile();
    await signer.call('logView', { documentId });
    await expectRefusal(signer.act(documentId, 'sign'), 'file_changed');
  });

  it('can be signed once it is restored and viewed', async () => {
    const { documentId, restoreFile } = await sendAlteredFile();
    await restoreFile();
    await signer.call('logView', { documentId });
    await signer.act(documentId, 'sign');
    expect((await team.readState(documentId)).status).toBe('signed');
  });
});
