import { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';

import { HOUR_MS } from '../../core/durations';
import { deleteOrphanedFiles } from '../../functions/src/files/deleteOrphanedFiles';
import { retainFile, writeFile } from '../../functions/src/files/fileStore';
import { runUnitOfWork } from '../../functions/src/store/runUnitOfWork';
import { expectRefusal, original, replacement, startFileFixture } from '../support/fileFixture';

const { server, team, owner, recallAndReplace } = await startFileFixture();
const parent = { id: 'document', workspaceId: team.workspaceId };

describe('deleteOrphanedFiles', () => {
  async function countChunks(fileId: string): Promise<number> {
    return (await server.db.collection('fileChunks').where('fileId', '==', fileId).get()).size;
  }

  it('deletes a file that was never attached, once no upload can still attach it', async () => {
    const { fileId } = await writeFile(server.parts, parent, original);
    await deleteOrphanedFiles(server.parts);
    expect(await countChunks(fileId)).toBe(1);

    server.clock.advance(HOUR_MS);
    await deleteOrphanedFiles(server.parts);
    expect(await countChunks(fileId)).toBe(0);
  });

  it('deletes one chunk per commit, to stay below the commit size limit', async () => {
    const { fileId } = await writeFile(server.parts, parent, Buffer.alloc(2_000_000));
    server.clock.advance(HOUR_MS);
    const deletions = vi.spyOn(WriteBatch.prototype, 'delete');

    await deleteOrphanedFiles(server.parts);

    expect(await countChunks(fileId)).toBe(0);
    const batches = deletions.mock.contexts;
    expect(new Set(batches).size).toBe(batches.length);
  });

  it('lets no commit attach a file that it has begun to delete', async () => {
    const { fileId } = await writeFile(server.parts, parent, original);
    server.clock.advance(HOUR_MS);
    vi.spyOn(DocumentReference.prototype, 'delete').mockRejectedValue(new Error('Unavailable'));
    await expect(deleteOrphanedFiles(server.parts)).rejects.toThrow();

    await expectRefusal(
      runUnitOfWork(server.parts, (context) => retainFile(context, fileId)),
      'not_found',
    );
  });

  it('deletes a replaced file that was never sent, and keeps the one that was', async () => {
    const documentId = await recallAndReplace();
    await owner.uploadFile(documentId, replacement);

    server.clock.advance(HOUR_MS);
    await deleteOrphanedFiles(server.parts);

    expect(await team.listRecords('files', documentId)).toHaveLength(2);
    expect(await owner.downloadFile(documentId, 1)).toEqual(original);
    expect(await owner.downloadFile(documentId)).toEqual(replacement);
  });
});
