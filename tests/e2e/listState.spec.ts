import { approveOpenDocument, getButton, returnOpenDocument } from './support/documents';
import { expect, test } from './support/fixtures';
import { expectInboxCount, getDocumentCard, getInboxTab } from './support/inbox';
import { scrollToRow, seedInvoices } from './support/lists';
import { chooseDateRange, chooseFilter, searchDocuments } from './support/search';
import { DAY_MS } from '../../core/durations';
import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';
import { seedDocuments } from '../support/seedDocuments';
import { createTeam } from '../support/team';

test('a new row is drawn after the Inbox has filled and emptied behind other screens', async ({
  openApp,
}) => {
  const team = await createTeam(['Ada Byron']);
  const { owner, workspaceId, members } = team;
  const [ada] = members;
  const page = await openApp({ user: ada, workspaceId });
  const directRoute = [createSequentialStep(['coordinator', ada], ['signer', owner])];
  const steps = [createSequentialStep(['coordinator', owner]), ...directRoute];

  await team.sendDocument(directRoute, { title: 'Lease' });
  await getDocumentCard(page, 'Lease').click();
  await approveOpenDocument(page);
  await getButton(page, 'Back').click();

  const deadline = Date.now() + 3 * DAY_MS;
  const documentId = await team.sendDocument(steps, { title: 'Waybill', deadline });
  await owner.act(documentId, 'approve');
  await getDocumentCard(page, 'Waybill').click();
  await returnOpenDocument(page, 'Wrong weight');
  await owner.uploadFile(documentId, await createPdf({ text: 'Corrected' }));
  await owner.call('sendDocument', { documentId, steps, deadline });
  await owner.act(documentId, 'approve');
  // Heights of 0 are what corrupts the list's estimate. Whether it then goes blank depends on rounding.
  const coveredRow = page.getByText('Yours to approve');
  await expect.poll(() => coveredRow.evaluate((row) => row.clientHeight)).toBeGreaterThan(0);
  await approveOpenDocument(page);
  await getButton(page, 'Back').click();

  await team.sendDocument(directRoute, { title: 'Price list' });
  await expectInboxCount(page, 'Needs my action', 1);
  await expect(getDocumentCard(page, 'Price list')).toBeInViewport({ ratio: 1 });
});

test('a list keeps its position behind an opened document', async ({ openApp }) => {
  const team = await createTeam();
  await seedInvoices(team, 45);
  await team.sendDocument([createSequentialStep(['signer', team.owner])], {
    title: 'Lease',
    deadline: Date.now() + 30 * DAY_MS,
  });
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  const row = getDocumentCard(page, 'Lease');
  await expect(getDocumentCard(page, 'Invoice 1')).toBeVisible();
  await scrollToRow(page, row);

  await row.click();
  await expect(getButton(page, 'Sign')).toBeEnabled();
  await getButton(page, 'Back').click();

  await expect(row).toBeInViewport();
});

test('the filter of "Sent by me" survives a reload', async ({ openApp }) => {
  const team = await createTeam();
  await seedDocuments(team, [{ title: 'Lease', status: 'returned', isArchived: true }]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await getInboxTab(page, 'Sent by me').click();
  await page.getByRole('radio', { name: 'Archive' }).click();
  await expect(getDocumentCard(page, 'Lease')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Archive' })).toBeChecked();
  await expect(getDocumentCard(page, 'Lease')).toBeInViewport();
});

test('the search text and filters survive a change of tab and a reload', async ({ openApp }) => {
  const team = await createTeam();
  const createdAt = Date.parse('2026-04-10');
  await seedDocuments(team, [
    { title: 'R&D 100% lease', createdAt },
    { title: 'R&D 100% rent', kind: 'invoice', createdAt },
    { title: 'R&D 100% waybill', createdAt: Date.parse('2026-10-01') },
    { title: 'Price list', createdAt },
  ]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await searchDocuments(page, 'R&D 100%');
  await chooseFilter(page, 'Kind', 'Contract');
  await chooseDateRange(page, '2026-03-01', '2026-05-31');
  await expect(page.getByText('Found: 1')).toBeVisible();

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page).toHaveURL(/\/search/);
  await page.reload();

  await expect(page.getByRole('textbox')).toHaveValue('R&D 100%');
  await expect(page.getByText('Found: 1')).toBeVisible();
});
