import { loadStore } from './loadStore';
import { DAY_MS } from '../../core/durations';
import { FORMAT_VERSION } from '../../core/schemas/document';
import type { SavedRoute } from '../../core/schemas/savedRoute';
import { getPrivateSectionPath } from '../../core/schemas/user';
import { derivePublicKey } from '../../core/signing/ed25519';
import { UserClient } from '../../dev/client/UserClient';
import { migrateDocuments } from '../../functions/src/documents/migrateDocuments';
import { RecipientRefusedError } from '../../functions/src/mail/recipientRefusal';
import type { Mail } from '../../functions/src/server/parts';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';
import { downloadEvidencePack, downloadSignedCopy } from '../support/exports';
import { createGuest } from '../support/guests';
import type { IsolatedServer } from '../support/isolatedServer';
import { createPdf } from '../support/pdfs';
import { createPlacedStep } from '../support/placements';
import { uploadReceipt } from '../support/receipts';
import { createSequentialStep } from '../support/routes';
import { createWrongCode } from '../support/signInMail';
import { createEmail, createTeam, createUser, type Team } from '../support/team';

/** Gives every collection a record, and every stored field a value. */
export async function fillStore(server: IsolatedServer): Promise<void> {
  const team = await createTeam([], server);
  // They join by invitation, so that the server writes their records.
  for (const fullName of ['Ada Byrne', 'Пётр Dvořák 陈', 'Omar Haddad'])
    team.members.push(await createMember(team, fullName));
  await writeClientRecords(team);
  await createDevices(team);
  await createDocumentInEachStatus(team);
  await createGuestDocument(team);
  await createDelegatedDocuments(team);
  await createFormerMembers(team);
  await server.runSchedule();

  await createFailedSignIn(team, server);
  await createUndeliveredMail(team, server);
  await createUnfinishedWork(team);
  await loadStore(server, `format-${FORMAT_VERSION - 1}.json`);
  await migrateDocuments(server.parts);
}

async function createMember({ server, owner, workspaceId }: Team, fullName: string) {
  const member = await createUser(fullName, server);
  await owner.addMember(workspaceId, member);
  return member;
}

/** A new member who has sent one document, titled `title`. */
async function createInitiator(team: Team, fullName: string, title: string) {
  const initiator = await createMember(team, fullName);
  await team.sendDocument([createSequentialStep(['signer', team.owner])], { title, initiator });
  return initiator;
}

/** The records that the app writes to Firestore without a call. */
async function writeClientRecords({ server: { db }, workspaceId, members: [, signer] }: Team) {
  const { userId } = signer;
  const now = Date.now();
  await db.doc(`users/${userId}`).update({
    position: 'Director',
    phone: '+442079460958',
    drawing: 'M10 10L90 40L170 20',
    timeZone: 'Europe/Prague',
  });
  await db.doc(getPrivateSectionPath(userId, 'bank')).set({
    userId,
    bankName: 'Harbour Bank',
    accountNumber: '40702810938000000001',
    bankCode: '044525225',
    updatedAt: now,
  });
  await db.doc(getPrivateSectionPath(userId, 'company')).set({
    userId,
    legalName: 'Example Ltd',
    taxId: '7707083893',
    address: '1 Quay Street\nPort Anstey',
    updatedAt: now,
  });
  const teamRoute: SavedRoute = {
    id: `${userId}_standard`,
    userId,
    workspaceId,
    name: 'Standard route',
    kind: 'contract',
    steps: [createSequentialStep(['signer', signer])],
    isShared: true,
    usedAt: now,
  };
  await db.doc(`savedRoutes/${teamRoute.id}`).set(teamRoute);
}

async function createDevices({ server, members: [, signer] }: Team) {
  const lostDevice = await UserClient.signIn(server, signer.profile);
  await lostDevice.registerKey();
  await signer.call('revokeKey', { publicKey: derivePublicKey(lostDevice.secretKey) });
  await signer.call('registerDevice', { pushToken: { token: 'push-token', platform: 'ios' } });
}

async function createDocumentInEachStatus({
  owner,
  members: [coordinator, signer, observer],
  workspaceId,
  createDraft,
  sendDocument,
}: Team) {
  const steps = [createSequentialStep(['coordinator', coordinator], ['signer', signer])];
  const { folderId } = await owner.call('createFolder', { workspaceId, name: 'Contracts' });
  await createDraft({ title: 'Draft', folderId });
  await sendDocument(steps, { title: 'Confidential', isConfidential: true });
  await coordinator.act(await sendDocument(steps, { title: 'Returned' }), 'return', 'Wrong price');

  const pendingId = await sendDocument(steps, { title: 'Under review' });
  await owner.call('changeDeadline', { documentId: pendingId, deadline: Date.now() + 3 * DAY_MS });
  await owner.call('nudgeDocument', { documentId: pendingId });
  await coordinator.call('logView', { documentId: pendingId });
  await observer.call('requestAccess', { documentId: pendingId });

  const declinedId = await sendDocument(steps, { title: 'Declined' });
  await coordinator.act(declinedId, 'approve');
  await signer.act(declinedId, 'decline', 'Not agreed');

  const signedId = await sendDocument(steps, { title: 'Signed in round 2' });
  await coordinator.act(signedId, 'return', 'Wrong date');
  await owner.uploadFile(signedId, await createPdf({ text: 'Corrected' }));
  await owner.call('sendDocument', { documentId: signedId, steps });
  const completedId = await sendDocument(steps, { title: 'Completed', kind: 'government' });
  for (const documentId of [signedId, completedId]) {
    await coordinator.act(documentId, 'approve');
    await signer.act(documentId, 'sign');
  }
  await signer.call('addComment', { documentId: signedId, text: 'See clause 4', page: 1 });
  await owner.call('shareDocument', { documentId: signedId, userId: observer.userId });
  await owner.call('completeDocument', { documentId: completedId });
  await createFiling(owner, completedId);
}

