import { getMembershipId } from '../../core/schemas/workspace';
import { listMail } from '../support/mailbox';
import { createTeam, createUser } from '../support/team';
import { expect, test } from './support/fixtures';

test("the app stores the device's time zone for mail", async ({ openApp }) => {
  const { owner, workspaceId, server } = await createTeam();

  await openApp({ user: owner, workspaceId, timezoneId: 'America/Los_Angeles' });

  await expect
    .poll(async () => (await server.db.doc(`users/${owner.userId}`).get()).get('timeZone'))
    .toBe('America/Los_Angeles');
});

test('Members says that an address was refused, not that it has yet to answer', async ({
  openApp,
}) => {
  const { owner, workspaceId, server } = await createTeam();
  const { userId, profile } = await createUser('Dana Ek');
  await owner.call('inviteMember', { workspaceId, email: profile.email, role: 'member' });
  await expect.poll(() => listMail(profile.email)).toHaveLength(1);
  await server.db
    .doc(`memberships/${getMembershipId(workspaceId, userId)}`)
    .update({ mailProblem: 'refused' });
  const page = await openApp({ user: owner, workspaceId, path: '/members' });

  await page.getByRole('button', { name: profile.email }).click();

  await expect(page.getByRole('dialog')).toContainText('The mail server refused this address');
  await expect(page.getByText('No answer yet')).toBeHidden();
});
