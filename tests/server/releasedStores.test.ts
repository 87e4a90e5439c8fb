import { readdir } from 'node:fs/promises';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { verifyAuditChain } from '../../core/audit/verifyChain';
import { collections } from '../../core/collections';
import { HOUR_MS } from '../../core/durations';
import { listOutstandingParticipants } from '../../core/engine/selectors';
import { upgradeRecord } from '../../core/format/upgradeRecord';
import { documentStatusSchema } from '../../core/schemas/document';
import { getPrivateSectionPath } from '../../core/schemas/user';
import { verifySignature } from '../../core/signing/verification';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { readDocumentState } from '../../dev/client/UserClient';
import { migrateDocuments } from '../../functions/src/documents/migrateDocuments';
import { hashBytes } from '../../functions/src/files/hashBytes';
import { readStore } from '../stores/loadStore';
import { serveStore, type StoreServer } from '../stores/serveStore';
import { downloadEvidencePack, downloadSignedCopy } from '../support/exports';
import { readPdf } from '../support/readPdf';

const STORE_FILES = (await readdir('tests/stores')).filter((name) => name.endsWith('.json'));

describe.each(STORE_FILES)('the released store %s', async (fileName) => {
  const { store } = await readStore(fileName);
  const { documentStates: states } = store;
  const listStates = (...statuses: string[]) =>
    states.filter(({ status }) => statuses.includes(status));
  const listEvents = (id: string) =>
    store.auditEvents.filter(({ documentId }) => documentId === id);
  let server: StoreServer;

  /** The first of a document's readers who is still a member. */
  function findReader(documentId: string) {
    const { readerIds } = store.documents.find(({ id }) => id === documentId);
    const memberIds = store.memberships.map(({ userId }) => userId);
    return server.clients[readerIds.find((userId) => memberIds.includes(userId))];
  }

  beforeAll(async () => {
    server = await serveStore(fileName);
  });
  afterAll(() => server.close());

  it('has a document in each status', () => {
    expect(new Set(states.map(({ status }) => status))).toEqual(
      new Set(documentStatusSchema.options),
    );
  });

  it("has records that upgrade to today's schemas", () => {
    for (const [name, records] of Object.entries(store)) {
      // Only Firestore's TTL policy reads `deleteAt`, so no schema has it.
      for (const record of records.map(({ deleteAt: _, ...stored }) => upgradeRecord(name, stored)))
        expect(collections[name].parse(record)).toEqual(record);
    }
  });

  it.each(states)('serves the file of $title', async ({ id, file }) => {
    expect(hashBytes(await findReader(id).downloadFile(id))).toBe(file.sha256);
  });

  it.each(store.rounds)('serves the file of the earlier round $id', async (round) => {
    const reader = server.clients[round.readerIds[0]];
    const bytes = await reader.downloadFile(round.documentId, round.round);
    expect(hashBytes(bytes)).toBe(round.file.sha256);
  });

  it.each(states.filter(({ shares }) => shares.length > 0))(
    'serves $title to its shared observer',
    async ({ id, shares, file }) => {
      expect(hashBytes(await server.clients[shares[0].userId].downloadFile(id))).toBe(file.sha256);
    },
  );

  it.each(store.filings.filter(({ receipt }) => receipt))(
    'serves the receipt of filing $id',
    async ({ id: filingId, documentId, receipt }) => {
      const { url } = await findReader(documentId).call('getReceiptUrl', { filingId });
      const bytes = new Uint8Array(await (await fetchFileUrl(url)).arrayBuffer());
      expect(hashBytes(bytes)).toBe(receipt.sha256);
    },
  );

  it.each(states)('has an intact audit chain for $title', ({ id, auditHead }) => {
    expect(verifyAuditChain(listEvents(id), auditHead)).toEqual({ isIntact: true });
  });

  it.each(store.signatures)('has a valid signature $id', async (signature) => {
    const { documentId } = signature;
    const { file } = states.find(({ id }) => id === documentId);
    const { keys } = await findReader(documentId).call('getSignerKeys', { documentId });
    const evidence = { fileSha256: file.sha256, keys, events: listEvents(documentId) };
    expect(verifySignature(signature, evidence).isValid).toBe(true);
  });

  describe.each(listStates('signed', 'completed'))('exports $title', ({ id, title, file }) => {
    it('as an evidence pack', async () => {
      const pack = await downloadEvidencePack(findReader(id), id);
      expect(Object.values(pack).map(hashBytes)).toContain(file.sha256);
    });

    it('as a signed copy', async () => {
      const { text } = await readPdf(await downloadSignedCopy(findReader(id), id));
      expect(text).toContain(title);
    });
  });

  it.each(states)('finds $title by its title', async ({ id, workspaceId, title }) => {
    await migrateDocuments(server.parts);

    const { rows } = await findReader(id).call('searchDocuments', { workspaceId, text: title });

    expect(rows).toMatchObject([{ id }]);
  });

  it.each(listStates('under_review'))('lets $title run on to signed', async (state) => {
    for (const { userId, role } of listOutstandingParticipants(state))
      await server.clients[userId].act(state.id, role === 'signer' ? 'sign' : 'approve');

    expect((await readDocumentState(server, state.id)).status).toBe('signed');
  });
});

