import { readMembership, seedMembers } from '../support/members';
import { createTeam, createUser } from '../support/team';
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

test('an invitation is declined only after a question', async ({ openApp }) => {
  const team = await createTeam();
  const user = await createUser('Dana Ek');
  const { workspaceId } = team;
  await team.owner.call('inviteMember', { workspaceId, email: user.profile.email, role: 'member' });
  const page = await openApp({ user });

  await page.getByRole('button', { name: 'Decline the invitation' }).click();
  await expect(page.getByRole('dialog')).toContainText('you will need a new invitation');
  expect(await readMembership(team, user)).toMatchObject({ status: 'invited' });

  await page.getByRole('button', { name: 'Decline invitation' }).click();
  await expect(page.getByText('Invitation declined')).toBeVisible();
});

test("a refused invitation's error goes when the address is edited", async ({ openApp }) => {
  const { owner: user, workspaceId } = await createTeam();
  const page = await openApp({ user, workspaceId, path: '/members' });
  const emailField = page.getByRole('textbox', { name: 'E-mail', exact: true });
  await page.getByRole('button', { name: /^Invite / }).click();
  await emailField.fill(user.profile.email);
  await emailField.press('Enter');
  await expect(page.getByRole('alert')).toContainText('already a member');

  await emailField.fill('another@example.com');

  await expect(page.getByRole('alert')).toBeHidden();
});

test('a long workspace name is shown whole on a small phone', async ({ openApp }) => {
  const user = await createUser('Dana Ek');
  const name = 'Harbourline Freight Forwarding and Customs Brokerage Limited, branch in Rotterdam';
  await user.call('createWorkspace', { name });
  const page = await openApp({ user, viewport: { width: 320, height: 640 } });

  const hiddenHeight = await page
    .getByText(name)
    .evaluate((text) => text.scrollHeight - text.clientHeight);

  expect(hiddenHeight).toBe(0);
});
