import { expect, it } from 'vitest';

import { startFileFixture } from '../support/fileFixture';

const { team, owner } = await startFileFixture();
const { folderId } = await owner.call('createFolder', {
  workspaceId: team.workspaceId,
  name: 'Leases',
});
const details = {
  title: 'Lease',
  kind: 'contract',
  folderId,
  counterparty: 'Harbour Ltd',
} as const;

it.each([
  ['keeps the fields that are absent', { title: 'Sublease' }, { title: 'Sublease' }],
  ['takes a null title and kind as absent', { title: null, kind: null }, {}],
  ['clears the folder with null', { folderId: null }, { folderId: null }],
  ['clears the counterparty with blank text', { counterparty: ' ' }, { counterparty: null }],
])('an update %s', async (_behaviour, input, changes) => {
  const documentId = await team.createDraft(details);
  await owner.call('updateDocument', { documentId, ...input });
  expect(await team.readState(documentId)).toMatchObject({ ...details, ...changes });
});

it('an update that changes nothing logs no event', async () => {
  const documentId = await team.createDraft(details);
  const { auditHead } = await team.readState(documentId);
  await owner.call('updateDocument', { documentId, ...details });
  expect((await team.readState(documentId)).auditHead).toEqual(auditHead);
});
