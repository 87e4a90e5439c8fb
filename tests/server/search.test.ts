import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { CallInput } from '../../core/contracts';
import { LIMITS } from '../../core/limits';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { countReads } from '../support/countReads';
import { HOSTILE_TEXT, NORMALIZED_TEXT } from '../support/hostileText';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { parseRegister } from '../support/register';
import { createSequentialStep } from '../support/routes';
import { seedDocuments } from '../support/seedDocuments';
import { createTeam, createUser, type Team } from '../support/team';

type Criteria = Omit<CallInput<'searchDocuments'> & CallInput<'getRegisterUrl'>, 'workspaceId'>;

const APRIL_FIRST = Date.parse('2026-04-01T21:30:00Z');

let server: IsolatedServer;
let team: Team;
let otherTeam: Team;

beforeAll(async () => {
  server = await startIsolatedServer();
  [team, otherTeam] = await Promise.all([createTeam(['Ada'], server), createTeam([], server)]);
  await seedDocuments(otherTeam, [{ title: 'Lease elsewhere', status: 'completed' }]);
  await seedDocuments(team, [
    { title: 'Lease of the office', status: 'completed', createdAt: APRIL_FIRST - 1 },
    { title: 'Lease invoice', kind: 'invoice', status: 'completed', createdAt: APRIL_FIRST },
    { title: 'Lease of a van', status: 'declined', createdAt: APRIL_FIRST + 1 },
    { title: 'Счёт на оплату', counterparty: 'ООО «Берёзка»', status: 'signed' },
    { title: 'Constructor fees', status: 'signed' },
    { title: 'Private draft' },
    { title: 'Tax return, not filed', status: 'signed', filingStatus: 'awaiting' },
    { title: 'Tax return, filed', status: 'signed', filingStatus: 'filed' },
    { title: 'Tax return, rejected', status: 'signed', filingStatus: 'rejected' },
  ]);
});
afterAll(() => server.close());

function search(criteria: Criteria, user = team.owner, workspaceId = team.workspaceId) {
  return user.call('searchDocuments', { workspaceId, ...criteria });
}

async function searchTitles(criteria: Criteria, user = team.owner): Promise<string[]> {
  return (await search(criteria, user)).rows.map(({ title }) => title);
}

async function downloadRegister(
  criteria: Criteria,
  user = team.owner,
  workspaceId = team.workspaceId,
) {
  const { url } = await user.call('getRegisterUrl', { workspaceId, ...criteria });
  return Buffer.from(await (await fetchFileUrl(url)).arrayBuffer());
}

