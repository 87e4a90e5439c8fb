import { expect, test } from './support/fixtures';
import { expectInboxCount, getDocumentCard, openBatch, openInboxTab } from './support/inbox';
import { seedInvoices } from './support/lists';
import { DAY_MS, HOUR_MS } from '../../core/durations';
import { createSequentialStep } from '../support/routes';
import { getPendingFields, seedDocuments } from '../support/seedDocuments';
import { createTeam } from '../support/team';

test('a sent row names its next holder without a reload', async ({ openApp }) => {
  const team = await createTeam(['Ada Byron', 'Ben Okri']);
  const [ada, ben] = team.members;
  const documentId = await team.sendDocument([
    createSequentialStep(['coordinator', ada], ['signer', ben]),
  ]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await openInboxTab(page, 'Sent by me');
  await expect(getDocumentCard(page, 'Supply contract')).toContainText('With Ada Byron');

  await ada.act(documentId, 'approve');
  await expect(getDocumentCard(page, 'Supply contract')).toContainText(
    'With Ben Okri · waiting 1 minute',
  );
});

test('the most urgent documents come first, marked as overdue or due soon', async ({ openApp }) => {
  const team = await createTeam();
  const pending = getPendingFields(team.owner);
  await seedDocuments(team, [
    { ...pending, title: 'Lease' },
    { ...pending, title: 'Invoice', deadline: Date.now() + 5 * HOUR_MS },
    { ...pending, title: 'Waybill', deadline: Date.now() - DAY_MS },
  ]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });

  await expect(page.getByRole('button', { name: 'Yours to sign' })).toHaveText([
    /Waybill.*Overdue since/,
    /Invoice.*Due in 5 hours/,
    /Lease/,
  ]);
  await expect(page.getByText('Overdue since')).toHaveCSS('color', 'rgb(185, 28, 28)');
});

test('a document that arrives beyond the first page is counted, and reached by scrolling', async ({
  openApp,
}) => {
  const team = await createTeam();
  await seedInvoices(team, 45);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await expectInboxCount(page, 'Needs my action', 45);

  await team.sendDocument([createSequentialStep(['signer', team.owner])], { title: 'No deadline' });
  await expectInboxCount(page, 'Needs my action', 46);
  await getDocumentCard(page, 'Invoice 1').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5000);
      return getDocumentCard(page, 'No deadline').isVisible();
    })
    .toBe(true);
});

test('a new first row pushes no row into a gap between two loaded pages', async ({ openApp }) => {
  const team = await createTeam();
  await seedInvoices(team, 22);
  const viewport = { width: 390, height: 5000 };
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, viewport });
  await expect(getDocumentCard(page, 'Invoice 22')).toBeVisible();

  await seedDocuments(team, [{ ...getPendingFields(team.owner), title: 'Lease', deadline: 1 }]);

  await expect(getDocumentCard(page, 'Lease')).toBeVisible();
  await expect(page.getByText(/^Invoice \d+$/)).toHaveCount(22);
});

test('the initiator finds a returned document and a draft among forty under review', async ({
  openApp,
}) => {
  const team = await createTeam();
  await seedInvoices(team, 40);
  await seedDocuments(team, [{ title: 'Lease', status: 'returned' }]);
  await team.createDraft({ title: 'Waybill' });
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });

  await page.getByRole('button', { name: '1 returned' }).click();
  await expect(getDocumentCard(page, 'Lease')).toBeInViewport();
  await page.getByRole('radio', { name: 'Drafts · 1' }).click();
  await expect(getDocumentCard(page, 'Waybill')).toContainText('1 page');
});

test('"Select all" takes the 50 most urgent documents into the batch', async ({ openApp }) => {
  const team = await createTeam();
  await seedInvoices(team, 51);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });
  await openBatch(page);

  const titles = page.getByRole('dialog').getByText(/^Invoice \d+$/);
  await expect(titles).toHaveCount(50);
  await expect(titles.last()).toHaveText('Invoice 50');
});

test('the overdue counter lists all that it counts, received and sent', async ({ openApp }) => {
  const team = await createTeam(['Ada Byron']);
  const [ada] = team.members;
  const deadline = Date.now() - DAY_MS;
  const initiator = { userId: ada.userId, fullName: 'Ada Byron', position: null };
  await seedDocuments(team, [
    { ...getPendingFields(ada), title: 'Received lease', deadline },
    { ...getPendingFields(team.owner), title: 'Sent waybill', deadline: deadline + 1, initiator },
    { ...getPendingFields(ada), title: 'Price list' },
  ]);
  const page = await openApp({ user: ada, workspaceId: team.workspaceId });

  await page.getByRole('switch', { name: '2 overdue' }).click();
  await expect(page.getByRole('button', { name: 'Under review' })).toHaveText([
    /Received lease/,
    /Sent waybill/,
  ]);
});

test('a counter is shown only above 0', async ({ openApp }) => {
  const team = await createTeam();
  await seedDocuments(team, [{ title: 'Lease', status: 'returned' }]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });

  await expect(page.getByText(/^\d+ (overdue|due soon|returned)$/)).toHaveText(['1 returned']);
});

test('a finished document shows no deadline', async ({ openApp }) => {
  const team = await createTeam();
  const documentId = await team.sendDocument([createSequentialStep(['signer', team.owner])], {
    deadline: Date.now() + 3 * DAY_MS,
  });
  const page = await openApp({
    user: team.owner,
    workspaceId: team.workspaceId,
    path: '/?tab=sent',
  });
  const row = getDocumentCard(page, 'Supply contract');
  await expect(row).toContainText('Due');

  await team.owner.act(documentId, 'sign');
  await expect(row).toContainText('Signed');
  await expect(row).not.toContainText('Due');
});

test('a recalled document says who recalled it', async ({ openApp }) => {
  const team = await createTeam();
  const documentId = await team.sendDocument([createSequentialStep(['signer', team.owner])]);
  await team.owner.call('recallDocument', { documentId, comment: 'Wrong amount' });
  const page = await openApp({
    user: team.owner,
    workspaceId: team.workspaceId,
    path: '/?tab=sent',
  });

  await expect(getDocumentCard(page, 'Supply contract')).toContainText('Recalled by Olivia Owner');
});
