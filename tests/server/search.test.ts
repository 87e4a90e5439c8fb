import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { CallInput } from '../../core/contracts';
import { LIMITS } from '../../core/limits';
import type { DocumentState } from '../../core/schemas/document';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { countReads } from '../support/countReads';
import { HOSTILE_TEXT, NORMALIZED_TEXT } from '../support/hostileText';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { parseRegister } from '../support/register';
import { createSequentialStep } from '../support/routes';
import { getSignedFields, seedDocuments } from '../support/seedDocuments';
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
  return parseRegister(Buffer.from(await (await fetchFileUrl(url)).arrayBuffer()));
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
    const filters: Criteria = {
      kind: 'other',
      statuses: ['draft', 'under_review', 'signed', 'completed', 'returned'],
      isAwaitingFiling: true,
      signedFrom: 0,
      signedTo: APRIL_FIRST,
    };
    expect(await searchTitles({ text, ...filters })).toEqual([]);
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

  it('pages through several statuses as one list, newest first', async () => {
    const statuses = ['signed', 'completed', 'declined'] as const;
    const documents = Array.from({ length: 45 }, (_, index) => ({
      title: `Annex ${index}`,
      status: statuses[index % statuses.length],
      createdAt: APRIL_FIRST - index,
    }));
    await seedDocuments(team, documents);
    const criteria: Criteria = { text: 'annex', statuses: ['signed', 'completed'] };

    const first = await search(criteria);
    const second = await search({ ...criteria, cursor: first.nextCursor });

    expect([...first.rows, ...second.rows]).toMatchObject(
      documents.filter(({ status }) => status !== 'declined'),
    );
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

describe('a search by the date signed', () => {
  beforeAll(() =>
    seedDocuments(team, [
      { title: 'Deed A', createdAt: 3, ...getSignedFields(team.owner, APRIL_FIRST - 1) },
      { title: 'Deed B', createdAt: 2, ...getSignedFields(team.owner, APRIL_FIRST) },
      { title: 'Deed C', createdAt: 1, ...getSignedFields(team.owner, APRIL_FIRST + 1) },
      {
        title: 'Deed declined',
        createdAt: APRIL_FIRST,
        ...getSignedFields(team.owner, APRIL_FIRST),
        status: 'declined',
      },
    ]),
  );

  it.each([
    ['inclusive ends', { signedFrom: APRIL_FIRST, signedTo: APRIL_FIRST }, ['Deed B']],
    ['an open end', { signedFrom: APRIL_FIRST }, ['Deed C', 'Deed B']],
    ['an open start', { signedTo: APRIL_FIRST }, ['Deed B', 'Deed A']],
  ])('with %s lists the latest signed first', async (_, range, expectedTitles) => {
    expect(await searchTitles({ text: 'deed', ...range })).toEqual(expectedTitles);
  });

  it('adds no duplicate to any other search', async () => {
    expect(await searchTitles({ text: 'deed' })).toEqual([
      'Deed declined',
      'Deed A',
      'Deed B',
      'Deed C',
    ]);
  });

  it('cannot be combined with a range of dates created', async () => {
    await expect(search({ signedFrom: 0, createdFrom: 0 })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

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
    const rows = await downloadRegister({ text: `formula ${title}` });
    expect(rows.map((row) => row.Title)).toEqual([title]);
  });

  it('keeps markup, quotes and placeholders inside their own cells', async () => {
    const initiator = await createUser(`=${NORMALIZED_TEXT}`, server);
    await team.owner.addMember(team.workspaceId, initiator);
    await team.createDraft({ initiator, title: HOSTILE_TEXT, counterparty: HOSTILE_TEXT });

    const rows = await downloadRegister({ text: 'bold' }, initiator);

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
    const rows = await downloadRegister({ kind: 'invoice', timeZone });
    expect(rows).toMatchObject([expectedCells]);
  });

  it('is written in the language of its reader', async () => {
    const [reader] = team.members;
    await server.db.doc(`users/${reader.userId}`).update({ language: 'ru' });
    const rows = await downloadRegister({ kind: 'invoice' }, reader);
    expect(rows).toMatchObject([{ Вид: 'Счёт', Статус: 'Завершён' }]);
  });

  it('leaves out the drafts of others', async () => {
    expect(await downloadRegister({ text: 'private' }, team.members[0])).toEqual([]);
  });
});

describe('a workspace of over 10,000 documents', () => {
  const criteria = { text: 'supply acme contr', status: 'completed' } as const;
  const auditCriteria: Criteria = {
    text: 'supply',
    statuses: ['signed', 'completed'],
    signedFrom: APRIL_FIRST,
    signedTo: APRIL_FIRST,
  };
  let smallReadCount: number;
  let smallAuditReadCount: number;

  function seedArchive(documentCount: number, fields: Partial<DocumentState>) {
    const overrides = Array.from({ length: documentCount }, (_, index) => ({
      title: index % 2 === 0 ? 'Supply contract' : 'Rent',
      counterparty: index % 4 < 2 ? 'Acme' : null,
      ...fields,
    }));
    return seedDocuments(otherTeam, overrides);
  }

  function countSearchReads(input: Criteria): Promise<number> {
    return countReads(server.db, () => search(input, otherTeam.owner, otherTeam.workspaceId));
  }

  beforeAll(async () => {
    await seedArchive(100, getSignedFields(otherTeam.owner, APRIL_FIRST));
    smallReadCount = await countSearchReads(criteria);
    smallAuditReadCount = await countSearchReads(auditCriteria);
    await seedArchive(900, getSignedFields(otherTeam.owner, APRIL_FIRST + 1));
    await seedArchive(LIMITS.registerRows - 1000, { status: 'completed' });
  });

  it('costs a search of several words the same reads as with 100', async () => {
    // The user, the membership, 21 entries and 20 rows.
    expect([smallReadCount, await countSearchReads(criteria)]).toEqual([43, 43]);
  });

  it('costs a search by the date signed and two statuses the same reads as with 100', async () => {
    expect(await countSearchReads(auditCriteria)).toBe(smallAuditReadCount);
  });

  it('is refused as one register', async () => {
    await expect(
      downloadRegister({}, otherTeam.owner, otherTeam.workspaceId),
    ).rejects.toMatchObject({ code: 'register_too_large' });
  });
});
