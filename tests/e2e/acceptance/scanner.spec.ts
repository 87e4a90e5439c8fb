import { createTeam } from '../../support/team';
import { getButton } from '../support/documents';
import { expect, saveScan, scanPages, test } from '../support/scanner';
import { goToPage, waitForDrawnPage } from '../support/viewer';

test('three scanned pages open in the viewer as a three-page draft', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp({
    user: team.owner,
    workspaceId: team.workspaceId,
    path: '/new',
    permissions: ['camera'],
  });
  await page.getByRole('button', { name: /^Scan/ }).click();

  await scanPages(page, 3);
  const pdf = await saveScan(page, team);

  expect(pdf.getPageCount()).toBe(3);
  await expect(page.getByRole('heading', { name: /^Scan \d+ \w+ \d{4}$/ })).toBeVisible();
  await expect(page.getByText('Draft', { exact: true }).filter({ visible: true })).toBeVisible();
  await waitForDrawnPage(page, 1);
  await goToPage(page, 3);
});

test('a denied camera shows the explanation and the way to its setting', async ({ openApp }) => {
  const team = await createTeam();
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path: '/new' });
  await page.context().grantPermissions([]);

  await page.getByRole('button', { name: /^Scan/ }).click();

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByText('Quillane needs the camera to scan paper.')).toBeVisible();
  await expect(page.getByText('Allow it in site settings')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeInViewport();
});
