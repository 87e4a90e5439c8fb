import { describe, expect, it } from 'vitest';

import { fetchFileUrl } from '../../dev/client/postCallable';
import { createDeparture } from '../support/departure';
import { createGuest } from '../support/guests';
import { createSequentialStep } from '../support/routes';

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
});
