import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { MINUTE_MS } from '../../core/durations';
import { derivePublicKey, getSigningKeyId } from '../../core/signing/ed25519';
import { verifySignature } from '../../core/signing/verification';
import type { UserClient } from '../../dev/client/UserClient';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createSequentialStep } from '../support/routes';
import { createTeam, createUser, type Team } from '../support/team';

const FURTHER_KEY = { publicKey: derivePublicKey(new Uint8Array(32).fill(9)), deviceName: 'Phone' };

let server: IsolatedServer;
let team: Team;
let signer: UserClient;
let publicKey: string;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Ben Bystander'], server);
});
afterAll(() => server.close());

beforeEach(async () => {
  signer = await createUser('Ada Byron', server);
  publicKey = derivePublicKey(signer.secretKey);
  await signer.registerKey();
});

async function readKey() {
  const id = getSigningKeyId(signer.userId, publicKey);
  return (await server.db.collection('signingKeys').doc(id).get()).data();
}

async function sendToSigner(): Promise<string> {
  await team.owner.addMember(team.workspaceId, signer);
  return team.sendDocument([createSequentialStep(['signer', signer])]);
}

describe('registerKey', () => {
  it('records the consent with the key', async () => {
    expect(await readKey()).toMatchObject({ consentedAt: expect.any(Number), revokedAt: null });
  });

  it('refuses a degenerate key', async () => {
    const key = { ...FURTHER_KEY, publicKey: Buffer.alloc(32).toString('base64') };
    await expect(signer.call('registerKey', key)).rejects.toMatchObject({ code: 'key_invalid' });
  });

  it('shows a further key in the profile', async () => {
    await signer.call('registerKey', FURTHER_KEY);
    const profile = await server.db.collection('users').doc(signer.userId).get();
    expect(profile.get('publicKey')).toBe(FURTHER_KEY.publicKey);
  });

  it('refuses a further key 11 minutes after sign-in', async () => {
    server.clock.advance(11 * MINUTE_MS);
    onTestFinished(() => server.clock.advance(-11 * MINUTE_MS));
    await expect(signer.call('registerKey', FURTHER_KEY)).rejects.toMatchObject({
      code: 'recent_sign_in_required',
    });
  });

  it('does not reactivate a revoked key', async () => {
    await signer.call('revokeKey', { publicKey });
    await expect(signer.call('registerKey', { ...FURTHER_KEY, publicKey })).rejects.toMatchObject({
      code: 'key_revoked',
    });
  });
});

describe('a copy of a stored signature is refused', () => {
  it('from another signer who has registered the same public key', async () => {
    const impostor = await createUser('Mallory', server);
    for (const user of [signer, impostor]) await team.owner.addMember(team.workspaceId, user);
    const documentId = await team.sendDocument([
      createSequentialStep(['signer', signer], ['signer', impostor]),
    ]);
    const input = await signer.prepareAction(documentId, 'sign');
    await signer.call('act', input);
    await impostor.call('registerKey', { publicKey, deviceName: 'Phone' });

    await expect(impostor.call('act', input)).rejects.toMatchObject({ code: 'signature_invalid' });
  });

  it('for the next step of the same signer', async () => {
    const step = createSequentialStep(['signer', team.owner]);
    const input = await team.owner.prepareAction(await team.sendDocument([step, step]), 'sign');
    await team.owner.call('act', input);

    await expect(team.owner.call('act', input)).rejects.toMatchObject({
      code: 'signature_invalid',
    });
  });
});

describe('revokeKey', () => {
  it('makes the server refuse later signatures', async () => {
    const documentId = await sendToSigner();
    await signer.call('revokeKey', { publicKey });
    await expect(signer.act(documentId, 'sign')).rejects.toMatchObject({ code: 'key_revoked' });
  });

  it('leaves earlier signatures valid', async () => {
    const documentId = await sendToSigner();
    await signer.act(documentId, 'sign');
    await signer.call('revokeKey', { publicKey });

    const [signature] = await team.listRecords('signatures', documentId);
    const events = await team.listRecords('auditEvents', documentId);
    const { keys } = await team.owner.call('getSignerKeys', { documentId });
    const evidence = { fileSha256: signature.sha256, keys, events };
    expect(verifySignature(signature, evidence).isValid).toBe(true);
  });

  it('keeps the first date when it is repeated', async () => {
    await signer.call('revokeKey', { publicKey });
    const revokedKey = await readKey();
    await signer.call('revokeKey', { publicKey });
    expect(await readKey()).toEqual(revokedKey);
  });

  it('refuses the key of another person', async () => {
    await expect(team.owner.call('revokeKey', { publicKey })).rejects.toMatchObject({
      code: 'key_unknown',
    });
  });
});

describe('getSignerKeys', () => {
  it('gives only the dates of the key that a departed signer used', async () => {
    const documentId = await sendToSigner();
    await signer.act(documentId, 'sign');
    await signer.call('registerKey', FURTHER_KEY);
    await team.owner.call('removeMember', { workspaceId: team.workspaceId, userId: signer.userId });

    const { createdAt, consentedAt } = await readKey();
    expect(await team.owner.call('getSignerKeys', { documentId })).toEqual({
      keys: [{ userId: signer.userId, publicKey, createdAt, consentedAt, revokedAt: null }],
    });
  });

  it('refuses a member who may not open the document', async () => {
    const documentId = await sendToSigner();
    await expect(team.members[0].call('getSignerKeys', { documentId })).rejects.toMatchObject({
      code: 'document_access_denied',
    });
  });
});
