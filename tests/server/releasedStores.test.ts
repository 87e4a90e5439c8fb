import { readdir } from 'node:fs/promises';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { verifyAuditChain } from '../../core/audit/verifyChain';
import { collections } from '../../core/collections';
import { upgradeRecord } from '../../core/format/upgradeRecord';
import { documentStatusSchema } from '../../core/schemas/document';
import { verifySignature } from '../../core/signing/verification';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { readDocumentState, UserClient } from '../../dev/client/UserClient';
import { migrateDocuments } from '../../functions/src/documents/migrateDocuments';
import { hashBytes } from '../../functions/src/files/hashBytes';
import { loadStore } from '../stores/loadStore';
import { downloadEvidencePack } from '../support/exports';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';

const STORE_FILES = (await readdir('tests/stores')).filter((name) => name.endsWith('.json'));

describe.each(STORE_FILES)('the released store %s', (fileName) => {
  let server: IsolatedServer;
  let store;
  let clients: Record<string, UserClient>;

  beforeAll(async () => {
    server = await startIsolatedServer();
    store = await loadStore(server, fileName);
    const users = await Promise.all(store.users.map((user) => UserClient.signIn(server, user)));
    clients = Object.fromEntries(users.map((user) => [user.userId, user]));
  });
  afterAll(() => server.close());

  const findState = (status: string) =>
    store.documentStates.find((state) => state.status === status);
  const listEvents = (id: string) =>
    store.auditEvents.filter(({ documentId }) => documentId === id);

  it("has records that upgrade to today's schemas", () => {
    for (const [name, records] of Object.entries(store)) {
      for (const record of records.map((stored) => upgradeRecord(name, stored)))
        expect(collections[name].parse(record)).toEqual(record);
    }
  });

  it.each(documentStatusSchema.options)('serves the file of its %s document', async (status) => {
    const { id, initiator, file } = findState(status);
    expect(hashBytes(await clients[initiator.userId].downloadFile(id))).toBe(file.sha256);
  });

  it('serves the file of an earlier round', async () => {
    const [{ documentId, round, readerIds, file }] = store.rounds;
    expect(hashBytes(await clients[readerIds[0]].downloadFile(documentId, round))).toBe(
      file.sha256,
    );
  });

  it('serves a shared document to its observer', async () => {
    const { id, shares, file } = findState('signed');
    expect(hashBytes(await clients[shares[0].userId].downloadFile(id))).toBe(file.sha256);
  });

  it('serves the receipt of its filing', async () => {
    const [{ id: filingId, receipt }] = store.filings;
    const initiator = clients[findState('completed').initiator.userId];
    const response = await fetchFileUrl((await initiator.call('getReceiptUrl', { filingId })).url);
    expect(hashBytes(new Uint8Array(await response.arrayBuffer()))).toBe(receipt.sha256);
  });

  it.each(documentStatusSchema.options)(
    'has an intact audit chain for its %s document',
    (status) => {
      const { id, auditHead } = findState(status);
      expect(verifyAuditChain(listEvents(id), auditHead)).toEqual({ isIntact: true });
    },
  );

  it.each(['signed', 'completed'])('has a valid signature on its %s document', async (status) => {
    const { id, initiator, file } = findState(status);
    const signature = store.signatures.find(({ documentId }) => documentId === id);
    const { keys } = await clients[initiator.userId].call('getSignerKeys', { documentId: id });
    expect(
      verifySignature(signature, { fileSha256: file.sha256, keys, events: listEvents(id) }).isValid,
    ).toBe(true);
  });

  it('finds a document by its title', async () => {
    const { id, workspaceId, initiator } = findState('declined');
    await migrateDocuments(server.parts);

    const { rows } = await clients[initiator.userId].call('searchDocuments', {
      workspaceId,
      text: 'Declined',
    });

    expect(rows).toMatchObject([{ id }]);
  });

  it('exports its completed document', async () => {
    const { id, initiator, file } = findState('completed');
    const pack = await downloadEvidencePack(clients[initiator.userId], id);
    expect(Object.values(pack).map(hashBytes)).toContain(file.sha256);
  });

  it('lets its document under review run on to signed', async () => {
    const { id, steps } = findState('under_review');
    const [coordinator, signer] = steps[0].participants.map(({ userId }) => clients[userId]);

    await coordinator.act(id, 'approve');
    await signer.act(id, 'sign');

    expect((await readDocumentState(server, id)).status).toBe('signed');
  });
});
