import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { CallInput } from '../../core/contracts';
import { LIMITS } from '../../core/limits';
import type { DocumentState } from '../../core/schemas/document';
import { countReads } from '../support/countReads';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { downloadRegister } from '../support/register';
import { getSignedFields, seedDocuments } from '../support/seedDocuments';
import { createTeam, type Team } from '../support/team';

type Criteria = Omit<CallInput<'searchDocuments'>, 'workspaceId'>;

const APRIL_FIRST = Date.parse('2026-04-01T21:30:00Z');

let server: IsolatedServer;
let team: Team;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam([], server);
});
afterAll(() => server.close());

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
    return seedDocuments(team, overrides);
  }

  function countSearchReads(input: Criteria): Promise<number> {
    return countReads(server.db, () =>
      team.owner.call('searchDocuments', { workspaceId: team.workspaceId, ...input }),
    );
  }

  beforeAll(async () => {
    await seedArchive(100, getSignedFields(team.owner, APRIL_FIRST));
    smallReadCount = await countSearchReads(criteria);
    smallAuditReadCount = await countSearchReads(auditCriteria);
    await seedArchive(900, getSignedFields(team.owner, APRIL_FIRST + 1));
    await seedArchive(LIMITS.registerRows + 1 - 1000, { status: 'completed' });
  });

  it('costs a search of several words the same reads as with 100', async () => {
    // The user, the membership, 21 entries and 20 rows.
    expect([smallReadCount, await countSearchReads(criteria)]).toEqual([43, 43]);
  });

  it('costs a search by the date signed and two statuses the same reads as with 100', async () => {
    expect(await countSearchReads(auditCriteria)).toBe(smallAuditReadCount);
  });

  it('is refused as one register', async () => {
    await expect(downloadRegister(team, {})).rejects.toMatchObject({ code: 'register_too_large' });
  });
});
