import { createGuest } from '../support/guests';
import { startIsolatedServer } from '../support/isolatedServer';
import { uploadReceipt } from '../support/receipts';
import { createParallelStep, createSequentialStep } from '../support/routes';
import { createTeam, createUser } from '../support/team';

/** One workspace with a document in each state and every kind of caller. */
export async function createAccessFixture() {
  const server = await startIsolatedServer();
  const team = await createTeam(
    ['Initiator', 'Participant', 'Observer', 'Member', 'Removed', 'Dual', 'Former member'],
    server,
  );
  const { workspaceId, owner: admin } = team;
  const [initiator, participant, observer, member, removed, dualMember, formerMemberGuest] =
    team.members;
  const stranger = await createUser('Stranger', server);
  const invited = await createUser('Invited', server);
  await admin.call('inviteMember', { workspaceId, email: invited.profile.email, role: 'admin' });
  const { workspaceId: otherWorkspaceId } = await dualMember.call('createWorkspace', {
    name: 'Other',
  });
  const { workspaceId: emptyWorkspaceId } = await dualMember.call('createWorkspace', {
    name: 'Empty',
  });
  await dualMember.call('inviteMember', {
    workspaceId: emptyWorkspaceId,
    email: invited.profile.email,
    role: 'admin',
  });
  const { folderId } = await initiator.call('createFolder', { workspaceId, name: 'Contracts' });

  // Before, during and after their turn on the document under review.
  const waitingGuest = await createGuest(team, 'Waiting guest');
  const pendingGuest = await createGuest(team, 'Pending guest');
  const finishedGuest = await createGuest(team, 'Finished guest');
  const invitedGuest = await createUser('Invited guest', server);
  await admin.inviteGuest(workspaceId, invitedGuest.profile.email);

  async function sendDocument(role: 'coordinator' | 'signer') {
    const firstStep = createSequentialStep(
      ['coordinator', finishedGuest],
      ['observer', removed],
      ['observer', formerMemberGuest],
    );
    const steps =
      role === 'signer'
        ? [firstStep, createSequentialStep([role, participant])]
        : [
            firstStep,
            createParallelStep([role, participant], [role, pendingGuest], [role, invitedGuest]),
            createSequentialStep(['signer', participant], ['signer', waitingGuest]),
          ];
    const documentId = await team.sendDocument(steps, { initiator, kind: 'government' });
    await initiator.call('shareDocument', { documentId, userId: observer.userId });
    await finishedGuest.act(documentId, 'approve');
    return { documentId, steps };
  }

  const draftId = await team.createDraft({ initiator });
  const { documentId: returnedId } = await sendDocument('coordinator');
  await participant.act(returnedId, 'return', 'Wrong price');
  const { documentId: reviewId, steps } = await sendDocument('coordinator');
  await participant.act(reviewId, 'return', 'Wrong price');
  await initiator.call('sendDocument', { documentId: reviewId, steps });
  await finishedGuest.act(reviewId, 'approve');
  const { documentId: signedId } = await sendDocument('signer');
  await participant.act(signedId, 'sign');
  const { documentId: filedId } = await sendDocument('signer');
  await participant.act(filedId, 'sign');
  const delegatedId = await team.sendDocument([createSequentialStep(['signer', participant])], {
    initiator,
  });
  await participant.call('delegateTurn', { documentId: delegatedId, userId: observer.userId });
  const orphanedId = await team.sendDocument([createSequentialStep(['signer', participant])], {
    initiator: removed,
  });
  await participant.act(orphanedId, 'decline', 'Not agreed');

  const receiptId = await uploadReceipt(initiator, filedId);
  const filingDetails = {
    authority: 'Tax office',
    filedOn: new Date().toISOString().slice(0, 10),
    referenceNumber: '1',
  };
  await initiator.call('recordFiling', { documentId: filedId, receiptId, ...filingDetails });
  const [{ id: filingId }] = await team.listRecords('filings', filedId);
  await admin.call('removeMember', { workspaceId, userId: removed.userId });
  await admin.call('removeMember', { workspaceId, userId: formerMemberGuest.userId });
  await admin.addGuest(workspaceId, formerMemberGuest);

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
    invitedGuest,
    waitingGuest,
    pendingGuest,
    finishedGuest,
    formerMemberGuest,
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
    emptyWorkspaceId,
    folderId,
    draftId,
    returnedId,
    reviewId,
    signedId,
    filedId,
    delegatedId,
    filingId,
  };
  return { server, claimsByCaller, steps, approval, filingDetails, ...users, ...ids };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
export type FixtureFields = (fixture: AccessFixture) => Record<string, unknown>;

/** Turns Confidential on or off for every sent document. */
export async function setAllConfidential(fixture: AccessFixture, isConfidential: boolean) {
  const { initiator, returnedId, reviewId, signedId, filedId, delegatedId } = fixture;
  for (const documentId of [returnedId, reviewId, signedId, filedId, delegatedId])
    await initiator.call('setConfidential', { documentId, isConfidential });
}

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
