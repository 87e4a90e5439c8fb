import { createPublicKey, verify } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../core/durations';
import { derivePublicKey } from '../../core/signing/ed25519';
import { alterStoredFile } from '../../dev/client/alterStoredFile';
import { fetchFileUrl } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
import type { Evidence } from '../../functions/src/exports/evidence/evidenceSchema';
import { hashBytes } from '../../functions/src/files/hashBytes';
import { createCounterpartySignedPdf } from '../support/exportOriginals';
import {
  createSignedDocument,
  downloadEvidencePack,
  downloadExport,
  downloadSignedCopy,
} from '../support/exports';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createPdf } from '../support/pdfs';
import { isCoveredBySignature, readPdf } from '../support/readPdf';
import { createSequentialStep } from '../support/routes';
import { createTeam, createUser, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;
let signer: UserClient;
let coordinator: UserClient;
let colleague: UserClient;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Пётр Dvořák 陈', 'Ada Byron', 'Cleo Marsh'], server);
  [signer, coordinator, colleague] = team.members;
});

afterAll(() => server.close());

function parseEvidence(files: Record<string, Buffer>): Evidence {
  return JSON.parse(files['evidence.json'].toString());
}

async function addMember(fullName: string): Promise<UserClient> {
  const member = await createUser(fullName, server);
  await team.owner.addMember(team.workspaceId, member);
  return member;
}

describe('access to exports', () => {
  it('is refused while a coordinator after the signers has yet to act', async () => {
    const documentId = await team.sendDocument([
      createSequentialStep(['signer', signer], ['coordinator', coordinator]),
    ]);
    await signer.act(documentId, 'sign');
    await expect(downloadSignedCopy(team.owner, documentId)).rejects.toMatchObject({
      code: 'document_not_signed',
    });
  });

  it('is refused to a member who may not open the document', async () => {
    const documentId = await createSignedDocument(team, [signer]);
    await expect(downloadSignedCopy(colleague, documentId)).rejects.toMatchObject({
      code: 'document_access_denied',
    });
  });

  it('ends with a share, also for a URL that was issued before', async () => {
    const documentId = await createSignedDocument(team, [signer]);
    await team.owner.call('shareDocument', { documentId, userId: colleague.userId });
    const { url } = await colleague.call('getExportUrl', { documentId, format: 'signed-copy' });
    await team.owner.call('unshareDocument', { documentId, userId: colleague.userId });
    await expect(fetchFileUrl(url)).rejects.toMatchObject({ code: 'document_access_denied' });
  });
});

describe.each(['signed-copy', 'evidence'] as const)('an export as %s', (format) => {
  it('is logged with its format', async () => {
    const documentId = await createSignedDocument(team, [signer]);
    await downloadExport(signer, { documentId, format });
    expect((await team.listRecords('auditEvents', documentId)).at(-1)).toMatchObject({
      action: 'exported',
      detail: format,
      userId: signer.userId,
    });
  });

  it('of an altered file is refused and logged as an integrity failure', async () => {
    const documentId = await createSignedDocument(team, [signer]);
    const [storedFile] = await team.listRecords('files', documentId);
    await alterStoredFile(server.db, storedFile.id);
    await expect(downloadExport(signer, { documentId, format })).rejects.toMatchObject({
      code: 'file_changed',
    });
    expect((await team.listRecords('auditEvents', documentId)).at(-1)?.action).toBe(
      'integrity_failed',
    );
  });
});

