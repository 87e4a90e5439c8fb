import { createTeam } from '../support/team';
import { disconnectPage } from './support/connection';
import { getButton } from './support/documents';
import { expect, test } from './support/fixtures';

test('Space toggles a switch', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/account' });
  const emailSwitch = page.getByRole('switch', { name: 'E-mail notifications' });
  await expect(emailSwitch).toBeChecked();

  await emailSwitch.press('Space');

  await expect(emailSwitch).not.toBeChecked();
});

test('a group of segmented buttons names its choice', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/account' });

  await getButton(page, 'Dark').click();

  await expect(page.getByRole('group', { name: /: Dark$/ })).toBeVisible();
});

test('Escape closes a menu, and returns the focus to its button', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  await owner.call('createFolder', { workspaceId, name: 'Clients' });
  const page = await openApp({ user: owner, workspaceId, path: '/folders' });
  await getButton(page, 'Options for Clients').press('Enter');
  await expect(page.getByRole('menuitem', { name: 'New subfolder' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('menu')).toBeHidden();
  await expect(getButton(page, 'Options for Clients')).toBeFocused();
});

test('offline, a tap on a disabled button says that it needs a connection', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/folders' });
  await page.getByText('No folders yet').waitFor();
  await expect(getButton(page, 'New folder')).toBeEnabled();
  await disconnectPage(page);
  await expect(getButton(page, 'New folder')).toBeDisabled();

  await getButton(page, 'New folder').click({ force: true });

  await expect(page.getByText('Connection needed', { exact: true })).toBeVisible();
});

test('the text of a search field starts after its icon', async ({ openApp }) => {
  const { owner, workspaceId } = await createTeam();
  const page = await openApp({ user: owner, workspaceId, path: '/search' });

  await expect(page.getByRole('textbox')).toHaveCSS('padding-left', '44px');
});
