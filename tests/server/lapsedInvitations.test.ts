import { afterAll, expect, it } from 'vitest';

import { startIsolatedServer } from '../support/isolatedServer';
import { readMembership } from '../support/members';
import { createTeam, createUser } from '../support/team';

const server = await startIsolatedServer();
afterAll(() => server.close());

/** An open invitation from `inviter`, who is a second admin. */
async function createInvitation({ isGuest } = { isGuest: false }) {
  const team = await createTeam(['Ida Inviter'], server);
  const { workspaceId, owner } = team;
  const [inviter] = team.members;
  const inviterScope = { workspaceId, userId: inviter.userId };
  await owner.call('changeMemberRole', { ...inviterScope, role: 'admin' });
  const invitee = await createUser('Dana Ek', server);
  const input = { workspaceId, email: invitee.profile.email, role: 'member', isGuest } as const;
  await inviter.call('inviteMember', input);

  return {
    owner,
    inviterScope,
    input,
    acceptInvitation: () => invitee.call('answerInvitation', { workspaceId, accept: true }),
    readStatus: async () => (await readMembership(team, invitee)).status,
  };
}

it.each(['removeMember', 'changeMemberRole'] as const)(
  "an invitation cannot be accepted after %s has ended its inviter's role as admin",
  async (callName) => {
    const { owner, inviterScope, acceptInvitation } = await createInvitation();

    await owner.call(callName, { ...inviterScope, role: 'member' });

    await expect(acceptInvitation()).rejects.toMatchObject({ code: 'inviter_not_admin' });
  },
);

it("a removed admin's invitation can be accepted once another admin has sent it again", async () => {
  const { owner, inviterScope, input, acceptInvitation, readStatus } = await createInvitation();
  await owner.call('removeMember', inviterScope);

  await owner.call('inviteMember', input);
  await acceptInvitation();

  expect(await readStatus()).toBe('active');
});

it("a removed admin's guest can still accept", async () => {
  const { owner, inviterScope, acceptInvitation, readStatus } = await createInvitation({
    isGuest: true,
  });
  await owner.call('removeMember', inviterScope);

  await acceptInvitation();

  expect(await readStatus()).toBe('active');
});
