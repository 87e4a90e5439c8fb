import { startIsolatedServer } from '../support/isolatedServer';
import { uploadReceipt } from '../support/receipts';
import { createSequentialStep } from '../support/routes';
import { createTeam, createUser } from '../support/team';

/** One workspace, built through the real calls, with a document in each state and every kind of caller. */
export async function createAccessFixture() {
  const server = await startIsolatedServer();
  const team = await createTeam(
    ['Initiator', 'Participant', 'Observer', 'Member', 'Removed', 'Dual'],
    server,
  );
  const { workspaceId, owner: admin } = team;
  const [initiator, participant, observer, member, removed, dualMember] = team.members;
  const stranger = await createUser('Stranger', server);
  const invited = await createUser('Invited', server);
  await admin.call('inviteMember', { workspaceId, email: invited.profile.email, role: 'admin' });
  const { workspaceId: otherWorkspaceId } = await dualMember.call('createWorkspace', {
    name: 'Other',
  });
  const { folderId } = await initiator.call('createFolder', { workspaceId, name: 'Contracts' });

  async function sendDocument(role: 'coordinator' | 'signer') {
    const steps = [createSequentialStep([role, participant], ['observer', removed])];
    if (role === 'coordinator') steps.push(createSequentialStep(['signer', participant]));
    const documentId = await team.sendDocument(steps, { initiator, kind: 'government' });
    await initiator.call('shareDocument', { documentId, userId: observer.userId });
    return { documentId, steps };
  }

  const draftId = await team.createDraft({ initiator });
  const { documentId: returnedId } = await sendDocument('coordinator');
  await participant.act(returnedId, 'return', 'Wrong price');
  const { documentId: reviewId, steps } = await sendDocument('coordinator');
  await participant.act(reviewId, 'return', 'Wrong price');
  await initiator.call('sendDocument', { documentId: reviewId, steps });
  const { documentId: signedId } = await sendDocument('signer');
  await participant.act(signedId, 'sign');
  const { documentId: filedId } = await sendDocument('signer');
  await participant.act(filedId, 'sign');

  const receiptId = await uploadReceipt(initiator, filedId);
  const filingDetails = {
    authority: 'Tax office',
    filedOn: new Date().toISOString().slice(0, 10),
    referenceNumber: '1',
  };
  await initiator.call('recordFiling', { documentId: filedId, receiptId, ...filingDetails });
  const [{ id: filingId }] = await team.listRecords('filings', filedId);
  await admin.call('removeMember', { workspaceId, userId: removed.userId });

  const users = {
    stranger,
    invited,
    removed,
    member,
    dualMember,
    admin,
    observer,
    participant,
    initiator,
  };
  const createClaims = ({ userId }) => ({
    sub: userId,
    signedInAt: Date.now(),
    sessionEpoch: 0,
    firebase: { sign_in_provider: 'custom' },
  });
  const claimsByCaller = {
    signedOut: undefined,
    // These two hold the initiator's user id, so only the token itself tells them apart.
    otherProvider: { ...createClaims(initiator), firebase: { sign_in_provider: 'password' } },
    revokedSession: { ...createClaims(initiator), sessionEpoch: -1 },
    ...Object.fromEntries(Object.entries(users).map(([name, user]) => [name, createClaims(user)])),
  };

  const approval = await participant.prepareAction(reviewId, 'approve');
  const ids = {
    workspaceId,
    otherWorkspaceId,
    folderId,
    draftId,
    returnedId,
    reviewId,
    signedId,
    filedId,
    filingId,
  };
  return { server, claimsByCaller, steps, approval, filingDetails, ...users, ...ids };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

/** The names of the callers for whom `isAllowed` resolves to true. */
export async function listAllowedCallers(
  fixture: AccessFixture,
  isAllowed: (callerName: string) => Promise<boolean>,
) {
  const allowedCallers = new Set<string>();
  for (const name of Object.keys(fixture.claimsByCaller)) {
    if (await isAllowed(name)) allowedCallers.add(name);
  }
  return allowedCallers;
}
