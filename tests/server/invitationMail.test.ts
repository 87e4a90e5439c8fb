import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../core/durations';
import { getMembershipId } from '../../core/schemas/workspace';
import { RecipientRefusedError } from '../../functions/src/mail/recipientRefusal';
import { MAX_RETRY_DELAY_MS } from '../../functions/src/outbox/drainQueue';
import { INVITEE_MAIL_QUOTA } from '../../functions/src/workspaces/invitationLimits';
import { readMembership } from '../support/members';
import { setRemainingQuota } from '../support/quotas';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';
import { createUser } from '../support/team';

const INVITATION_SUBJECT = 'Olivia Owner invites you to Test workspace on Quillane';

async function createInvitation() {
  const team = await createRecordedTeam([]);
  const invitee = await createUser('Dana Ek', team.server);
  const sendInvitation = (workspaceId = team.workspaceId) =>
    team.owner.call('inviteMember', { workspaceId, email: invitee.profile.email, role: 'member' });
  await sendInvitation();
  return { team, invitee, sendInvitation };
}

test('an invitation that is withdrawn before it is sent is not mailed', async () => {
  const { team, invitee } = await createInvitation();
  await team.owner.call('removeMember', { workspaceId: team.workspaceId, userId: invitee.userId });

  await team.deliverAfter();

  expect(team.getMails(invitee)).toEqual([]);
});

test('a refused address is recorded on the invitation, until a mail gets through', async () => {
  const { team, invitee, sendInvitation } = await createInvitation();
  team.beforeMail.mockRejectedValueOnce(new RecipientRefusedError());
  await team.deliverAfter();
  expect(await readMembership(team, invitee)).toMatchObject({ mailProblem: 'refused' });

  await sendInvitation();
  await team.deliverAfter();

  expect(await readMembership(team, invitee)).toMatchObject({ mailProblem: null });
});

describe('past the limit on mail to someone who has not accepted', () => {
  async function exhaustLimit() {
    const invitation = await createInvitation();
    const { team, invitee } = invitation;
    const membershipId = getMembershipId(team.workspaceId, invitee.userId);
    await setRemainingQuota(team.server, INVITEE_MAIL_QUOTA, membershipId, 1);
    await team.discardMessages();
    return invitation;
  }

  async function delaySignatureRequest() {
    const { team, invitee } = await exhaustLimit();
    await team.sendDocument([createSequentialStep(['signer', invitee])]);
    await team.deliverAfter();
    expect(team.getMails(invitee)).toEqual([]);
    return { team, invitee };
  }

  test('an invitation is marked as delayed, and goes out the next day', async () => {
    const { team, invitee, sendInvitation } = await exhaustLimit();
    await sendInvitation();
    await team.deliverAfter();
    expect(await readMembership(team, invitee)).toMatchObject({ mailProblem: 'delayed' });
    expect(team.getMails(invitee)).toEqual([]);

    await team.deliverAfter(DAY_MS);

    expect(team.getSubjects(invitee)).toEqual([INVITATION_SUBJECT]);
  });

  test("another workspace's invitation goes out", async () => {
    const { team, invitee, sendInvitation } = await exhaustLimit();
    const { workspaceId } = await team.owner.call('createWorkspace', { name: 'Audit' });

    await sendInvitation(workspaceId);
    await team.deliverAfter();

    expect(team.getSubjects(invitee)).toEqual(['Olivia Owner invites you to Audit on Quillane']);
  });

  test("a document's initiator is told once that its mail waits", async () => {
    const { team, invitee } = await delaySignatureRequest();

    await team.deliverAfter(MAX_RETRY_DELAY_MS);

    expect(team.getMails(team.owner)).toMatchObject([
      {
        subject: 'E-mail delayed: Supply contract',
        text: expect.stringContaining(invitee.profile.email),
      },
    ]);
  });

  test('the waiting mail goes out once the invitation is accepted', async () => {
    const { team, invitee } = await delaySignatureRequest();

    await invitee.call('answerInvitation', { workspaceId: team.workspaceId, accept: true });
    await team.deliverAfter(MAX_RETRY_DELAY_MS);

    expect(team.getSubjects(invitee)).toEqual(['Signature needed: Supply contract']);
  });
});