describe('nothing is sealed after', () => {
  async function getRecordReferences(documentId: string) {
    const [signature] = await team.listRecords('signatures', documentId);
    return {
      state: server.db.doc(`documentStates/${documentId}`),
      event: server.db.doc(`auditEvents/${documentId}_2`),
      signature: server.db.doc(`signatures/${signature.id}`),
    };
  }
  type References = Awaited<ReturnType<typeof getRecordReferences>>;

  async function forgeApproval({ state }: References) {
    const [step] = (await state.get()).get('steps');
    const approval = {
      ...step.participants[0],
      userId: coordinator.userId,
      role: 'coordinator',
      state: 'approved',
    };
    await state.update({ steps: [{ mode: 'sequential', participants: [approval] }, step] });
  }

  it.each<[string, (references: References) => Promise<unknown>]>([
    ['an edited event', ({ event }) => event.update({ userName: 'Mallory' })],
    ['a dropped event', ({ event }) => event.delete()],
    ['a deleted signature', ({ signature }) => signature.delete()],
    ['a backdated signature', ({ signature }) => signature.update({ signedAt: 1 })],
    ['a renamed signer', ({ signature }) => signature.update({ fullName: 'Mallory' })],
    [
      'a swapped key',
      ({ signature }) => signature.update({ publicKey: derivePublicKey(colleague.secretKey) }),
    ],
    ['a changed title', ({ state }) => state.update({ title: 'Deed of gift' })],
    ['a forged approval', forgeApproval],
  ])('%s', async (_description, alterRecords) => {
    const documentId = await createSignedDocument(team, [signer]);
    await alterRecords(await getRecordReferences(documentId));
    await expect(downloadSignedCopy(team.owner, documentId)).rejects.toMatchObject({
      code: 'evidence_invalid',
    });
  });
});

describe('the signed copy of a route with a box', () => {
  let pages: Awaited<ReturnType<typeof readPdf>>['pages'];
  let workspaceName: string;

  beforeAll(async () => {
    const placement = { page: 2, x: 0.5, y: 0.5, width: 0.4, height: 0.1 };
    const documentId = await team.sendDocument(
      [
        createSequentialStep(['signer', signer]),
        {
          mode: 'sequential',
          participants: [{ userId: signer.userId, role: 'signer', placement }],
        },
      ],
      { bytes: await createPdf({ pageCount: 2 }) },
    );
    await signer.act(documentId, 'sign');
    await signer.act(documentId, 'sign');
    const workspace = server.db.doc(`workspaces/${team.workspaceId}`);
    workspaceName = (await workspace.get()).get('name');
    await workspace.update({ name: 'Renamed' });
    ({ pages } = await readPdf(await downloadSignedCopy(team.owner, documentId)));
  });

  it('has one signature, on the page of the box', () => {
    expect(pages.map(({ text }) => text.match(/Signed \d/g)?.length).slice(0, 2)).toEqual([
      undefined,
      1,
    ]);
  });

  it('names the workspace as it was at Send', () => {
    expect(pages[2].text).toContain(`Sent from the workspace ${workspaceName}`);
  });

  it("gives the signer's e-mail address", () => {
    expect(pages[2].text.replaceAll(' ', '')).toContain(signer.profile.email);
  });

  it('gives the address of the public check', () => {
    expect(pages[2].text).toMatch(/https?:\/\/\S+\/check-copy/);
  });
});

describe('a PDF that a counterparty has signed', () => {
  it('keeps its signature in the store and in both exports', async () => {
    const bytes = await createCounterpartySignedPdf();
    const documentId = await createSignedDocument(team, [signer], { bytes });
    const copies = [
      ...(await readPdf(await downloadSignedCopy(signer, documentId))).attachments,
      (await downloadEvidencePack(signer, documentId))['original.pdf'],
      await signer.downloadFile(documentId),
    ];
    expect(copies).toEqual([bytes, bytes, bytes]);
    expect(copies.every(isCoveredBySignature)).toBe(true);
  });
});

