import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { listAllowedCallers, setAllConfidential } from './accessFixture';
import { COLLECTION_ACCESS } from './accessTable/collections';
import {
  createRulesEnvironment,
  isPermitted,
  listReadableRecords,
  type RulesEnvironment,
} from './rulesEnvironment';
import { collections } from '../../core/collections';

let environment: RulesEnvironment;
beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.close());

function applyFilter(query, filter: object) {
  return Object.entries(filter).reduce(
    (filtered, [field, value]) => filtered.where(field, '==', value),
    query,
  );
}

/** A record whose every ownership field points at the initiator, in case a rule trusts one of them. */
async function insertProbeRecord(collection: string) {
  const { server, initiator, workspaceId, reviewId } = environment;
  const filter = {
    id: `${initiator.userId}_probe`,
    userId: initiator.userId,
    workspaceId,
    documentId: reviewId,
  };
  await server.db.collection(collection).doc(filter.id).set(filter);
  return filter;
}

it('the access table has a row for every collection', () => {
  expect(Object.keys(COLLECTION_ACCESS)).toEqual(expect.arrayContaining(Object.keys(collections)));
});

it.each(Object.entries(COLLECTION_ACCESS))(
  '%s admits exactly the callers of its row',
  async (rowName, row) => {
    const [collection] = rowName.split(' ');
    const filter = row.filter ? row.filter(environment) : await insertProbeRecord(collection);
    const [snapshot] = (
      await applyFilter(environment.server.db.collection(collection), filter).get()
    ).docs;
    const { path } = snapshot.ref;
    const operations = {
      get: (client) => client.doc(path).get(),
      list: (client) => applyFilter(client.collection(collection), filter).get(),
      create: (client) =>
        client.doc(`${path}-copy`).set({ ...snapshot.data(), id: `${snapshot.id}-copy` }),
      update: (client) => client.doc(path).update(row.changes ?? snapshot.data()),
      delete: (client) => client.doc(path).delete(),
    };

    for (const [name, runOperation] of Object.entries(operations)) {
      const allowedCallers = await listAllowedCallers(environment, async (caller) => {
        const isAllowed = await isPermitted(runOperation(environment.clients[caller]));
        if (isAllowed && name === 'delete') await snapshot.ref.set(snapshot.data());
        return isAllowed;
      });
      expect(allowedCallers, name).toEqual(new Set(row[name]));
    }
  },
);

it.each(Object.keys(collections))('%s cannot be listed without a filter', async (collection) => {
  expect(await isPermitted(environment.clients.admin.collection(collection).get())).toBe(false);
});

describe('a confidential document', () => {
  beforeAll(() => setAllConfidential(environment, true));
  afterAll(() => setAllConfidential(environment, false));

  it('shows its row only to those who may open it', async () => {
    const allowedCallers = await listAllowedCallers(environment, (caller) =>
      isPermitted(environment.clients[caller].doc(`documents/${environment.reviewId}`).get()),
    );
    expect(allowedCallers).toEqual(
      new Set(['initiator', 'participant', 'observer', 'pendingGuest', 'finishedGuest']),
    );
  });

  it('is in no record that an admin can read', async () => {
    const { server, clients, reviewId, filedId } = environment;

    const readable = JSON.stringify(await listReadableRecords(server, clients.admin));

    expect(readable).toContain(environment.folderId);
    expect(readable).not.toContain(reviewId);
    expect(readable).not.toContain(filedId);
  });
});