/** A submission, an outcome with its correction, and a receipt that no entry references. */
async function createFiling(user: UserClient, documentId: string) {
  await user.call('recordFiling', {
    documentId,
    receiptId: await uploadReceipt(user, documentId, await createPdf({ text: 'Receipt' })),
    authority: 'Tax office',
    filedOn: new Date().toISOString().slice(0, 10),
    referenceNumber: '17',
  });
  await user.call('recordFilingOutcome', { documentId, outcome: 'rejected', reason: 'Late' });
  await user.call('recordFilingOutcome', { documentId, outcome: 'accepted', isCorrection: true });
  await uploadReceipt(user, documentId);
}

async function createGuestDocument(team: Team) {
  const [, signer] = team.members;
  const guest = await createGuest(team);
  const documentId = await team.createDraft({
    title: 'Signed by a guest',
    counterparty: 'Łódź SA',
  });
  const steps = [createPlacedStep(signer), createPlacedStep(guest, { x: 0.6 })];
  await team.owner.call('sendDocument', { documentId, steps, message: 'Please sign this week' });
  await signer.act(documentId, 'sign');
  await guest.call('requestChanges', { documentId, text: 'Is delivery included?' });
  await guest.act(documentId, 'sign');
  await downloadSignedCopy(guest, documentId);
  await downloadEvidencePack(team.owner, documentId);
}

async function createDelegatedDocuments(team: Team) {
  const { workspaceId, sendDocument } = team;
  const [, signer, deputy] = team.members;
  const documentId = await sendDocument([createPlacedStep(signer)], {
    title: 'Signed by a delegate',
  });
  await signer.call('delegateTurn', { documentId, userId: deputy.userId });
  await deputy.act(documentId, 'sign');

  const declinedId = await sendDocument([createSequentialStep(['signer', signer])], {
    title: 'Refused by a delegate',
  });
  await signer.call('delegateTurn', { documentId: declinedId, userId: deputy.userId });
  await deputy.act(declinedId, 'decline', 'Not agreed');

  const absentee = await createMember(team, 'Abel Away');
  await sendDocument([createSequentialStep(['signer', absentee])], { title: 'Held by a deputy' });
  const until = Date.now() + 7 * DAY_MS;
  await absentee.call('setAbsence', { workspaceId, deputyId: deputy.userId, until });
}

async function createFormerMembers(team: Team) {
  const { workspaceId, owner } = team;
  const { userId } = await createInitiator(team, 'Rita Removed', 'Transferred');
  await owner.call('removeMember', { workspaceId, userId, successorId: team.members[0].userId });
  const leaver = await createInitiator(team, 'Leo Left', 'Without an owner');
  await leaver.call('leaveWorkspace', { workspaceId });
}

async function createFailedSignIn({ owner }: Team, { parts }: IsolatedServer) {
  const sentMail: Mail[] = [];
  parts.mailer = { send: async (mail) => void sentMail.push(mail) };
  const email = createEmail();
  await owner.call('requestCode', { email });
  await owner.call('verifyCode', { email, code: createWrongCode(sentMail[0]) }).catch((error) => {
    if (error.code !== 'code_wrong') throw error;
  });
}

/** One refused address, and an invitation and a notice that wait for a retry. */
async function createUndeliveredMail(team: Team, server: IsolatedServer) {
  const { workspaceId, owner } = team;
  const refusedEmail = createEmail();
  server.parts.mailer = {
    async send({ to }) {
      throw to === refusedEmail ? new RecipientRefusedError() : new Error('SMTP is unavailable');
    },
  };
  for (const email of [refusedEmail, createEmail()])
    await owner.call('inviteMember', { workspaceId, email, role: 'member' });
  const steps = [createSequentialStep(['signer', team.members[0]])];
  await team.sendDocument(steps, { title: 'Sent during an outage' });
  await server.runSchedule();
}

/** What calls leave to the schedule when their process ends just after the commit. */
async function createUnfinishedWork(team: Team) {
  const { workspaceId, owner, createDraft } = team;
  const [successor, signer] = team.members;
  const { userId } = await createInitiator(team, 'Ines Interrupted', 'In transfer');
  const emptyWorkspace = await owner.call('createWorkspace', { name: 'Deleted workspace' });
  const deletedUser = await createUser('Dora Deleted', team.server);

  UnitOfWork.prototype.runDeferredTasks = () => Promise.resolve();
  await owner.call('removeMember', { workspaceId, userId, successorId: successor.userId });
  await owner.call('deleteDraft', { documentId: await createDraft() });
  await owner.call('deleteWorkspace', emptyWorkspace);
  await deletedUser.call('deleteAccount', {});
  await owner.call('sendDocument', {
    documentId: await createDraft({ title: 'Sent in an unfinished batch' }),
    steps: [createSequentialStep(['signer', signer])],
    batchId: 'unfinished',
  });
  await owner.registerKey();
}
