import { randomBytes, randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../core/durations';
import { derivePublicKey } from '../../core/signing/ed25519';
import { SOURCE_CODE_LIMIT } from '../../functions/src/accounts/signInLimits';
import { SOURCE_NOTICE_MAIL_QUOTA } from '../../functions/src/outbox/mailQuotas';
import { SOURCE_KEY_LIMIT } from '../../functions/src/signing/registerKey';
import { createOnePagePdf } from '../support/pdfKinds';
import { createSequentialStep } from '../support/routes';
import { OFFICE_SOURCE, startNearLimit, STRANGER_SOURCE } from '../support/signInServer';
import { createEmail, createUser } from '../support/team';

type Server = Awaited<ReturnType<typeof startNearLimit>>;

/** A new account creates a workspace from the server's current source, and sends a document. */
async function sendFromNewAccount(server: Server, deadline?: number) {
  const owner = await createUser('Olivia Owner', server);
  const workspace = { requestId: randomUUID(), name: 'Audit' };
  const { workspaceId } = await server.call('createWorkspace', workspace, owner.idToken);
  const draft = { workspaceId, title: 'Lease', kind: 'contract' } as const;
  const { documentId } = await owner.call('createDraft', draft);
  await owner.uploadFile(documentId, createOnePagePdf());
  const signer = await createUser('Sam Signer', server);
  await owner.addMember(workspaceId, signer);
  const steps = [createSequentialStep(['signer', signer])];
  await owner.call('sendDocument', { documentId, steps, deadline });
  await server.runSchedule();
  return { owner, workspaceId, signerEmail: signer.profile.email };
}

function listSubjects({ sendMail }: Server, email: string): string[] {
  return sendMail.mock.calls.flatMap(([{ to, subject }]) => (to === email ? [subject] : []));
}

test('the workspaces that one source has created share a limit on notification mail', async () => {
  const server = await startNearLimit(STRANGER_SOURCE, SOURCE_NOTICE_MAIL_QUOTA, 1);

  const first = await sendFromNewAccount(server);
  const second = await sendFromNewAccount(server);

  expect(listSubjects(server, first.signerEmail)).toEqual(['Signature needed: Lease']);
  expect(listSubjects(server, second.signerEmail)).toEqual([]);
});

describe("past a source's limit on notification mail", () => {
  const exhaustLimit = () => startNearLimit(STRANGER_SOURCE, SOURCE_NOTICE_MAIL_QUOTA, 0);

  test('the waiting mail goes out the next day', async () => {
    const server = await exhaustLimit();
    const { signerEmail } = await sendFromNewAccount(server);

    server.clock.advance(DAY_MS);
    await server.runSchedule();

    expect(listSubjects(server, signerEmail)).toEqual(['Signature needed: Lease']);
  });

  test("the schedule's reminders wait too", async () => {
    const server = await exhaustLimit();
    await sendFromNewAccount(server, server.clock.now() + HOUR_MS);

    server.clock.advance(HOUR_MS);
    await server.runSchedule();
    await server.runSchedule();

    const reminders = server.db.collection('notices').where('type', '==', 'deadline_reached');
    expect((await reminders.get()).size).toBeGreaterThan(0);
    expect(server.sendMail).not.toHaveBeenCalled();
  });

  test("another source's mail goes out at once", async () => {
    const server = await exhaustLimit();
    server.setSource(OFFICE_SOURCE);

    const { signerEmail } = await sendFromNewAccount(server);

    expect(listSubjects(server, signerEmail)).toEqual(['Signature needed: Lease']);
  });

  test("its workspaces' invitations go out at once", async () => {
    const server = await exhaustLimit();
    const { owner, workspaceId } = await sendFromNewAccount(server);
    const email = createEmail();

    await owner.call('inviteMember', { workspaceId, email, role: 'member' });
    await server.runSchedule();

    expect(listSubjects(server, email)).toEqual(['Olivia Owner invites you to Audit on Quillane']);
  });
});

test('a source has a daily limit on codes, even if each leads to a sign-in', async () => {
  const server = await startNearLimit(STRANGER_SOURCE, SOURCE_CODE_LIMIT, 1);
  await server.createAccount();

  await expect(server.requestMail(createEmail())).rejects.toMatchObject({
    code: 'code_source_limit',
  });
});

test('a source has a daily limit on new keys, however many accounts it has', async () => {
  const server = await startNearLimit(STRANGER_SOURCE, SOURCE_KEY_LIMIT, 1);
  async function registerKeyOfNewAccount() {
    const { idToken } = await createUser('Sam Signer', server);
    const publicKey = derivePublicKey(randomBytes(32));
    const input = { requestId: randomUUID(), publicKey, deviceName: 'Phone' };
    return server.call('registerKey', input, idToken);
  }
  await registerKeyOfNewAccount();

  await expect(registerKeyOfNewAccount()).rejects.toMatchObject({ code: 'key_source_limit' });
});