describe('the records that format version 2 adds', async () => {
  const { store, privateSections } = await readStore('format-2.json');
  const findState = (title: string) => store.documentStates.find((state) => state.title === title);
  const findMember = (fullName: string) =>
    store.memberships.find(
      (member) =>
        member.fullName === fullName &&
        member.workspaceId === findState('Confidential').workspaceId,
    );
  let server: StoreServer;

  async function readEvidence(fullName: string, title: string) {
    const user = server.clients[findMember(fullName).userId];
    const pack = await downloadEvidencePack(user, findState(title).id);
    return JSON.parse(pack['evidence.json'].toString());
  }

  beforeAll(async () => {
    server = await serveStore('format-2.json');
  });
  afterAll(() => server.close());

  it('hide a confidential document from a member who is not on it', async () => {
    const member = server.clients[findMember('Omar Haddad').userId];
    await expect(member.downloadFile(findState('Confidential').id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('give a guest an evidence pack without the history', async () => {
    expect((await readEvidence('Greta Guest', 'Signed by a guest')).audit).toBeNull();
  });

  it("keep a signer's placement and drawing", async () => {
    const [{ userId, placement }] = findState('Signed by a guest').steps[0].participants;
    const { drawing } = store.users.find(({ id }) => id === userId);

    const { participants, signatures } = await readEvidence('Olivia Owner', 'Signed by a guest');

    expect([participants[1].placement, signatures[0].drawing]).toEqual([placement, drawing]);
  });

  it('name the person for whom a delegate signed', async () => {
    expect((await readEvidence('Olivia Owner', 'Signed by a delegate')).signatures).toMatchObject([
      { fullName: 'Omar Haddad', onBehalfOf: { fullName: 'Пётр Dvořák 陈' } },
    ]);
  });

  it.each(store.exportedFiles)('confirm an exported $kind', async ({ id: sha256, kind }) => {
    const [user] = Object.values(server.clients);
    expect(await user.call('checkSignedCopy', { sha256 })).toMatchObject({
      verdict: 'signed',
      fileKind: kind,
    });
  });

  it("report a workspace's storage use", async () => {
    const { userId, workspaceId } = findMember('Olivia Owner');
    const { usedBytes } = store.storageUsage.find(({ id }) => id === `workspace_${workspaceId}`);
    expect(await server.clients[userId].call('getStorageUsage', { workspaceId })).toMatchObject({
      usedBytes,
    });
  });

  it("appear in their owner's personal data", async () => {
    const teamRoute = store.savedRoutes.find(({ isShared }) => isShared);
    const { userId } = teamRoute;

    const { url } = await server.clients[userId].call('getPersonalDataUrl', {});

    expect(await (await fetchFileUrl(url)).json()).toMatchObject({
      bankDetails: privateSections[getPrivateSectionPath(userId, 'bank')],
      companyDetails: privateSections[getPrivateSectionPath(userId, 'company')],
      savedRoutes: [teamRoute],
    });
  });

  describe('once the schedule has run, an hour later', () => {
    beforeAll(async () => {
      server.clock.advance(HOUR_MS);
      // A transfer waits for its removal, which the first run finishes.
      await server.runSchedule();
      await server.runSchedule();
    });

    it.each(['Sent during an outage', 'Sent in an unfinished batch'])(
      'have sent the queued mail about "%s"',
      (title) => {
        const [{ userId }] = findState(title).steps[0].participants;
        const { email } = server.clients[userId].profile;
        expect(server.sentMail).toContainEqual(
          expect.objectContaining({ to: email, text: expect.stringContaining(title) }),
        );
      },
    );

    it('have sent the queued invitation', () => {
      const messages = store.deliveries.flatMap((delivery) => delivery.messages);
      const { email } = messages.find(({ kind }) => kind === 'invitation');
      expect(server.sentMail.map(({ to }) => to)).toContain(email);
    });

    it('have finished the interrupted transfer', async () => {
      const { initiator } = await readDocumentState(server, findState('In transfer').id);
      expect(initiator.fullName).toBe('Ada Byrne');
    });

    it.each([
      'accountDeletions',
      'draftDeletions',
      'memberRemovals',
      'workspaceDeletions',
      'uncountedDocuments',
      'uncheckedOwners',
    ])('leave no work in %s', async (name) => {
      expect((await server.db.collection(name).get()).size).toBe(0);
    });
  });

  it("give a deputy's turn back when the absence ends", async () => {
    const { userId, absence } = findMember('Abel Away');
    server.clock.advance(absence.until - server.clock.now());

    await server.runSchedule();

    const { steps } = await readDocumentState(server, findState('Held by a deputy').id);
    expect(steps[0].participants).toMatchObject([{ userId, state: 'pending' }]);
  });
});