describe('a search', () => {
  it('lists the matches of this workspace only, newest first', async () => {
    expect(await searchTitles({ text: 'LEA' })).toEqual([
      'Lease of a van',
      'Lease invoice',
      'Lease of the office',
    ]);
  });

  it('matches words of the title and of the counterparty together', async () => {
    expect(await searchTitles({ text: 'берез СЧЕТ' })).toEqual(['Счёт на оплату']);
  });

  it('finds a word that is also a property of every object', async () => {
    expect(await searchTitles({ text: 'constructor' })).toEqual(['Constructor fees']);
  });

  it('finds nothing for text without a letter or digit', async () => {
    expect(await searchTitles({ text: '*./[' })).toEqual([]);
  });

  it('answers a query with more words than Firestore has filters', async () => {
    const text = Array.from({ length: 65 }, (_, index) => index).join(' ');
    expect(await searchTitles({ text })).toEqual([]);
  });

  it.each([
    ['kind', { kind: 'invoice' }, 'Lease invoice'],
    ['status', { status: 'declined' }, 'Lease of a van'],
    [
      'an inclusive date range',
      { createdFrom: APRIL_FIRST, createdTo: APRIL_FIRST },
      'Lease invoice',
    ],
    [
      'a range from the epoch',
      { createdFrom: 0, createdTo: APRIL_FIRST - 1 },
      'Lease of the office',
    ],
  ] as const)('filters by %s', async (_, filter, expectedTitle) => {
    expect(await searchTitles({ text: 'lease', ...filter })).toEqual([expectedTitle]);
  });

  it('finds nothing in a reversed date range', async () => {
    expect(
      await searchTitles({ createdFrom: APRIL_FIRST + 1, createdTo: APRIL_FIRST - 1 }),
    ).toEqual([]);
  });

  it('counts a rejected filing as awaiting filing', async () => {
    expect((await searchTitles({ isAwaitingFiling: true })).sort()).toEqual([
      'Tax return, not filed',
      'Tax return, rejected',
    ]);
  });

  it('pages through every match once', async () => {
    const titles = Array.from({ length: 40 }, (_, index) => `Waybill ${index}`);
    await seedDocuments(
      team,
      titles.map((title, index) => ({ title, createdAt: APRIL_FIRST - index })),
    );
    const first = await search({ text: 'waybill' });
    const second = await search({ text: 'waybill', cursor: first.nextCursor });

    expect([...first.rows, ...second.rows].map(({ title }) => title)).toEqual(titles);
    expect(second.nextCursor).toBeNull();
  });

  it('forgets the old title of an edited document', async () => {
    const details = { workspaceId: team.workspaceId, kind: 'other' } as const;
    const { documentId } = await team.owner.call('createDraft', { ...details, title: 'Memo' });
    await team.owner.call('updateDocument', { ...details, documentId, title: 'Minutes' });

    expect(await searchTitles({ text: 'memo' })).toEqual([]);
    expect(await searchTitles({ text: 'minutes' })).toEqual(['Minutes']);
  });

  it('shows a draft to a colleague only once it is sent', async () => {
    const documentId = await team.createDraft({ title: 'Merger' });
    expect(await searchTitles({ text: 'merger' }, team.members[0])).toEqual([]);

    await team.owner.call('sendDocument', {
      documentId,
      steps: [createSequentialStep(['signer', team.owner])],
    });
    expect(await searchTitles({ text: 'merger' }, team.members[0])).toEqual(['Merger']);
  });

  it('is refused for a non-member', async () => {
    await expect(search({}, otherTeam.owner)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('the register', () => {
  it('is tab-separated UTF-16LE with a byte order mark', async () => {
    const text = (await downloadRegister({ text: 'счет' })).toString('utf16le');
    expect(text).toMatch(
      /^\uFEFFTitle\tKind\t.*\r\nСчёт на оплату\tContract\tООО «Берёзка»\tSigned\t/,
    );
  });

  it.each(['=1+1', '=HYPERLINK(A1)', '+7 lots', '-5 lots', '@SUM(A1)', '12/03'])(
    'keeps the title %s as text',
    async (title) => {
      await seedDocuments(team, [{ title, counterparty: 'Formula' }]);
      const rows = parseRegister(await downloadRegister({ text: `formula ${title}` }));
      expect(rows.map((row) => row.Title)).toEqual([`'${title}`]);
    },
  );

  it('keeps markup, quotes and placeholders inside their own cells', async () => {
    const initiator = await createUser(`=${NORMALIZED_TEXT}`, server);
    await team.owner.addMember(team.workspaceId, initiator);
    await team.createDraft({ initiator, title: HOSTILE_TEXT, counterparty: HOSTILE_TEXT });

    const rows = parseRegister(await downloadRegister({ text: 'bold' }, initiator));

    const escapedText = NORMALIZED_TEXT.replaceAll('"', '""');
    expect(rows).toMatchObject([
      {
        Title: `"${escapedText}"`,
        Counterparty: `"${escapedText}"`,
        Initiator: `"'=${escapedText}"`,
        Status: 'Draft',
      },
    ]);
  });

  it.each([
    ['Asia/Vladivostok', { 'Created (Asia/Vladivostok)': '2026-04-02 07:30' }],
    ['Unknown/Zone', { 'Created (UTC)': '2026-04-01 21:30' }],
  ])('names the zone of its times for a reader in %s', async (timeZone, expectedCells) => {
    const rows = parseRegister(await downloadRegister({ kind: 'invoice', timeZone }));
    expect(rows).toMatchObject([expectedCells]);
  });

  it('is written in the language of its reader', async () => {
    const [reader] = team.members;
    await server.db.doc(`users/${reader.userId}`).update({ language: 'ru' });
    const rows = parseRegister(await downloadRegister({ kind: 'invoice' }, reader));
    expect(rows).toMatchObject([{ Вид: 'Счёт', Статус: 'Завершён' }]);
  });

  it('leaves out the drafts of others', async () => {
    expect(parseRegister(await downloadRegister({ text: 'private' }, team.members[0]))).toEqual([]);
  });
});

describe('a workspace of over 10,000 documents', () => {
  const criteria = { text: 'supply acme contr', status: 'completed' } as const;
  let smallReadCount: number;

  function seedArchive(documentCount: number) {
    const overrides = Array.from({ length: documentCount }, (_, index) => ({
      title: index % 2 === 0 ? 'Supply contract' : 'Rent',
      counterparty: index % 4 < 2 ? 'Acme' : null,
      status: 'completed' as const,
    }));
    return seedDocuments(otherTeam, overrides);
  }

  function countSearchReads(): Promise<number> {
    return countReads(server.db, () => search(criteria, otherTeam.owner, otherTeam.workspaceId));
  }

  beforeAll(async () => {
    await seedArchive(100);
    smallReadCount = await countSearchReads();
    await seedArchive(LIMITS.registerRows - 100);
  });

  it('costs a search of several words the same reads as with 100', async () => {
    // The user, the membership, 21 entries and 20 rows.
    expect([smallReadCount, await countSearchReads()]).toEqual([43, 43]);
  });

  it('is refused as one register', async () => {
    await expect(
      downloadRegister({}, otherTeam.owner, otherTeam.workspaceId),
    ).rejects.toMatchObject({ code: 'register_too_large' });
  });
});
