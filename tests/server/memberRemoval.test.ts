import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import type { UserClient } from '../../dev/client/UserClient';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import { finishMemberRemoval } from '../../functions/src/workspaces/memberRemoval';
import { interceptNextCommit } from '../support/commits';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { readMembership } from '../support/members';
import { createSequentialStep } from '../support/routes';
import { createEmail, createTeam, createUser, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;
let member: UserClient;

beforeAll(async () => {
  server = await startIsolatedServer({ mailer: { send: async () => {} } });
  team = await createTeam([], server);
});
beforeEach(async () => {
  member = await createUser('Dana Ek', server);
  await team.owner.addMember(team.workspaceId, member);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

function removeMember(requestId = randomUUID()) {
  return team.owner.call('removeMember', {
    requestId,
    workspaceId: team.workspaceId,
    userId: member.userId,
  });
}

/** Simulates a process that dies between the removal's commit and its cleanup. */
async function removeMemberWithoutCleanup(): Promise<void> {
  vi.spyOn(UnitOfWork.prototype, 'runDeferredTasks').mockResolvedValueOnce();
  await removeMember();
}

function removeMemberBeforeNextCommit(): void {
  interceptNextCommit(async (commit) => {
    await removeMember();
    await commit();
  });
}

describe('removing a member', () => {
  it('ends their access at once', async () => {
    const documentId = await team.sendDocument([createSequentialStep(['signer', member])]);

    await removeMember();

    await expect(member.downloadFile(documentId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('returns a document that needs them in a later step', async () => {
    const documentId = await team.sendDocument([
      createSequentialStep(['coordinator', team.owner]),
      createSequentialStep(['signer', member]),
    ]);

    await removeMember();

    expect((await team.readState(documentId)).status).toBe('returned');
  });

  it('leaves a document under review if they have already acted', async () => {
    const documentId = await team.sendDocument([
      createSequentialStep(['coordinator', member], ['signer', team.owner]),
    ]);
    await member.act(documentId, 'approve');

    await removeMember();

    expect((await team.readState(documentId)).status).toBe('under_review');
  });

  it('lets what they sent run to its end', async () => {
    const documentId = await team.sendDocument([createSequentialStep(['signer', team.owner])], {
      initiator: member,
    });

    await removeMember();
    await team.owner.act(documentId, 'sign');

    expect((await team.readState(documentId)).status).toBe('signed');
  });

  it('deletes their drafts and no others', async () => {
    const memberDraftId = await team.createDraft({ initiator: member });
    const ownerDraftId = await team.createDraft();

    await removeMember();

    expect(await team.readState(memberDraftId)).toBeUndefined();
    expect(await team.readState(ownerDraftId)).toBeDefined();
  });

  it('succeeds again for a repeated request', async () => {
    const requestId = randomUUID();
    await removeMember(requestId);

    await expect(removeMember(requestId)).resolves.toBeNull();
  });

  it('refuses a Send that read their membership before the removal and commits after it', async () => {
    const documentId = await team.createDraft();
    removeMemberBeforeNextCommit();

    const send = team.owner.call('sendDocument', {
      documentId,
      steps: [createSequentialStep(['signer', member])],
    });

    await expect(send).rejects.toMatchObject({ code: 'not_a_member' });
  });

  it('refuses an invitation that they began as an admin before the removal', async () => {
    const { workspaceId, owner } = team;
    await owner.call('changeMemberRole', { workspaceId, userId: member.userId, role: 'admin' });
    removeMemberBeforeNextCommit();

    await expect(
      member.call('inviteMember', { workspaceId, email: createEmail(), role: 'admin' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('spares the new work of a member who rejoins while a cleanup run is delayed', async () => {
    const removal = { ...(await readMembership(team, member)), dueAt: server.clock.now() };
    await removeMember();
    await team.owner.addMember(team.workspaceId, member);
    const draftId = await team.createDraft({ initiator: member });
    const sentId = await team.sendDocument([createSequentialStep(['signer', member])]);

    await finishMemberRemoval(server.parts, removal);

    expect(await team.readState(draftId)).toBeDefined();
    expect((await team.readState(sentId)).status).toBe('under_review');
  });

  it('is finished by the schedule after it breaks off', async () => {
    const sentId = await team.sendDocument([createSequentialStep(['signer', member])]);
    const draftId = await team.createDraft({ initiator: member });
    await removeMemberWithoutCleanup();
    expect((await team.readState(sentId)).status).toBe('under_review');

    await server.runSchedule();

    expect((await team.readState(sentId)).status).toBe('returned');
    expect(await team.readState(draftId)).toBeUndefined();
  });

  it('spares the new drafts of a member who rejoins after it broke off', async () => {
    await removeMemberWithoutCleanup();
    await team.owner.addMember(team.workspaceId, member);
    const draftId = await team.createDraft({ initiator: member });

    await server.runSchedule();

    expect(await team.readState(draftId)).toBeDefined();
  });
});

describe('a pending participant who leaves', () => {
  it('returns the document to its initiator, who is told why', async () => {
    const documentId = await team.sendDocument([createSequentialStep(['signer', member])]);

    await member.call('leaveWorkspace', { workspaceId: team.workspaceId });

    expect(await team.readState(documentId)).toMatchObject({
      status: 'returned',
      interruption: { cause: 'member_removed', person: { fullName: 'Dana Ek' } },
    });
    expect(await team.listRecords('notices', documentId)).toContainEqual(
      expect.objectContaining({
        userId: team.owner.userId,
        type: 'member_removed',
        actorName: 'Dana Ek',
      }),
    );
  });
});
