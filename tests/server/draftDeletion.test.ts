import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import { interceptNextCommit } from '../support/commits';
import { startIsolatedServer } from '../support/isolatedServer';
import { createPdf } from '../support/pdfs';
import { createTeam } from '../support/team';

async function createIsolatedTeam() {
  const server = await startIsolatedServer();
  onTestFinished(() => server.close());
  return createTeam([], server);
}

it('the schedule erases the comments of a draft whose deletion was interrupted', async () => {
  const team = await createIsolatedTeam();
  const documentId = await team.createDraft();
  await team.owner.call('addComment', { documentId, text: 'Note' });
  const cleanup = vi.spyOn(UnitOfWork.prototype, 'runDeferredTasks').mockResolvedValueOnce();
  onTestFinished(() => cleanup.mockRestore());
  await team.owner.call('deleteDraft', { documentId });
  expect(await team.listRecords('comments', documentId)).toHaveLength(1);

  await team.server.runSchedule();

  expect(await team.listRecords('comments', documentId)).toEqual([]);
});

describe('`onlyWithoutFile`', () => {
  async function createEmptyDraft() {
    const team = await createIsolatedTeam();
    const details = { workspaceId: team.workspaceId, title: 'Lease', kind: 'contract' } as const;
    const { documentId } = await team.owner.call('createDraft', details);
    const deleteDraft = () => team.owner.call('deleteDraft', { documentId, onlyWithoutFile: true });
    return { team, documentId, deleteDraft };
  }

  it('deletes a draft that has no file', async () => {
    const { team, documentId, deleteDraft } = await createEmptyDraft();

    expect(await deleteDraft()).toEqual({ isDeleted: true });
    expect(await team.readState(documentId)).toBeUndefined();
  });

  it('keeps a draft whose file is attached just before the commit', async () => {
    const { team, documentId, deleteDraft } = await createEmptyDraft();
    interceptNextCommit(async (commit) => {
      await team.owner.uploadFile(documentId, await createPdf(), 'Lease.pdf');
      await commit();
    });

    expect(await deleteDraft()).toEqual({ isDeleted: false });
    expect(await team.readState(documentId)).toMatchObject({ file: { fileName: 'Lease.pdf' } });
  });
});
