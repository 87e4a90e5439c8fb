import { createPublicKey, verify } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../core/durations';
import { derivePublicKey } from '../../core/signing/ed25519';
import type { UserClient } from '../../dev/client/UserClient';
import type { Evidence } from '../../functions/src/exports/evidence/evidenceSchema';
import { hashBytes } from '../../functions/src/files/hashBytes';
import { createSignedDocument, downloadEvidencePack } from '../support/exports';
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
