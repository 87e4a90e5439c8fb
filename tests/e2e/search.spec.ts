import { startOfQuarter } from 'date-fns/startOfQuarter';

import { getButton } from './support/documents';
import { expect, test } from './support/fixtures';
import { getDocumentCard } from './support/inbox';
import {
  chooseDateRange,
  chooseFilter,
  chooseStatuses,
  exportRegister,
  searchDocuments,
} from './support/search';
import { DAY_MS } from '../../core/durations';
import { getSignedFields, seedDocuments } from '../support/seedDocuments';
import { createTeam } from '../support/team';

test('the register holds the documents that the words and filters have narrowed down to', async ({
  openApp,
}) => {
  const team = await createTeam();
  const createdAt = Date.parse('2026-05-31T22:30:00Z');
  await seedDocuments(team, [
    { title: 'Spring lease', counterparty: 'Берёзка', createdAt },
    { title: 'Autumn lease', counterparty: 'Берёзка', createdAt: Date.parse('2026-10-01') },
    { title: 'Rent', kind: 'invoice', counterparty: 'Берёзка', createdAt },
    { title: 'Supply contract', counterparty: 'Acme', createdAt },
  ]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId });

  await searchDocuments(page, 'БЕРЕЗ');
  await expect(page.getByText('Found: 3')).toBeVisible();
  await chooseFilter(page, 'Kind', 'Government');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await chooseFilter(page, 'Kind', 'Contract');
  await chooseDateRange(page, '2026-03-01', '2026-05-31');
  await expect(page.getByText('Found: 1')).toBeVisible();

  expect(await exportRegister(page)).toMatchObject([
    { Title: 'Spring lease', 'Created (Europe/Lisbon)': new Date('2026-05-31T23:30Z') },
  ]);
});

test('numbers and names are found as people type them', async ({ openApp }) => {
  const titlesByText = {
    '42': 'INV-0042',
    '№77': 'Счёт 77',
    '12/2026-A': 'Договор 12/2026-\u0410',
    lodz: 'Łódź',
    orsted: 'Ørsted',
    'hop dong': 'Hợp đồng',
    obrien: "O'Brien",
    'JP Morgan': 'J.P. Morgan',
    cocacola: 'Coca-Cola',
    krupp: 'ThyssenKrupp',
    промбанк: 'Газпромбанк',
  };
  const team = await createTeam();
  await seedDocuments(
    team,
    Object.values(titlesByText).map((title) => ({ title })),
  );
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path: '/search' });

  for (const [text, title] of Object.entries(titlesByText)) {
    await page.getByRole('textbox').fill(text);
    await expect(page.getByText('Found: 1', { exact: true })).toBeVisible();
    await expect(getDocumentCard(page, title)).toBeVisible();
  }
});

test('an auditor gets a register of everything signed last quarter', async ({ openApp }) => {
  const team = await createTeam();
  const quarterStart = startOfQuarter(Date.now()).getTime();
  const createdAt = quarterStart - 200 * DAY_MS;
  const signedAt = quarterStart - 45 * DAY_MS;
  await seedDocuments(team, [
    { title: 'Earlier', createdAt, ...getSignedFields(team.owner, createdAt) },
    { title: 'Lease', createdAt, ...getSignedFields(team.owner, signedAt) },
    { title: 'Later', createdAt: signedAt, ...getSignedFields(team.owner, Date.now()) },
  ]);
  const page = await openApp({
    user: team.owner,
    workspaceId: team.workspaceId,
    path: '/search',
    timezoneId: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  await getButton(page, 'Date: Any time').click();
  await getButton(page, 'Date signed').click();
  await page.getByRole('radio', { name: 'Last quarter' }).click();
  await expect(page.getByText('Found: 1')).toBeVisible();

  expect(await exportRegister(page)).toMatchObject([{ Title: 'Lease' }]);
});

test('several statuses filter together', async ({ openApp }) => {
  const team = await createTeam();
  await seedDocuments(team, [
    { title: 'Lease', status: 'signed' },
    { title: 'Rent', status: 'completed' },
    { title: 'Waybill', status: 'declined' },
  ]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path: '/search' });

  await chooseStatuses(page, ['Signed', 'Completed']);

  await expect(page.getByText('Found: 2')).toBeVisible();
  await expect(getDocumentCard(page, 'Waybill')).toBeHidden();
});

test('an emptied date field leaves that end of the range open', async ({ openApp }) => {
  const team = await createTeam();
  await seedDocuments(team, [
    { title: 'Old lease', createdAt: Date.parse('2001-01-10') },
    { title: 'New lease' },
  ]);
  const page = await openApp({ user: team.owner, workspaceId: team.workspaceId, path: '/search' });

  await chooseDateRange(page, '', '2020-05-31');
  await expect(page.getByText('Found: 1')).toBeVisible();
  await expect(getDocumentCard(page, 'Old lease')).toBeVisible();

  await page.getByRole('button', { name: 'Created: up to' }).click();
  await page.getByLabel('From', { exact: true }).fill('2020-06-01');
  await getButton(page, 'Clear the end date').click();
  await getButton(page, 'Show documents').click();
  await expect(getDocumentCard(page, 'New lease')).toBeVisible();
  await expect(getDocumentCard(page, 'Old lease')).toBeHidden();
});
