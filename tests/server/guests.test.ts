import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { parseLinkRecipient } from '../../core/links';
import type { UserClient } from '../../dev/client/UserClient';
import { copyProfileToMemberships } from '../../functions/src/accounts/copyProfileToMemberships';
import { createSignedDocument, downloadEvidencePack, downloadSignedCopy } from '../support/exports';
import { createGuest } from '../support/guests';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';
import { createEmail, createTeam, createUser, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;
let workspaceId: string;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam([], server);
  ({ workspaceId } = team);
});
afterAll(() => server.close());

const sendToSigner = (signer: UserClient) =>
  team.sendDocument([createSequentialStep(['signer', signer])]);
const removeMember = ({ userId }: UserClient) =>
  team.owner.call('removeMember', { workspaceId, userId });

function inviteAddress(email: string, isGuest: boolean) {
  return team.owner.call('inviteMember', { workspaceId, email, role: 'member', isGuest });
}

describe('an invitation', () => {
  it.each([
    ['a colleague into a guest', false, 'already_member'],
    ['a guest into a colleague', true, 'already_guest'],
  ])('does not turn %s', async (_, isGuest, code) => {
    const email = createEmail();
    await inviteAddress(email, isGuest);

    await expect(inviteAddress(email, !isGuest)).rejects.toMatchObject({ code });
  });

  it('cannot make a guest an admin', async () => {
    const input = { workspaceId, email: createEmail(), role: 'admin', isGuest: true } as const;
    await expect(team.owner.call('inviteMember', input)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe.each([
  ['guest', true],
  ['colleague', false],
])('an invited %s on a route', (_, isGuest) => {
  async function routeInvitee() {
    const invitee = await createUser('Dana Ek', server);
    await inviteAddress(invitee.profile.email, isGuest);
    const documentId = await sendToSigner(invitee);
    const readName = async () =>
      (await team.readState(documentId)).steps[0].participants[0].fullName;
    return { invitee, documentId, readName };
  }

  it('goes by their address until they accept', async () => {
    const { invitee, readName } = await routeInvitee();
    expect(await readName()).toBe(invitee.profile.email);

    await invitee.call('answerInvitation', { workspaceId, accept: true });

    expect(await readName()).toBe('Dana Ek');
  });

  it('gets a name that they give only after accepting', async () => {
    const { invitee, readName } = await routeInvitee();
    const user = server.db.doc(`users/${invitee.userId}`);
    await user.update({ fullName: '' });
    await invitee.call('answerInvitation', { workspaceId, accept: true });

    await user.update({ fullName: 'Dana Ek' });
    await copyProfileToMemberships(server.parts, invitee.userId);

    expect(await readName()).toBe('Dana Ek');
  });

  it.each([
    ['declined', (invitee) => invitee.call('answerInvitation', { workspaceId, accept: false })],
    ['revoked', removeMember],
  ])('returns the document when the invitation is %s', async (_, endInvitation) => {
    const { invitee, documentId } = await routeInvitee();

    await endInvitation(invitee);

    expect(await team.readState(documentId)).toMatchObject({
      status: 'returned',
      interruption: { cause: 'member_removed' },
    });
  });
});

describe('a guest', () => {
  let guest: UserClient;
  let documentId: string;
  beforeAll(async () => {
    guest = await createGuest(team);
    documentId = await createSignedDocument(team, [team.owner, guest]);
  });

  it('cannot be made an admin', async () => {
    await expect(
      team.owner.call('changeMemberRole', { workspaceId, userId: guest.userId, role: 'admin' }),
    ).rejects.toMatchObject({ code: 'guest_not_allowed' });
  });

  it('cannot be given a share', async () => {
    const otherId = await sendToSigner(team.owner);
    await expect(
      team.owner.call('shareDocument', { documentId: otherId, userId: guest.userId }),
    ).rejects.toMatchObject({ code: 'guest_not_allowed' });
  });

  it('exports the signatures and their keys without the history', async () => {
    const pack = await downloadEvidencePack(guest, documentId);

    expect(JSON.parse(String(pack['evidence.json']))).toMatchObject({
      signatures: [{ fullName: 'Olivia Owner' }, { fullName: 'Greta Guest', isGuest: true }],
      keys: [{ userId: team.owner.userId }, { userId: guest.userId }],
      audit: null,
    });
  });

  it('finds their document by its file', async () => {
    const { sha256 } = (await team.readState(documentId)).sentFile;
    expect((await guest.call('checkFile', { sha256 })).matches).toMatchObject([
      { documentId, verdict: 'signed' },
    ]);
  });
});

describe('a removal', () => {
  it('warns of a signed copy until the guest has exported it', async () => {
    const guest = await createGuest(team);
    const documentId = await createSignedDocument(team, [guest]);
    const previewRemoval = () =>
      team.owner.call('previewMemberRemoval', { workspaceId, userId: guest.userId });
    expect(await previewRemoval()).toMatchObject({ isAwaitingCopy: true });

    await downloadSignedCopy(guest, documentId);

    expect(await previewRemoval()).toMatchObject({ isAwaitingCopy: false });
  });

  it("ends a guest's access for good", async () => {
    const guest = await createGuest(team);
    const documentId = await createSignedDocument(team, [guest]);

    await removeMember(guest);
    await team.owner.addGuest(workspaceId, guest);

    await expect(guest.downloadFile(documentId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it("ends a member's share for good", async () => {
    const member = await createUser('Dana Ek', server);
    await team.owner.addMember(workspaceId, member);
    const documentId = await sendToSigner(team.owner);
    await team.owner.call('shareDocument', { documentId, userId: member.userId });

    await removeMember(member);
    await team.owner.addMember(workspaceId, member);

    await expect(member.downloadFile(documentId)).rejects.toMatchObject({
      code: 'document_access_denied',
    });
  });
});

it("a guest keeps their document after the last admin's account is deleted", async () => {
  const ownTeam = await createTeam([], server);
  const guest = await createGuest(ownTeam);
  const documentId = await createSignedDocument(ownTeam, [guest]);

  await ownTeam.owner.call('deleteAccount', {});

  expect(String(await guest.downloadFile(documentId))).toMatch(/^%PDF/);
});

describe('mail', () => {
  async function routeGuestAfterOwner() {
    const recorded = await createRecordedTeam([]);
    const guest = await createUser('Greta Guest', recorded.server);
    await recorded.owner.inviteGuest(recorded.workspaceId, guest.profile.email);
    const documentId = await recorded.createDraft();
    const steps = [createSequentialStep(['coordinator', recorded.owner], ['signer', guest])];
    await recorded.owner.call('sendDocument', { documentId, steps, message: 'As agreed' });
    await recorded.deliverAfter();
    return { recorded, guest, documentId };
  }

  it('reaches a guest only with their turn, and says who at which company asks', async () => {
    const { recorded, guest, documentId } = await routeGuestAfterOwner();
    expect(recorded.getMails(guest)).toEqual([]);

    await recorded.owner.act(documentId, 'approve');
    await recorded.deliverAfter();

    expect(recorded.getSubjects(guest)).toEqual([
      'Signature needed: Supply contract, from Test workspace',
    ]);
    const [{ text }] = recorded.getMails(guest);
    expect(text).toContain(
      'Olivia Owner at Test workspace asks you to sign this document.\n\nAs agreed',
    );
    expect(parseLinkRecipient(/http\S+/.exec(text)[0])).toEqual({
      workspaceId: recorded.workspaceId,
      email: guest.profile.email,
    });
  });

  it("brings a guest's request for changes to the initiator", async () => {
    const { recorded, guest, documentId } = await routeGuestAfterOwner();
    await recorded.owner.act(documentId, 'approve');
    await guest.call('answerInvitation', { workspaceId: recorded.workspaceId, accept: true });

    await guest.call('requestChanges', { documentId, text: 'Clause 4 is wrong' });
    await recorded.deliverAfter();

    expect(recorded.getMails(recorded.owner).at(-1).text).toMatch(
      /Greta Guest \(guest\) asks for changes.+Clause 4 is wrong/s,
    );
  });
});
