import { expect, it, onTestFinished } from 'vitest';

import { createUserFirestore, listReadableRecords, loadRules } from './rulesEnvironment';
import { contracts } from '../../core/contracts';
import { derivePublicKey } from '../../core/signing/ed25519';
import { fetchFileUrl } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
import { downloadEvidencePack, downloadSignedCopy } from '../support/exports';
import { createPdf } from '../support/pdfs';
import { readPdf } from '../support/readPdf';
import { uploadReceipt } from '../support/receipts';
import { createRecordedTeam } from '../support/recordedTeam';
import { createSequentialStep } from '../support/routes';

const MARKER = 'xinternalx';
const MESSAGE = 'Please sign by Friday';

type RecordedTeam = Awaited<ReturnType<typeof createRecordedTeam>>;

/**
 * Runs a contract to its filing, with the marker in every internal text. The guest was a member in
 * its first round, which is the hardest case: old records still hold their user id.
 */
async function runMarkedContract(team: RecordedTeam) {
  const { workspaceId, owner } = team;
  const [guest, coordinator, outsider] = team.members;
  await owner.call('changeMemberRole', { workspaceId, userId: outsider.userId, role: 'admin' });
  const { folderId } = await owner.call('createFolder', { workspaceId, name: MARKER });
  const firstSteps = [
    createSequentialStep(['signer', outsider], ['coordinator', coordinator], ['observer', guest]),
  ];
  const otherId = await team.sendDocument(firstSteps, { title: MARKER, counterparty: MARKER });
  const bytes = await createPdf({ text: MARKER });
  const documentId = await team.createDraft({ title: MARKER, kind: 'government', folderId, bytes });
  await owner.call('sendDocument', { documentId, steps: firstSteps, message: MARKER });
  await outsider.act(documentId, 'sign', MARKER);
  await coordinator.act(documentId, 'return', MARKER);
  const { sha256: earlierSha256 } = (await team.readState(documentId)).sentFile;

  await owner.call('removeMember', { workspaceId, userId: guest.userId });
  await outsider.addGuest(workspaceId, guest);
  await outsider.act(otherId, 'decline', MARKER);
  await owner.call('updateDocument', { documentId, title: 'Supply contract' });
  const { sha256 } = await owner.uploadFile(documentId, await createPdf(), `${MARKER}.pdf`);

  async function sendToGuest() {
    const steps = [createSequentialStep(['coordinator', coordinator], ['signer', guest])];
    await owner.call('sendDocument', { documentId, steps, message: MESSAGE });
    await coordinator.act(documentId, 'approve', MARKER);
    await owner.call('addComment', { documentId, text: MARKER });
    await team.deliverAfter();
  }
  await sendToGuest();
  await owner.call('shareDocument', { documentId, userId: outsider.userId });
  await outsider.call('logView', { documentId });
  await owner.call('recallDocument', { documentId, comment: MARKER });
  await team.deliverAfter();
  await sendToGuest();
  await guest.act(documentId, 'sign');

  await owner.call('recordFiling', {
    documentId,
    receiptId: await uploadReceipt(owner, documentId, bytes),
    authority: MARKER,
    referenceNumber: MARKER,
    filedOn: new Date().toISOString().slice(0, 10),
  });
  await owner.call('recordFilingOutcome', { documentId, outcome: 'rejected', reason: MARKER });
  await owner.call('completeDocument', { documentId });
  await team.deliverAfter();
  const [{ id: filingId }] = await team.listRecords('filings', documentId);
  return { documentId, otherId, filingId, sha256, earlierSha256 };
}

/** The reply of every call that only reads, and what the URL in such a reply serves. */
async function listReplies(guest: UserClient, input: object): Promise<unknown[]> {
  const replies = [];
  for (const [name, { kind }] of Object.entries(contracts)) {
    if (kind !== 'query') continue;
    const reply = await guest.call(name, input).catch(({ message }) => ({ message }));
    replies.push(reply);
    if (!reply?.url) continue;
    const response = await fetchFileUrl(reply.url);
    const urlParts = reply.url
      .split(/[/.]/)
      .map((part) => Buffer.from(part, 'base64url').toString());
    replies.push(urlParts, [...response.headers], await response.text());
  }
  return replies;
}

async function listExportTexts(guest: UserClient, documentId: string): Promise<string[]> {
  const pack = await downloadEvidencePack(guest, documentId);
  const pdfs = [await downloadSignedCopy(guest, documentId), pack['certificate.pdf']];
  const pdfTexts = await Promise.all(pdfs.map(async (bytes) => (await readPdf(bytes)).text));
  return [...pdfTexts, ...Object.values(pack).map(String)];
}

it('nothing internal is in any record, reply, export, mail or push that a guest gets', async () => {
  const team = await createRecordedTeam(['Greta Guest', 'Cora Coordinator', `Olga ${MARKER}`]);
  const { server, workspaceId } = team;
  const [guest, , outsider] = team.members;
  const { documentId, otherId, filingId, sha256, earlierSha256 } = await runMarkedContract(team);
  const rules = await loadRules(server);
  onTestFinished(() => rules.cleanup());
  const input = { workspaceId, documentId, filingId, sha256, userId: guest.userId };

  const received = {
    records: await listReadableRecords(server, createUserFirestore(rules, guest)),
    replies: [
      await listReplies(guest, input),
      await listReplies(guest, { ...input, round: 1, sha256: earlierSha256 }),
      await listReplies(guest, { ...input, documentId: otherId }),
    ],
    exports: await listExportTexts(guest, documentId),
    mails: team.getMails(guest),
    pushes: team.getPushes(guest),
  };

  const events = await team.listRecords('auditEvents', documentId);
  const internalValues = [
    MARKER,
    otherId,
    earlierSha256,
    derivePublicKey(outsider.secretKey),
    outsider.profile.email,
    ...events.map(({ hash }) => hash),
  ];
  for (const [channel, content] of Object.entries(received)) {
    const text = JSON.stringify(content);
    expect(text, channel).toContain('Supply contract');
    expect(
      internalValues.filter((value) => text.includes(value)),
      channel,
    ).toEqual([]);
  }
  expect(received.records[`guestViews/${documentId}`]).toMatchObject({ message: MESSAGE });
});
