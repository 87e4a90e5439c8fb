import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { LIMITS } from '../../core/limits';
import { deleteFolder } from '../../functions/src/folders/deleteFolder';
import { authenticateSession } from '../../functions/src/server/authentication';
import { runUnitOfWork } from '../../functions/src/store/runUnitOfWork';
import { type IsolatedServer, startIsolatedServer } from '../support/isolatedServer';
import { createTeam, type Team } from '../support/team';

let server: IsolatedServer;
let team: Team;

beforeAll(async () => {
  server = await startIsolatedServer();
  team = await createTeam(['Ada', 'Ben'], server);
});
afterAll(() => server.close());

async function createFolder(name: string, parentId: string | null = null): Promise<string> {
  const { workspaceId, members } = team;
  return (await members[0].call('createFolder', { workspaceId, parentId, name })).folderId;
}

async function createDraftInFolder(folderId: string): Promise<string> {
  const details = {
    workspaceId: team.workspaceId,
    title: 'Draft',
    kind: 'other',
    folderId,
  } as const;
  return (await team.members[1].call('createDraft', details)).documentId;
}

async function readFolderName(folderId: string): Promise<string | undefined> {
  return (await server.db.doc(`folders/${folderId}`).get()).get('name');
}

describe('creating a folder', () => {
  it('stops at the depth limit', async () => {
    let parentId: string | null = null;
    for (let depth = 1; depth <= LIMITS.folderDepth; depth++)
      parentId = await createFolder('Nested', parentId);
    await expect(createFolder('Nested', parentId)).rejects.toMatchObject({
      code: 'folder_too_deep',
    });
  });

  it('refuses the name of a sibling, in any letter case', async () => {
    await createFolder('Clients');
    await expect(createFolder(' CLIENTS ')).rejects.toMatchObject({ code: 'folder_name_taken' });
  });

  it('gives one folder when several calls race for one name', async () => {
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => createFolder('Raced')));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('refuses a parent from another workspace', async () => {
    const { workspaceId } = await team.members[0].call('createWorkspace', { name: 'Second' });
    const { folderId } = await team.members[0].call('createFolder', {
      workspaceId,
      name: 'Foreign',
    });
    await expect(createFolder('Child', folderId)).rejects.toMatchObject({
      code: 'folder_not_found',
    });
  });
});

describe('renaming a folder', () => {
  it('frees the old name', async () => {
    await team.members[0].call('renameFolder', {
      folderId: await createFolder('Old'),
      name: 'New',
    });
    expect(await readFolderName(await createFolder('Old'))).toBe('Old');
  });

  it('can change only the letter case', async () => {
    const folderId = await createFolder('vat');
    await team.members[0].call('renameFolder', { folderId, name: 'VAT' });
    expect(await readFolderName(folderId)).toBe('VAT');
  });

  it('refuses the name of a sibling', async () => {
    await createFolder('First');
    const renaming = team.members[0].call('renameFolder', {
      folderId: await createFolder('Second'),
      name: 'first',
    });
    await expect(renaming).rejects.toMatchObject({ code: 'folder_name_taken' });
  });
});

it.each(['renameFolder', 'deleteFolder'] as const)(
  '%s is refused for a member who is neither the creator nor an admin',
  async (name) => {
    const change = team.members[1].call(name, { folderId: await createFolder(name), name: 'Mine' });
    await expect(change).rejects.toMatchObject({ code: 'folder_owner_required' });
  },
);

describe('deleting a folder', () => {
  const NOT_EMPTY = { code: 'folder_not_empty' };

  it('frees its name', async () => {
    await team.members[0].call('deleteFolder', { folderId: await createFolder('Temporary') });
    expect(await readFolderName(await createFolder('Temporary'))).toBe('Temporary');
  });

  it('is refused while it has a subfolder', async () => {
    const folderId = await createFolder('Parent');
    await createFolder('Child', folderId);
    await expect(team.owner.call('deleteFolder', { folderId })).rejects.toMatchObject(NOT_EMPTY);
  });

  it('is refused while it holds the draft of another user', async () => {
    const folderId = await createFolder('Looks empty');
    await createDraftInFolder(folderId);
    await expect(team.owner.call('deleteFolder', { folderId })).rejects.toMatchObject(NOT_EMPTY);
  });

  it('is allowed for an admin once the last document has moved out', async () => {
    const folderId = await createFolder('Emptied');
    await team.members[1].call('moveDocument', { documentId: await createDraftInFolder(folderId) });
    await team.owner.call('deleteFolder', { folderId });
    expect(await readFolderName(folderId)).toBeUndefined();
  });

  it('is refused when a document is added between its check and its commit', async () => {
    const folderId = await createFolder('Contested');
    const session = { userId: team.owner.userId, sessionEpoch: 0, signedInAt: 0 };
    const deletion = runUnitOfWork(server.parts, async (context) => {
      await deleteFolder({
        ...(await authenticateSession(context, session, [])),
        input: { folderId },
      });
      await createDraftInFolder(folderId);
    });
    await expect(deletion).rejects.toMatchObject(NOT_EMPTY);
  });
});
