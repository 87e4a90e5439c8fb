import { expect, it, onTestFinished, vi } from 'vitest';

import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import { startIsolatedServer } from '../support/isolatedServer';
import { createTeam } from '../support/team';

it('the schedule erases the comments of a draft whose deletion broke off', async () => {
  const server = await startIsolatedServer();
  onTestFinished(() => server.close());
  const team = await createTeam([], server);
  const documentId = await team.createDraft();
  await team.owner.call('addComment', { documentId, text: 'Note' });
  const cleanup = vi.spyOn(UnitOfWork.prototype, 'runDeferredTasks').mockResolvedValueOnce();
  onTestFinished(() => cleanup.mockRestore());
  await team.owner.call('deleteDraft', { documentId });
  expect(await team.listRecords('comments', documentId)).toHaveLength(1);

  await server.runSchedule();

  expect(await team.listRecords('comments', documentId)).toEqual([]);
});