describe('the evidence pack of a document that was returned, renamed and signed in round 2', () => {
  const ACCOUNT_NUMBER = '40702810938000000001';
  let files: Record<string, Buffer>;
  let evidence: Evidence;
  let certificateText: string;

  beforeAll(async () => {
    await server.db
      .doc(`users/${signer.userId}/private/bank`)
      .set({ accountNumber: ACCOUNT_NUMBER });
    const steps = [
      createSequentialStep(
        ['signer', signer],
        ['coordinator', coordinator],
        ['signer', team.owner],
        ['observer', colleague],
      ),
    ];
    const documentId = await team.sendDocument(steps);
    await signer.act(documentId, 'sign');
    await coordinator.act(documentId, 'return', 'Wrong price');
    await team.owner.call('updateDocument', {
      documentId,
      title: "Lease'; $(touch injected) '",
      kind: 'contract',
    });
    await team.owner.uploadFile(
      documentId,
      await createPdf({ text: 'Corrected' }),
      '`touch injected`.pdf',
    );
    await team.owner.call('sendDocument', { documentId, steps });
    await signer.act(documentId, 'sign');
    await coordinator.act(documentId, 'approve');
    await team.owner.act(documentId, 'sign');

    files = await downloadEvidencePack(colleague, documentId);
    evidence = parseEvidence(files);
    certificateText = (await readPdf(files['certificate.pdf'])).text;
  });

  it('lists the people of the last round in the order of their actions', () => {
    expect(
      evidence.participants.map(({ fullName, role, action }) => [fullName, role, action]),
    ).toEqual([
      ['Olivia Owner', 'initiator', 'sent'],
      ['Пётр Dvořák 陈', 'signer', 'signed'],
      ['Ada Byron', 'coordinator', 'approved'],
      ['Olivia Owner', 'signer', 'signed'],
      ['Cleo Marsh', 'observer', null],
    ]);
  });

  it('shows a name in Cyrillic, Latin and Han on the certificate', () => {
    expect(certificateText).toContain('Пётр Dvořák 陈');
  });

  it('holds key and signature files that verify against the original', () => {
    const verdicts = evidence.signatures.map(({ signedAt }, index) => {
      const message = `${evidence.document.id}|${hashBytes(files['original.pdf'])}|${signedAt}`;
      const key = createPublicKey(files[`signatures/${index + 1}.pem`]);
      return verify(null, Buffer.from(message), key, files[`signatures/${index + 1}.sig`]);
    });
    expect(verdicts).toEqual([true, true]);
  });

  it('holds a history that hashes to its head by the documented rule', () => {
    const fieldNames =
      'documentId sequence previousHash at userId userName userPosition action round sha256 detail';
    let previousHash = '0'.repeat(64);
    for (const event of evidence.audit.events) {
      const fields = fieldNames.split(' ').map((name) => ({ ...event, previousHash })[name]);
      previousHash = hashBytes(Buffer.from(JSON.stringify(fields)));
    }
    expect(previousHash).toBe(evidence.audit.head.hash);
  });

  it('binds evidence.json to the sealed certificate', () => {
    expect(certificateText.replaceAll(' ', '')).toContain(hashBytes(files['evidence.json']));
    expect(isCoveredBySignature(files['certificate.pdf'])).toBe(true);
  });

  it('keeps titles, file names and names of people out of the commands', () => {
    expect(files['README.txt'].toString()).not.toMatch(/injected|Dvořák|Olivia/);
  });

  it('holds no bank details, device names, or address of anyone but a signer', () => {
    const text = `${certificateText} ${files['evidence.json']}`;
    for (const privateValue of [ACCOUNT_NUMBER, coordinator.profile.email, 'Office computer'])
      expect(text).not.toContain(privateValue);
  });
});

describe('a signer who has since revoked the key and left', () => {
  it('stays in the evidence, with the dates of the key', async () => {
    const formerMember = await addMember('Dov Levin');
    const documentId = await createSignedDocument(team, [formerMember]);
    const publicKey = derivePublicKey(formerMember.secretKey);
    server.clock.advance(HOUR_MS);
    await formerMember.call('revokeKey', { publicKey });
    await team.owner.call('removeMember', {
      workspaceId: team.workspaceId,
      userId: formerMember.userId,
    });

    const { keys } = parseEvidence(await downloadEvidencePack(team.owner, documentId));
    expect(keys).toMatchObject([
      { publicKey, createdAt: expect.any(Number), revokedAt: expect.any(Number) },
    ]);
  });
});
