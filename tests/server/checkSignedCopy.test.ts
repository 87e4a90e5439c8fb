import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { CallOutput } from '../../core/contracts';
import { postCallable } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
import { COPY_CHECK_LIMIT } from '../../functions/src/exports/checkSignedCopy';
import { hashBytes } from '../../functions/src/files/hashBytes';
import { hashSource } from '../../functions/src/server/hashSource';
import { loadStore } from '../stores/loadStore';
import {
  alterOneByte,
  createSignedDocument,
  downloadEvidencePack,
  downloadSignedCopy,
} from '../support/exports';
import { createGuest } from '../support/guests';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createPdf } from '../support/pdfs';
import { createPlacedStep } from '../support/placements';
import { setRemainingQuota } from '../support/quotas';
import { createTeam, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;
let signer: UserClient;
let documentId: string;
let original: Buffer;
let copy: Buffer;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Ada Byron', 'Dov Levin'], server);
  [signer] = team.members;
  original = await createPdf();
  documentId = await team.sendDocument([createPlacedStep(signer)], {
    bytes: original,
    counterparty: 'Northwind',
  });
  await signer.act(documentId, 'sign');
  copy = await downloadSignedCopy(team.owner, documentId);
});
afterAll(() => server.close());

/** Sends no token. */
function checkCopy(bytes: Buffer, source = '203.0.113.1') {
  return postCallable<CallOutput<'checkSignedCopy'>>(
    `${server.functionsUrl}/api/checkSignedCopy`,
    { sha256: hashBytes(bytes) },
    undefined,
    { 'X-Forwarded-For': source },
  );
}

describe('checking a signed copy without an account', () => {
  it('gives who signed what and when, and nothing else', async () => {
    const [{ signedAt }] = await team.listRecords('signatures', documentId);
    expect(await checkCopy(copy)).toEqual({
      verdict: 'signed',
      fileKind: 'signed-copy',
      title: 'Supply contract',
      workspaceName: 'Test workspace',
      file: { sha256: hashBytes(original), pageCount: 1 },
      exportedAt: expect.any(Number),
      signers: [
        {
          fullName: 'Ada Byron',
          position: null,
          isGuest: false,
          email: signer.profile.email,
          onBehalfOf: null,
          signedAt,
        },
      ],
    });
  });

  it('knows the certificate of an evidence pack', async () => {
    const files = await downloadEvidencePack(team.owner, documentId);
    expect(await checkCopy(files['certificate.pdf'])).toMatchObject({
      verdict: 'signed',
      fileKind: 'certificate',
    });
  });

  it('marks the guest on a copy that they exported', async () => {
    const guest = await createGuest(team);
    const guestCopy = await downloadSignedCopy(guest, await createSignedDocument(team, [guest]));
    expect(await checkCopy(guestCopy)).toMatchObject({ signers: [{ isGuest: true }] });
  });

  it('says for whom a delegate signed', async () => {
    const [, delegate] = team.members;
    const delegatedId = await team.sendDocument([createPlacedStep(signer)]);
    await signer.call('delegateTurn', { documentId: delegatedId, userId: delegate.userId });
    await delegate.act(delegatedId, 'sign');
    expect(await checkCopy(await downloadSignedCopy(team.owner, delegatedId))).toMatchObject({
      signers: [{ fullName: 'Dov Levin', onBehalfOf: { fullName: 'Ada Byron' } }],
    });
  });

  it('does not know an original', async () => {
    expect(await checkCopy(original)).toEqual({ verdict: 'unknown' });
  });

  it('does not know an edited copy', async () => {
    expect(await checkCopy(alterOneByte(copy))).toEqual({ verdict: 'unknown' });
  });

  it('names nobody once a stored signature fails its check', async () => {
    const alteredId = await createSignedDocument(team, [signer]);
    const earlierCopy = await downloadSignedCopy(team.owner, alteredId);
    const [{ id }] = await team.listRecords('signatures', alteredId);
    await server.db.doc(`signatures/${id}`).update({ signedAt: 1 });
    expect(await checkCopy(earlierCopy)).toEqual({ verdict: 'invalid' });
  });
});

describe('a copy that version 1.0.0 exported', () => {
  const oldCopy = Buffer.from('A copy of version 1.0.0');

  beforeAll(async () => {
    const { documentStates } = await loadStore(server, 'format-1.json');
    const { id: documentId, round } = documentStates.find(({ status }) => status === 'completed');
    const id = hashBytes(oldCopy);
    const record = { id, documentId, round, kind: 'signed-copy', exportedAt: server.clock.now() };
    await server.db.doc(`exportedFiles/${id}`).set(record);
  });

  it('is known', async () => {
    expect(await checkCopy(oldCopy)).toMatchObject({ verdict: 'signed' });
  });

  it('reveals no workspace or e-mail address, since its certificate has none', async () => {
    expect(await checkCopy(oldCopy)).toMatchObject({
      workspaceName: null,
      signers: [{ email: null }],
    });
  });
});

describe('a source that has used its checks', () => {
  const source = '203.0.113.9';

  beforeAll(async () => {
    const sourceId = hashSource(server.parts.settings.signInCodeSecret, source);
    await setRemainingQuota(server, COPY_CHECK_LIMIT, sourceId, 1);
    await checkCopy(original, source);
  });

  it('is refused', async () => {
    await expect(checkCopy(copy, source)).rejects.toMatchObject({ code: 'check_source_limit' });
  });

  it('does not block another source', async () => {
    expect(await checkCopy(copy)).toMatchObject({ verdict: 'signed' });
  });
});
