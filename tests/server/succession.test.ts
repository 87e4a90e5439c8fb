import { afterEach, describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '../../core/durations';
import { toDocumentRow } from '../../core/engine/projections';
import { queryOwnedDocuments } from '../../core/queries/succession';
import { queryFormerMembers } from '../../core/queries/workspaceRecords';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { MAX_INLINE_DOCUMENTS } from '../../functions/src/server/deferCleanup';
import { fetchAllRecords } from '../../functions/src/store/fetchAllRecords';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import {
  processDueSuccessions,
  SUCCESSION_LEASE_MS,
} from '../../functions/src/workspaces/succession';
import { createGuest } from '../support/guests';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';

const COPIES_PER_BATCH = 250;
const SCHEDULED_COUNT = MAX_INLINE_DOCUMENTS + 1;

afterEach(() => vi.restoreAllMocks());

/** Lea has sent one document to Sam, and is about to leave. */
async function createDeparture({ isConfidential = false } = {}) {
  const team = await createRecordedTeam(['Lea Leaver', 'Sam Signer', 'Hal Heir']);
  const { owner: admin, workspaceId, server } = team;
  const [leaver, signer, heir] = team.members;
  const steps = [createSequentialStep(['signer', signer])];
  const documentId = await team.sendDocument(steps, { initiator: leaver, isConfidential });
  await team.discardMessages();

  /** Stores copies of the document directly, until Lea owns `totalCount`. */
  async function copyDocument(totalCount: number): Promise<void> {
    const state = await team.readState(documentId);
    for (let start = 1; start < totalCount; start += COPIES_PER_BATCH) {
      const batch = server.db.batch();
      for (let index = start; index < Math.min(start + COPIES_PER_BATCH, totalCount); index++) {
        const copy = { ...state, id: `copy${index}` };
        batch.set(server.db.doc(`documentStates/${copy.id}`), copy);
        batch.set(server.db.doc(`documents/${copy.id}`), toDocumentRow(copy));
      }
      await batch.commit();
    }
  }

  return {
    ...team,
    team,
    admin,
    leaver,
    signer,
    heir,
    steps,
    documentId,
    copyDocument,
    remove: ({ userId } = leaver, successorId?: string) =>
      admin.call('removeMember', { workspaceId, userId, successorId }),
    transfer: ({ userId: toUserId } = heir) =>
      admin.call('transferDocuments', { workspaceId, fromUserId: leaver.userId, toUserId }),
    countOwned: ({ userId }) =>
      new UnitOfWork(server.db).count(queryOwnedDocuments({ workspaceId, userId })),
    listFormerMembers: () => fetchAllRecords(server.parts, queryFormerMembers({ workspaceId })),
  };
}

describe('a removal', () => {
  it('is previewed with counts that leave out confidential documents', async () => {
    const { admin, leaver, signer, workspaceId, steps, sendDocument } = await createDeparture();
    await sendDocument(steps, { initiator: leaver, isConfidential: true });
    const preview = ({ userId }) => admin.call('previewMemberRemoval', { workspaceId, userId });

    expect(await preview(leaver)).toMatchObject({ heldCount: 0, ownedCount: 1 });
    expect(await preview(signer)).toMatchObject({ heldCount: 1, ownedCount: 0 });
  });

  it("with a successor gives them an initiator's rights, and keeps the sender", async () => {
    const { leaver, heir, documentId, remove, readState, listFormerMembers } =
      await createDeparture();

    await remove(leaver, heir.userId);
    await heir.call('recallDocument', { documentId, comment: 'New terms' });

    expect(await readState(documentId)).toMatchObject({
      status: 'returned',
      sender: { fullName: 'Lea Leaver' },
    });
    expect(await listFormerMembers()).toEqual([]);
  });

  it('lists as former members only those who own something', async () => {
    const { heir, remove, listFormerMembers } = await createDeparture();

    await remove();
    await remove(heir);

    expect(await listFormerMembers()).toMatchObject([{ fullName: 'Lea Leaver', dueAt: null }]);
  });

  it('no longer lists someone who has rejoined', async () => {
    const { admin, leaver, workspaceId, remove, listFormerMembers } = await createDeparture();
    await remove();

    await admin.addMember(workspaceId, leaver);

    expect(await listFormerMembers()).toEqual([]);
  });
});

describe('the admins are asked for a successor', () => {
  it.each(['leaveWorkspace', 'deleteAccount'] as const)('after %s', async (name) => {
    const { admin, leaver, workspaceId, deliverAfter, getSubjects } = await createDeparture();

    await leaver.call(name, { workspaceId });
    await deliverAfter();

    expect(getSubjects(admin)).toEqual(['Successor needed: Lea Leaver']);
  });

  it('by an access request, which then reaches the successor', async () => {
    const { admin, heir, documentId, remove, transfer, deliverAfter, getMails } =
      await createDeparture();
    await remove();

    await heir.call('requestAccess', { documentId });
    await deliverAfter();
    await transfer(admin);
    await deliverAfter();

    expect(getMails(admin)).toMatchObject([
      { subject: 'Successor needed: Lea Leaver' },
      { text: expect.stringContaining('Hal Heir asks you to share') },
    ]);
  });

  it('only while none is chosen', async () => {
    const { admin, leaver, workspaceId, transfer, deliverAfter, getSubjects } =
      await createDeparture();
    await leaver.call('leaveWorkspace', { workspaceId });

    await transfer();
    await deliverAfter();

    expect(getSubjects(admin)).toEqual([]);
  });
});

describe('a transfer', () => {
  it('is refused from a member', async () => {
    const { transfer } = await createDeparture();
    await expect(transfer()).rejects.toMatchObject({ code: 'still_a_member' });
  });

  it('is refused to a guest', async () => {
    const { team, remove, transfer } = await createDeparture();
    await remove();
    await expect(transfer(await createGuest(team))).rejects.toMatchObject({
      code: 'guest_not_allowed',
    });
  });

  it('gives a confidential document to its reader, and tells the chosen successor nothing', async () => {
    const { admin, signer, documentId, remove, transfer, countOwned, listRecords } =
      await createDeparture({ isConfidential: true });
    await remove();

    await transfer(admin);

    expect(await countOwned(signer)).toBe(1);
    const notices = await listRecords('notices', documentId);
    expect(notices.map(({ userId }) => userId)).not.toContain(admin.userId);
  });

  it("leaves no trace of a confidential document in the admin's personal data", async () => {
    const { admin, leaver, heir, documentId, remove } = await createDeparture({
      isConfidential: true,
    });
    await remove(leaver, heir.userId);

    const { url } = await admin.call('getPersonalDataUrl', {});

    expect(await (await fetchFileUrl(url)).text()).not.toContain(documentId);
  });

  it('gives a confidential document with no reader left to the successor', async () => {
    const { signer, heir, remove, transfer, countOwned } = await createDeparture({
      isConfidential: true,
    });
    await remove();
    await remove(signer);

    await transfer();

    expect(await countOwned(heir)).toBe(1);
  });

  it("shows a guest nothing of the successor's name", async () => {
    const { team, server, leaver, heir, remove, sendDocument } = await createDeparture();
    const steps = [createSequentialStep(['signer', await createGuest(team)])];
    const id = await sendDocument(steps, { initiator: leaver });

    await remove(leaver, heir.userId);

    for (const collection of ['documents', 'guestViews']) {
      const text = JSON.stringify((await server.db.doc(`${collection}/${id}`).get()).data());
      expect([text.includes('Lea Leaver'), text.includes('Hal Heir')]).toEqual([true, false]);
    }
  });

  it("lets the successor open an earlier round's file", async () => {
    const { leaver, heir, documentId, steps, remove } = await createDeparture();
    const bytes = await leaver.downloadFile(documentId);
    await leaver.call('recallDocument', { documentId, comment: 'New terms' });
    await leaver.call('sendDocument', { documentId, steps });

    await remove(leaver, heir.userId);

    expect(await heir.downloadFile(documentId, 1)).toEqual(bytes);
  });

  it.each(['leaveWorkspace', 'deleteAccount'] as const)(
    'moves team routes after %s',
    async (name) => {
      const { server, leaver, heir, workspaceId, steps, transfer } = await createDeparture();
      const { userId } = leaver;
      const route = {
        id: `${userId}_team`,
        userId,
        workspaceId,
        name: 'Standard',
        steps,
        isShared: true,
      };
      await server.db.doc(`savedRoutes/${route.id}`).set(route);
      await leaver.call(name, { workspaceId });

      await transfer();

      const { docs } = await server.db
        .collection('savedRoutes')
        .where('isShared', '==', true)
        .get();
      expect(docs.map((snapshot) => snapshot.data())).toEqual([
        { ...route, id: expect.stringMatching(`^${heir.userId}_`), userId: heir.userId },
      ]);
    },
  );

  it('refuses a second successor while it runs', async () => {
    const { signer, remove, transfer, copyDocument } = await createDeparture();
    await copyDocument(SCHEDULED_COUNT);
    await remove();
    await transfer();

    await expect(transfer(signer)).rejects.toMatchObject({ code: 'transfer_in_progress' });
  });

  it('that is interrupted resumes, and logs each document once', async () => {
    const { server, heir, remove, transfer, copyDocument, countOwned, deliverAfter } =
      await createDeparture();
    await copyDocument(SCHEDULED_COUNT);
    await remove();
    await transfer();
    const { commit } = UnitOfWork.prototype;
    let commitCount = 0;
    const outage = vi.spyOn(UnitOfWork.prototype, 'commit').mockImplementation(function () {
      return ++commitCount > 5 ? Promise.reject(new Error('Unavailable')) : commit.call(this);
    });
    await expect(processDueSuccessions(server.parts)).rejects.toThrow();
    outage.mockRestore();
    expect(await countOwned(heir)).toBe(4);

    await deliverAfter(SUCCESSION_LEASE_MS);

    const events = await server.db
      .collection('auditEvents')
      .where('action', '==', 'transferred')
      .get();
    expect([await countOwned(heir), events.size]).toEqual([SCHEDULED_COUNT, SCHEDULED_COUNT]);
  });

  it('whose successor leaves asks the admins again', async () => {
    const {
      admin,
      leaver,
      heir,
      remove,
      transfer,
      copyDocument,
      countOwned,
      deliverAfter,
      getSubjects,
    } = await createDeparture();
    await copyDocument(SCHEDULED_COUNT);
    await remove();
    await transfer();

    await remove(heir);
    await deliverAfter();

    expect(await countOwned(leaver)).toBe(SCHEDULED_COUNT);
    expect(getSubjects(admin)).toEqual(['Successor needed: Lea Leaver']);
  });

  it(
    'of 2,000 documents returns before it starts, finishes by itself, and mails each reader once',
    { timeout: 5 * MINUTE_MS },
    async () => {
      const {
        signer,
        heir,
        remove,
        transfer,
        copyDocument,
        countOwned,
        deliverAfter,
        getSubjects,
      } = await createDeparture();
      await copyDocument(2000);
      await remove();

      await transfer();
      expect(await countOwned(heir)).toBe(0);
      await deliverAfter();

      expect(await countOwned(heir)).toBe(2000);
      expect(getSubjects(heir)).toEqual(['Now yours: 2000 documents']);
      expect(getSubjects(signer)).toEqual(['New owner: 2000 documents']);
    },
  );
});
