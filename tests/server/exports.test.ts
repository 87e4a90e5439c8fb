import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { derivePublicKey } from '../../core/signing/ed25519';
import { alterStoredFile } from '../../dev/client/alterStoredFile';
import { fetchFileUrl } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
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
import { createTeam, type Team } from '../support/team';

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
