import { expect, test } from './support/fixtures';
import { chooseDateRange, chooseFilter, exportRegister, searchDocuments } from './support/search';
import { seedDocuments } from '../support/seedDocuments';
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
    { Title: 'Spring lease', 'Created (Europe/Lisbon)': '2026-05-31 23:30' },
  ]);
});
