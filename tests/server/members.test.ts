import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { DAY_MS } from '../../core/durations';
import type { UserClient } from '../../dev/client/UserClient';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { readMembership, seedMembers } from '../support/members';
import { countOutcomes } from '../support/outcomes';
import { setRemainingQuota } from '../support/quotas';
import { createEmail, createTeam, createUser, type Team } from '../support/team';

let server: IsolatedServer;

beforeAll(async () => {
  server = await startIsolatedServer();
});
afterAll(() => server.close());

function inviteAddress({ workspaceId }: Team, admin: UserClient, email = createEmail()) {
  return admin.call('inviteMember', { workspaceId, email, role: 'member' });
}

async function createTeamWithTwoAdmins() {
  const team = await createTeam(['Ada'], server);
  const { workspaceId, owner, members } = team;
  await owner.call('changeMemberRole', { workspaceId, userId: members[0].userId, role: 'admin' });
  return { ...team, secondAdmin: members[0] };
}

describe('an invitation', () => {
  async function createInvitation() {
    const team = await createTeam([], server);
    const invitee = await createUser('Dana Ek', server);
    await inviteAddress(team, team.owner, invitee.profile.email);
    return { team, invitee, workspaceId: team.workspaceId };
  }

  it('shows the name of an account only once it is accepted', async () => {
    const { team, invitee, workspaceId } = await createInvitation();
    expect(await readMembership(team, invitee)).toMatchObject({ fullName: invitee.profile.email });

    await invitee.call('answerInvitation', { workspaceId, accept: true });

    expect(await readMembership(team, invitee)).toMatchObject({
      fullName: 'Dana Ek',
      status: 'active',
    });
  });

  it('is deleted when it is declined', async () => {
    const { team, invitee, workspaceId } = await createInvitation();

    await invitee.call('answerInvitation', { workspaceId, accept: false });

    expect(await readMembership(team, invitee)).toBeUndefined();
  });

  it('cannot be accepted after it is revoked', async () => {
    const { team, invitee, workspaceId } = await createInvitation();

    await team.owner.call('removeMember', { workspaceId, userId: invitee.userId });

    await expect(
      invitee.call('answerInvitation', { workspaceId, accept: true }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is limited to 100 a day per person', async () => {
    const team = await createTeam([], server);
    await setRemainingQuota(server, { name: 'invitations', maxCount: 100 }, team.owner.userId, 1);
    await inviteAddress(team, team.owner);

    await expect(inviteAddress(team, team.owner)).rejects.toMatchObject({
      code: 'invitation_limit',
    });
    server.clock.advance(DAY_MS);
    await expect(inviteAddress(team, team.owner)).resolves.toBeNull();
  });

  it('takes the last of 1,000 seats once when two admins invite in parallel', async () => {
    const team = await createTeamWithTwoAdmins();
    await seedMembers(team, 997);

    const invitations = [inviteAddress(team, team.owner), inviteAddress(team, team.secondAdmin)];

    expect(await countOutcomes(invitations)).toEqual({ success: 1, member_limit: 1 });
  });
});

describe.each(['changeMemberRole', 'removeMember', 'leaveWorkspace'] as const)('%s', (callName) => {
  it('is refused for the last admin, even with another admin invited', async () => {
    const { workspaceId, owner } = await createTeam([], server);
    await owner.call('inviteMember', { workspaceId, email: createEmail(), role: 'admin' });

    await expect(
      owner.call(callName, { workspaceId, userId: owner.userId, role: 'member' }),
    ).rejects.toMatchObject({ code: 'last_admin' });
  });

  it('leaves one admin when both admins call it at the same instant', async () => {
    const team = await createTeamWithTwoAdmins();
    const { workspaceId, owner, secondAdmin } = team;

    await Promise.allSettled([
      owner.call(callName, { workspaceId, userId: secondAdmin.userId, role: 'member' }),
      secondAdmin.call(callName, { workspaceId, userId: owner.userId, role: 'member' }),
    ]);

    const memberships = [
      await readMembership(team, owner),
      await readMembership(team, secondAdmin),
    ];
    expect(memberships.filter((membership) => membership?.role === 'admin')).toHaveLength(1);
  });
});
