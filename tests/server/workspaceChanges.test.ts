import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { collections } from '../../core/collections';
import { interceptNextCommit } from '../support/commits';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { readMembership } from '../support/members';
import { createSequentialStep } from '../support/routes';
import { createTeam } from '../support/team';

let server: IsolatedServer;
beforeAll(async () => {
  server = await startIsolatedServer({ mailer: { send: async () => {} } });
});
afterAll(() => server.close());

it("a workspace's new name reaches its members, and no sent document", async () => {
  const team = await createTeam(['Ada Byron'], server);
  const [member] = team.members;
  const documentId = await team.sendDocument([createSequentialStep(['signer', member])]);

  await team.owner.call('renameWorkspace', { workspaceId: team.workspaceId, name: ' Acme  Ltd ' });

  expect((await readMembership(team, member)).workspaceName).toBe('Acme Ltd');
  expect((await team.readState(documentId)).workspaceName).toBe('Test workspace');
});

describe('deleting a workspace', () => {
  it('erases its records, and frees its storage', async () => {
    const { owner, members, workspaceId, createDraft } = await createTeam(['Ada Byron'], server);
    const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Leases' });
    await createDraft({ initiator: members[0], folderId });

    await owner.call('deleteWorkspace', { workspaceId });
    await server.runSchedule();

    for (const name of Object.keys(collections)) {
      const records = await server.db
        .collection(name)
        .where('workspaceId', '==', workspaceId)
        .get();
      expect(records.size, name).toBe(0);
    }
    const usage = await server.db.doc(`storageUsage/creator_${owner.userId}`).get();
    expect(usage.get('usedBytes')).toBe(0);
  });

  it('is refused to a member who is not an admin', async () => {
    const { members, workspaceId } = await createTeam(['Ada Byron'], server);
    await expect(members[0].call('deleteWorkspace', { workspaceId })).rejects.toMatchObject({
      code: 'admin_required',
    });
  });

  it('is refused once a document is sent, even during the call', async () => {
    const { owner, workspaceId, createDraft } = await createTeam([], server);
    const documentId = await createDraft();
    interceptNextCommit(async (commit) => {
      await owner.call('sendDocument', {
        documentId,
        steps: [createSequentialStep(['signer', owner])],
      });
      await commit();
    });

    await expect(owner.call('deleteWorkspace', { workspaceId })).rejects.toMatchObject({
      code: 'workspace_not_empty',
    });
  });
});
