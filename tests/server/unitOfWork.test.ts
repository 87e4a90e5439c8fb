import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { createScratchProjectId } from '../../dev/server/serveFunctions';
import { getAdminDb } from '../../dev/stack/adminApp';
import { UnitOfWork } from '../../functions/src/store/UnitOfWork';

const db = getAdminDb(createScratchProjectId());
afterAll(() => db.terminate());
afterEach(() => vi.restoreAllMocks());

async function createRecord() {
  const reference = db.collection('folderNames').doc();
  const { writeTime } = await reference.set({ id: reference.id, workspaceId: 'first' });
  return { reference, id: reference.id, writeTime };
}

async function readAndRequire(id: string): Promise<UnitOfWork> {
  const store = new UnitOfWork(db);
  await store.get('folderNames', id);
  store.requireUnchanged('folderNames', id);
  return store;
}

describe('look-ups', () => {
  it('that run concurrently share one request', async () => {
    const { id } = await createRecord();
    const store = new UnitOfWork(db);
    const requests = vi.spyOn(db, 'getAll');

    const records = await Promise.all([store.get('folders', id), store.get('folderNames', id)]);

    expect(records).toEqual([null, { id, workspaceId: 'first' }]);
    expect(requests).toHaveBeenCalledOnce();
  });

  it('of one record give the version that the commit depends on', async () => {
    const { reference, id } = await createRecord();
    const store = await readAndRequire(id);
    await reference.update({ workspaceId: 'second' });
    expect(await store.get('folderNames', id)).toEqual({ id, workspaceId: 'first' });
  });
});

describe('requireUnchanged', () => {
  it('fails the commit after an update', async () => {
    const { reference, id } = await createRecord();
    const store = await readAndRequire(id);
    await reference.update({ workspaceId: 'second' });
    await expect(store.commit()).rejects.toThrow();
  });

  it('fails the commit after a deletion', async () => {
    const { reference, id } = await createRecord();
    const store = await readAndRequire(id);
    await reference.delete();
    await expect(store.commit()).rejects.toThrow();
  });

  it('fails the commit after the creation of a record that was absent', async () => {
    const store = await readAndRequire('absent');
    await db.doc('folderNames/absent').set({ id: 'absent', workspaceId: 'first' });
    await expect(store.commit()).rejects.toThrow();
  });

  it('lets concurrent commits pass, and keeps the update time', async () => {
    const { reference, id, writeTime } = await createRecord();
    const stores = [await readAndRequire(id), await readAndRequire(id)];
    for (const store of stores) await store.commit();
    expect((await reference.get()).updateTime).toEqual(writeTime);
  });

  it('keeps a write that was staged for the same record', async () => {
    const { reference, id } = await createRecord();
    const store = await readAndRequire(id);
    store.save('folderNames', { id, workspaceId: 'second' });
    store.requireUnchanged('folderNames', id);
    await store.commit();
    expect((await reference.get()).get('workspaceId')).toBe('second');
  });
});
