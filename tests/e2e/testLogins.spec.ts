import { getButton } from './support/documents';
import { expect, test } from './support/fixtures';

test('a test login signs a demo user in', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Test logins').click();
  await page.getByRole('button', { name: 'Irina Volkova' }).click();
  await expect(page.getByRole('heading', { name: 'Workspaces' })).toBeVisible();
});
