import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { HOSTILE_TEXT, NORMALIZED_TEXT } from '../support/hostileText';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { downloadRegister } from '../support/register';
import { seedDocuments } from '../support/seedDocuments';
import { createTeam, createUser, type Team } from '../support/team';

const APRIL_FIRST = Date.parse('2026-04-01T21:30:00Z');

let server: IsolatedServer;
let team: Team;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Ada'], server);
  await seedDocuments(team, [
    { title: 'Lease of the office', status: 'completed' },
    { title: 'Lease invoice', kind: 'invoice', status: 'completed', createdAt: APRIL_FIRST },
    { title: 'Private draft' },
  ]);
});
afterAll(() => server.close());

describe('the register', () => {
  it.each([
    '26E014',
    'MAR-26',
    '007',
    '2024-117',
    '+Plus',
    '12/03',
    '=HYPERLINK(A1)',
    '-5 lots',
    '@SUM(A1)',
  ])('keeps the title %s as the same text', async (title) => {
    await seedDocuments(team, [{ title, counterparty: 'Formula' }]);
    const rows = await downloadRegister(team, { text: `formula ${title}` });
    expect(rows.map((row) => row.Title)).toEqual([title]);
  });

  it('keeps markup, quotes and placeholders inside their own cells', async () => {
    const initiator = await createUser(`=${NORMALIZED_TEXT}`, server);
    await team.owner.addMember(team.workspaceId, initiator);
    await team.createDraft({ initiator, title: HOSTILE_TEXT, counterparty: HOSTILE_TEXT });

    const rows = await downloadRegister(team, { text: 'bold' }, initiator);

    expect(rows).toMatchObject([
      {
        Title: NORMALIZED_TEXT,
        Counterparty: NORMALIZED_TEXT,
        Initiator: `=${NORMALIZED_TEXT}`,
        Status: 'Draft',
      },
    ]);
  });

  it.each([
    ['Asia/Vladivostok', { 'Created (Asia/Vladivostok)': new Date('2026-04-02T07:30Z') }],
    ['Unknown/Zone', { 'Created (UTC)': new Date('2026-04-01T21:30Z') }],
  ])('has date cells in a named zone for a reader in %s', async (timeZone, expectedCells) => {
    const rows = await downloadRegister(team, { kind: 'invoice', timeZone });
    expect(rows).toMatchObject([expectedCells]);
  });

  it('is written in the language of its reader', async () => {
    const [reader] = team.members;
    await server.db.doc(`users/${reader.userId}`).update({ language: 'ru' });
    const rows = await downloadRegister(team, { kind: 'invoice' }, reader);
    expect(rows).toMatchObject([{ Вид: 'Счёт', Статус: 'Завершён' }]);
  });

  it('leaves out the drafts of others', async () => {
    expect(await downloadRegister(team, { text: 'private' }, team.members[0])).toEqual([]);
  });
});
