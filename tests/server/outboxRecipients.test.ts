import { describe, expect, test } from 'vitest';

import { getMembershipId } from '../../core/schemas/workspace';
import { createPendingNotice, SIGNATURE_PUSH } from '../support/pendingNotice';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';

describe('recipients', () => {
  test("a deadline is written in the reader's time zone", async () => {
    const team = await createRecordedTeam(['Sam Signer']);
    const [signer] = team.members;
    await team.server.db.doc(`users/${signer.userId}`).update({ timeZone: 'America/Los_Angeles' });
    const deadline = Date.parse('2100-03-12T18:00-08:00');
    await team.sendDocument([createSequentialStep(['signer', signer])], { deadline });

    await team.deliverAfter();

    expect(team.getMails(signer)[0].text).toMatch(/12 March 2100.+18:00 GMT-8/);
  });

  test('a comment is pushed but not mailed', async () => {
    const { team, signer, documentId } = await createPendingNotice();
    await signer.call('addComment', { documentId, text: 'Reading it now.' });

    await team.deliverAfter();

    expect(team.getPushes(team.owner)).toEqual([{ title: 'New comment', body: 'Supply contract' }]);
    expect(team.getMails(team.owner)).toEqual([]);
  });

  test('with e-mail notices off, only invitations and new keys are mailed', async () => {
    const team = await createRecordedTeam(['Ida Inviter']);
    const {
      owner,
      members: [inviter],
    } = team;
    await team.server.db.doc(`users/${owner.userId}`).update({ emailNoticesEnabled: false });
    await team.sendDocument([createSequentialStep(['signer', owner])]);
    await owner.registerKey();
    const { workspaceId } = await inviter.call('createWorkspace', { name: 'Audit' });
    await inviter.call('inviteMember', { workspaceId, email: owner.profile.email, role: 'member' });

    await team.deliverAfter();

    expect(team.getSubjects(owner).sort()).toEqual([
      'A new signing key was added to your account',
      'Ida Inviter invites you to Audit on Quillane',
    ]);
    expect(team.getPushes(owner)).toEqual([SIGNATURE_PUSH]);
  });

  test.each(['memberships', 'users'])(
    'nothing is sent once the recipient is gone from %s',
    async (collection) => {
      const { team, signer } = await createPendingNotice();
      const id =
        collection === 'users' ? signer.userId : getMembershipId(team.workspaceId, signer.userId);
      await team.server.db.collection(collection).doc(id).delete();

      await team.deliverAfter();

      expect([...team.getMails(signer), ...team.getPushes(signer)]).toEqual([]);
      expect((await team.server.db.collection('deliveries').get()).size).toBe(0);
    },
  );
});
