import { captureScreen, captureWithText } from './captureScreen';
import { createDemoSession } from './demoSession';
import { saveProfile } from '../e2e/support/accounts';
import { expect, test } from '../e2e/support/fixtures';
import { reloadWithoutBackend } from '../e2e/support/offline';
import { createUser } from '../support/team';

test('account and security', async ({ openApp }) => {
  const page = await openApp({ ...(await createDemoSession('accountant')), path: '/account' });
  await captureWithText(page, 'account', 'Security and data');

  await page.getByRole('button', { name: 'Security and data' }).click();
  await captureWithText(page, 'security', 'Export my data');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureWithText(page, 'security-deletion', 'Delete for good');
});

test('storage', async ({ openApp }) => {
  const user = await createUser('Dana Ek');
  const { workspaceId } = await user.call('createWorkspace', { name: 'Ek & Partners' });
  await user.server.db
    .doc(`storageUsage/workspace_${workspaceId}`)
    .set({ usedBytes: 19 * 1024 ** 3 });
  const page = await openApp({ user, workspaceId, path: '/account' });
  await captureWithText(page, 'account-storage', '19 GB of 20 GB used');
});

test('profile', async ({ openApp }) => {
  const user = await createUser('Dana Ek');
  const { workspaceId } = await user.call('createWorkspace', { name: 'Ek & Partners' });
  const page = await openApp({ user, workspaceId, path: '/profile' });
  await saveProfile(page, {
    Position: 'Managing partner',
    Phone: '+7 812 555-01-42',
    'Bank name': 'Northern Bank',
    'Account number': '4070 2810 9380 0000 0001',
    'Bank code': '044525225',
    'Legal name': 'Ek & Partners LLC',
    'Tax ID': '7801234567',
    'Registered address': '14 Harbour Street, Port Ansley',
  });
  await expect(page.getByText('Profile saved')).toBeVisible();
  await page.reload();
  await captureWithText(page, 'profile', 'Show the number to change it');

  await saveProfile(page, { 'Tax ID': '12345' });
  const fieldError = page.getByRole('alert').first();
  await captureScreen(page, 'profile-invalid', () => fieldError.scrollIntoViewIfNeeded());

  await page.getByRole('textbox', { name: 'Tax ID' }).fill('7801234567');
  await reloadWithoutBackend(page);
  await captureWithText(page, 'profile-failed', 'Could not load this');
});

test('members', async ({ openApp }) => {
  const page = await openApp({ ...(await createDemoSession('accountant')), path: '/members' });
  await captureWithText(page, 'members', 'Omar Haddad');

  await page.getByRole('button', { name: 'Omar Haddad' }).click();
  await captureWithText(page, 'members-role', 'Change role');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Invited' }).click();
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await captureWithText(page, 'members-invite', 'Send invitation');

  await reloadWithoutBackend(page);
  await captureWithText(page, 'members-offline', 'Omar Haddad');
});

test('help, privacy and about', async ({ openApp }) => {
  const page = await openApp({ ...(await createDemoSession('lawyer')), path: '/help' });
  await page.getByRole('button', { name: 'How do I send a document?' }).click();
  await captureWithText(page, 'help', 'Choose New document');

  await page.goto('/privacy');
  await captureWithText(page, 'privacy', 'Contact information');

  await page.goto('/about');
  await captureWithText(page, 'about', 'Only you hold your key');
});
