import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { fetchFileUrl } from '../../dev/client/postCallable';
import type { UserClient } from '../../dev/client/UserClient';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { parseRegister } from '../support/register';
import { createSequentialStep } from '../support/routes';
import { createTeam, createUser, type DraftOptions, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;
let workspaceId: string;
let signer: UserClient;
/** A member who is on no route. */
let bystander: UserClient;
let leaseId: string;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Sam Signer', 'Bea Bystander', 'Dan Deputy'], server);
  ({ workspaceId } = team);
  [signer, bystander] = team.members;
  const guest = await createUser('Greta Ek', server);
  await team.owner.addGuest(workspaceId, guest);

  const parent = await team.owner.call('createFolder', { workspaceId, name: 'Suppliers' });
  const { folderId } = await team.owner.call('createFolder', {
    workspaceId,
    parentId: parent.folderId,
    name: '2026',
  });
  leaseId = await team.sendDocument([createSequentialStep(['signer', signer], ['signer', guest])], {
    title: 'Lease',
    folderId,
  });
  await signer.act(leaseId, 'sign');
  await guest.act(leaseId, 'sign');
});
afterAll(() => server.close());

async function downloadRegister(user: UserClient, text: string) {
  const { url } = await user.call('getRegisterUrl', { workspaceId, text });
  return parseRegister(Buffer.from(await (await fetchFileUrl(url)).arrayBuffer()));
}

function sendToSigner(options: DraftOptions): Promise<string> {
  return team.sendDocument([createSequentialStep(['signer', signer])], options);
}

it('dates a document by its last signature', async () => {
  const [{ participants }] = (await team.readState(leaseId)).steps;
  const signedAt = participants[1].actedAt;

  const range = { signedFrom: signedAt, signedTo: signedAt };
  const { rows } = await bystander.call('searchDocuments', { workspaceId, ...range });

  expect(rows).toMatchObject([{ id: leaseId, signedAt }]);
});

describe('the register', () => {
  it('names the signers to a reader, and marks a guest', async () => {
    expect(await downloadRegister(signer, 'lease')).toMatchObject([
      { 'Signed by': 'Sam Signer, Greta Ek (guest)' },
    ]);
  });

  it('gives any other member the folder and the date signed, but no signer', async () => {
    expect(await downloadRegister(bystander, 'lease')).toMatchObject([
      { Folder: 'Suppliers / 2026', 'Signed (UTC)': expect.any(Date), 'Signed by': null },
    ]);
  });

  it('says for whom a delegate signed', async () => {
    const deputy = team.members[2];
    const documentId = await sendToSigner({ title: 'Proxy' });
    await signer.call('delegateTurn', { documentId, userId: deputy.userId });
    await deputy.act(documentId, 'sign');

    expect(await downloadRegister(signer, 'proxy')).toMatchObject([
      { 'Signed by': 'Dan Deputy for Sam Signer' },
    ]);
  });
});

describe('the list of signed copies', () => {
  const NO_MATCHES = { documents: [], unsignedCount: 0, inaccessibleCount: 0 };

  it('holds a signed document that the caller may open', async () => {
    expect(await signer.call('listSignedCopies', { workspaceId, text: 'lease' })).toMatchObject({
      ...NO_MATCHES,
      documents: [{ id: leaseId, title: 'Lease' }],
    });
  });

  it('only counts one that the caller may not open', async () => {
    expect(await bystander.call('listSignedCopies', { workspaceId, text: 'lease' })).toMatchObject({
      ...NO_MATCHES,
      inaccessibleCount: 1,
    });
  });

  it('only counts one that waits for a coordinator after its last signature', async () => {
    const step = createSequentialStep(['signer', signer], ['coordinator', team.owner]);
    await signer.act(await team.sendDocument([step], { title: 'Order' }), 'sign');

    expect(await signer.call('listSignedCopies', { workspaceId, text: 'order' })).toMatchObject({
      ...NO_MATCHES,
      unsignedCount: 1,
    });
  });

  it('does not count one that became confidential after it was signed', async () => {
    const documentId = await sendToSigner({ title: 'Merger' });
    await signer.act(documentId, 'sign');
    await team.owner.call('setConfidential', { documentId, isConfidential: true });

    const criteria = { workspaceId, text: 'merger', signedFrom: 0 };
    expect(await bystander.call('listSignedCopies', criteria)).toMatchObject(NO_MATCHES);
    expect((await signer.call('listSignedCopies', criteria)).documents).toHaveLength(1);
  });
});
