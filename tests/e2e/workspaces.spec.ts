import { readMembership, seedMembers } from '../support/members';
import { createTeam } from '../support/team';
import { expectInbox, inviteMember } from './support/accounts';
import { expect, test } from './support/fixtures';

test('an invited colleague accepts from another workspace and arrives in the new one', async ({
  openApp,
}) => {
  const { owner: invitee, workspaceId: previousWorkspaceId } = await createTeam();
  const { owner: admin } = await createTeam();
  const { workspaceId } = await admin.call('createWorkspace', { name: 'Harbourline' });
  const inviteePage = await openApp({
    user: invitee,
    workspaceId: previousWorkspaceId,
    path: '/workspaces',
  });

  await inviteMember(
    await openApp({ user: admin, workspaceId, path: '/members' }),
    invitee.profile.email.toUpperCase(),
  );
  await inviteePage.getByRole('button', { name: 'Accept the invitation to Harbourline' }).click();

  await expectInbox(inviteePage);
  await inviteePage.getByRole('tab', { name: 'Account' }).click();
  await expect(
    inviteePage.getByRole('button', { name: 'Harbourline Switch workspace' }),
  ).toBeVisible();
});

test('an admin finds a member by address and changes their role', async ({ openApp }) => {
  const team = await createTeam();
  await seedMembers(team, 50);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path: '/members' });

  await page.getByLabel('Search by name or e-mail').fill('colleague47@');
  await page.getByRole('button', { name: 'Colleague 47' }).click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await page.getByRole('button', { name: 'Change role' }).click();

  await expect(page.getByRole('tab', { name: 'Admins 2' })).toBeVisible();
  expect(await readMembership(team, { userId: 'colleague47' })).toMatchObject({ role: 'admin' });
});

test('a removed member is taken out of the workspace without a reload', async ({ openApp }) => {
  const { owner, members, workspaceId } = await createTeam(['Dana Ek']);
  const memberPage = await openApp({ user: members[0], workspaceId });
  await expectInbox(memberPage);
  const adminPage = await openApp({ user: owner, workspaceId, path: '/members' });

  await adminPage.getByRole('button', { name: 'Dana Ek' }).click();
  await adminPage.getByRole('button', { name: 'Remove from workspace' }).click();
  await adminPage.getByRole('button', { name: 'Remove member' }).click();
  await expect(adminPage.getByText('Member removed')).toBeVisible();

  await expect(memberPage.getByText('You are no longer a member')).toBeVisible();
});
