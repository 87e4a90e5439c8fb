import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '../../core/durations';
import { verifySignature } from '../../core/signing/verification';
import { fetchFileUrl } from '../../dev/client/postCallable';
import { UserClient } from '../../dev/client/UserClient';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { readMembership } from '../support/members';
import { createPdf } from '../support/pdfs';
import { createSequentialStep } from '../support/routes';
import { createTeam, createUser, type Team } from '../support/team';

const ACCOUNT_NUMBER = '40702810938000000001';

let server: IsolatedServer;
let team: Team;
let user: UserClient;

beforeAll(async () => {
  server = await startIsolatedServer({ mailer: { send: async () => {} } });
  team = await createTeam([], server);
});
beforeEach(async () => {
  user = await createUser('Dana Ek', server);
  await team.owner.addMember(team.workspaceId, user);
  const { userId } = user;
  await server.db
    .doc(`users/${userId}/private/bank`)
    .set({ userId, accountNumber: ACCOUNT_NUMBER });
  await server.db.doc(`users/${userId}/private/company`).set({ userId, taxId: '7707083893' });
  await server.db
    .doc(`pushTokens/${userId}`)
    .set({ id: userId, userId, token: 'token', platform: 'ios' });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

async function countUserRecords(collection: string): Promise<number> {
  return (await server.db.collectionGroup(collection).where('userId', '==', user.userId).get())
    .size;
}

describe('the export of personal data', () => {
  async function exportPersonalData(): Promise<unknown> {
    const { url } = await user.call('getPersonalDataUrl', {});
    return (await fetchFileUrl(url)).json();
  }

  it('holds the user’s own records and nobody else’s', async () => {
    const documentId = await team.sendDocument([createSequentialStep(['signer', user])]);
    await team.owner.call('addComment', { documentId, text: 'Please sign' });
    await user.act(documentId, 'sign');

    expect(await exportPersonalData()).toMatchObject({
      profile: { fullName: 'Dana Ek' },
      bankDetails: { accountNumber: ACCOUNT_NUMBER },
      memberships: [{ workspaceId: team.workspaceId }],
      signatures: [{ documentId }],
      comments: [],
      history: [{ documentId, action: 'signed' }],
    });
  });

  it('quotes no document of a workspace that the user has left', async () => {
    await team.sendDocument([createSequentialStep(['signer', user])], { title: 'Merger terms' });
    expect(JSON.stringify(await exportPersonalData())).toContain('Merger terms');

    await user.call('leaveWorkspace', { workspaceId: team.workspaceId });

    expect(JSON.stringify(await exportPersonalData())).not.toContain('Merger terms');
  });
});

describe('signing out everywhere', () => {
  it('refuses the unexpired tokens and file URLs of another session', async () => {
    const otherSession = await UserClient.signIn(server, user.profile);
    const { url } = await otherSession.call('getPersonalDataUrl', {});

    await user.call('signOutEverywhere', {});

    await expect(otherSession.call('getPersonalDataUrl', {})).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
    });
    await expect(fetchFileUrl(url)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('deletes the push tokens', async () => {
    await user.call('signOutEverywhere', {});

    expect(await countUserRecords('pushTokens')).toBe(0);
  });

  it('accepts a new sign-in', async () => {
    await user.call('signOutEverywhere', {});

    const newSession = await UserClient.signIn(server, user.profile);

    await expect(newSession.call('getPersonalDataUrl', {})).resolves.toHaveProperty('url');
  });
});

describe('deleting an account', () => {
  it('erases the profile, private details, tokens, memberships and drafts', async () => {
    await team.sendDocument([createSequentialStep(['signer', user])]);
    await team.sendDocument([createSequentialStep(['signer', team.owner])], { initiator: user });
    const draftId = await team.createDraft({ initiator: user });

    await user.call('deleteAccount', {});

    for (const collection of [
      'accounts',
      'private',
      'pushTokens',
      'memberships',
      'notices',
      'savedRoutes',
      'requestResults',
    ])
      expect(await countUserRecords(collection), collection).toBe(0);
    expect((await server.db.doc(`users/${user.userId}`).get()).exists).toBe(false);
    expect(await team.readState(draftId)).toBeUndefined();
    await expect(server.parts.auth.getUser(user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('erases a replacement file that was never sent, and keeps the sent one', async () => {
    const steps = [createSequentialStep(['signer', team.owner])];
    const documentId = await team.sendDocument(steps, { initiator: user });
    const { sentFile } = await team.readState(documentId);
    await user.call('recallDocument', { documentId, comment: 'Wrong price' });
    await user.uploadFile(documentId, await createPdf({ text: 'Unsent terms' }));

    await user.call('deleteAccount', {});
    await server.runSchedule();

    expect(await team.listRecords('files', documentId)).toMatchObject([{ id: sentFile.fileId }]);
    expect((await team.readState(documentId)).file).toEqual(sentFile);
  });

  it('leaves the user’s signatures verifiable', async () => {
    const documentId = await team.sendDocument([createSequentialStep(['signer', user])]);
    await user.act(documentId, 'sign');

    await user.call('deleteAccount', {});

    const [signature] = await team.listRecords('signatures', documentId);
    const verdict = verifySignature(signature, {
      fileSha256: signature.sha256,
      keys: (await team.owner.call('getSignerKeys', { documentId })).keys,
      events: await team.listRecords('auditEvents', documentId),
    });
    expect(verdict).toMatchObject({ isValid: true, signature: { fullName: 'Dana Ek' } });
  });

  it('is finished by the schedule after it breaks off', async () => {
    vi.spyOn(UnitOfWork.prototype, 'runDeferredTasks').mockResolvedValueOnce();
    await user.call('deleteAccount', {});
    expect(await countUserRecords('private')).toBe(2);

    await server.runSchedule();

    expect(await countUserRecords('private')).toBe(0);
  });

  it('is refused for the last admin of a workspace that has other members', async () => {
    await expect(team.owner.call('deleteAccount', {})).rejects.toMatchObject({
      code: 'last_admin',
    });
  });

  it('revokes the invitations to a workspace that has no other member', async () => {
    const { workspaceId } = await user.call('createWorkspace', { name: 'Sole trader' });
    await user.call('inviteMember', {
      workspaceId,
      email: team.owner.profile.email,
      role: 'member',
    });

    await user.call('deleteAccount', {});

    expect(await readMembership({ ...team, workspaceId }, team.owner)).toBeUndefined();
  });

  it('needs a sign-in from the last 10 minutes', async () => {
    vi.spyOn(server.clock, 'now').mockReturnValue(Date.now() + 11 * MINUTE_MS);

    await expect(user.call('deleteAccount', {})).rejects.toMatchObject({
      code: 'recent_sign_in_required',
    });
  });
});
