import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { CallInput } from '../../core/contracts';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createSequentialStep } from '../support/routes';
import { getSignedFields, seedDocuments } from '../support/seedDocuments';
import { createTeam, type Team } from '../support/team';

type Criteria = Omit<CallInput<'searchDocuments'>, 'workspaceId'>;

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

function search(criteria: Criteria, user = team.owner) {
  return user.call('searchDocuments', { workspaceId: team.workspaceId, ...criteria });
}

async function searchTitles(criteria: Criteria, user = team.owner): Promise<string[]> {
  return (await search(criteria, user)).rows.map(({ title }) => title);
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
