import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { DAY_MS } from '../../core/durations';
import { projectState } from '../../core/engine/projections';
import { queryVisibleFolderDocuments } from '../../core/queries/folders';
import { FORMAT_VERSION } from '../../core/schemas/document';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { readDocumentState, UserClient } from '../../dev/client/UserClient';
import { migrateDocuments } from '../../functions/src/documents/migrateDocuments';
import { fetchAllRecords } from '../../functions/src/store/fetchAllRecords';
import { createUserFirestore, isPermitted, loadRules } from '../rules/rulesEnvironment';
import { loadStore } from '../stores/loadStore';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { parseRegister } from '../support/register';
import { createUser } from '../support/team';

let server: IsolatedServer;
let store;
let workspaceId: string;
let initiator: UserClient;

beforeEach(async () => {
  server = await startIsolatedServer();
  store = await loadStore(server, 'format-1.json');
  const [{ id, createdBy }] = store.workspaces;
  workspaceId = id;
  initiator = await UserClient.signIn(
    server,
    store.users.find((user) => user.id === createdBy),
  );
});
afterEach(() => server.close());

const findRow = (status: string) => store.documents.find((row) => row.status === status);
/** A member who is on no route. */
const findBystander = () => store.memberships.find(({ fullName }) => fullName === 'Omar Haddad');

async function isMigrating(id = workspaceId): Promise<boolean> {
  return (await initiator.call('getMigrationStatus', { workspaceId: id })).isMigrating;
}

async function expectCurrentFormat(documentId: string): Promise<void> {
  const state = await readDocumentState(server, documentId);
  expect(state.formatVersion).toBe(FORMAT_VERSION);
  for (const { collection, record } of projectState(state))
    expect((await server.db.collection(collection).doc(record.id).get()).data()).toEqual(record);
}

describe('before the schedule has run', () => {
  it('a workspace says that its lists can miss documents', async () => {
    expect(await isMigrating()).toBe(true);
  });

  it('a new workspace does not', async () => {
    const created = await initiator.call('createWorkspace', { name: 'New' });
    expect(await isMigrating(created.workspaceId)).toBe(false);
  });

  it.each([
    ['a register by search words', 'getRegisterUrl', { text: 'Signed' }],
    ['a register by the date signed', 'getRegisterUrl', { signedFrom: 0 }],
    ['a list of signed copies', 'listSignedCopies', {}],
  ] as const)('%s is refused', async (_, callName, criteria) => {
    await expect(initiator.call(callName, { workspaceId, ...criteria })).rejects.toMatchObject({
      code: 'migration_in_progress',
    });
  });

  it('any other register already has the date signed', async () => {
    const { url } = await initiator.call('getRegisterUrl', { workspaceId, status: 'completed' });
    const bytes = Buffer.from(await (await fetchFileUrl(url)).arrayBuffer());
    expect(await parseRegister(bytes)).toMatchObject([{ 'Signed (UTC)': expect.any(Date) }]);
  });

  it('a change that affects no projection still rewrites them all', async () => {
    const { id: documentId } = findRow('under_review');

    await initiator.call('addComment', { documentId, text: 'Note' });

    await expectCurrentFormat(documentId);
  });

  it("a removal ends the member's shares", async () => {
    const { id: documentId, shares } = store.documentStates.find(
      (state) => state.shares.length > 0,
    );

    await initiator.call('removeMember', { workspaceId, userId: shares[0].userId });

    expect((await readDocumentState(server, documentId)).shares).toEqual([]);
  });

  it('the rules show a sent row to members alone, and a draft to nobody else', async () => {
    const guest = await createUser('Greta Guest', server);
    await initiator.addGuest(workspaceId, guest);
    const rules = await loadRules(server);
    const canGetRow = (user, status) =>
      isPermitted(
        createUserFirestore(rules, user)
          .doc(`documents/${findRow(status).id}`)
          .get(),
      );

    expect(await canGetRow(findBystander(), 'completed')).toBe(true);
    expect(await canGetRow(findBystander(), 'draft')).toBe(false);
    expect(await canGetRow(guest, 'completed')).toBe(false);
    await rules.cleanup();
  });
});

describe('the migration', () => {
  it('rewrites every state and projection, also when two runs overlap', async () => {
    await Promise.all([migrateDocuments(server.parts), migrateDocuments(server.parts)]);

    for (const { id } of store.documents) await expectCurrentFormat(id);
  });

  it('is finished by the schedule', async () => {
    await server.runSchedule();
    expect(await isMigrating()).toBe(false);
  });

  it("lists every sent document in a member's folders", async () => {
    await migrateDocuments(server.parts);

    const query = queryVisibleFolderDocuments({ ...findBystander(), folderId: null });
    expect(await fetchAllRecords(server.parts, query)).toHaveLength(5);
  });

  it('makes a document findable by a part of a word', async () => {
    await migrateDocuments(server.parts);

    const { rows } = await initiator.call('searchDocuments', { workspaceId, text: 'clined' });
    expect(rows).toMatchObject([{ id: findRow('declined').id }]);
  });

  it('makes the signed documents findable by their date signed', async () => {
    await migrateDocuments(server.parts);

    const { rows } = await initiator.call('searchDocuments', { workspaceId, signedFrom: 0 });
    expect(rows.map(({ status }) => status).sort()).toEqual(['completed', 'signed']);
  });

  it('starts the reminders of a document with no deadline', async () => {
    const { id, pendingIds, pendingSince } = findRow('under_review');
    await migrateDocuments(server.parts);

    server.clock.advance(pendingSince + 3 * DAY_MS - server.clock.now());
    await server.runSchedule();

    const { docs } = await server.db
      .collection('notices')
      .where('type', '==', 'still_waiting')
      .get();
    expect(docs.map((notice) => notice.data())).toMatchObject([
      { documentId: id, userId: pendingIds[0] },
    ]);
  });

  it('finds an owner who had already left', async () => {
    await server.db.doc(`memberships/${workspaceId}_${initiator.userId}`).delete();
    await migrateDocuments(server.parts);

    await server.runSchedule();

    const { docs } = await server.db.collection('formerMembers').get();
    expect(docs.map((record) => record.data())).toMatchObject([
      { userId: initiator.userId, dueAt: null },
    ]);
  });

  it('adds and changes no audit event', async () => {
    await migrateDocuments(server.parts);

    const { docs } = await server.db.collection('auditEvents').get();
    expect(docs.map((snapshot) => snapshot.data())).toEqual(store.auditEvents);
  });
});
