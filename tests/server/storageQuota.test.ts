import { FieldValue } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';

import { LIMITS } from '../../core/limits';
import { repeatEveryCommit } from '../support/commits';
import { expectRefusal, original, startFileFixture } from '../support/fileFixture';
import { countOutcomes } from '../support/outcomes';
import { createPdfOfSize } from '../support/pdfKinds';
import { createTeam, type Team } from '../support/team';

const { server } = await startFileFixture();
let team: Team;

beforeEach(async () => {
  team = await createTeam([], server);
});

const uploadOriginal = () => team.createDraft({ bytes: original });
const fetchUsage = () => team.owner.call('getStorageUsage', { workspaceId: team.workspaceId });

function setUsageFields(id: string, fields: object) {
  return server.db.doc(`storageUsage/${id}`).set(fields, { merge: true });
}

function leaveFreeBytes(freeBytes: number) {
  const usedBytes = LIMITS.workspaceStorageBytes - freeBytes;
  return setUsageFields(`workspace_${team.workspaceId}`, { usedBytes });
}

describe('the usage of a workspace', () => {
  it('counts an upload once when its commits are repeated', async () => {
    repeatEveryCommit();
    await uploadOriginal();
    expect(await fetchUsage()).toMatchObject({ usedBytes: original.length });
  });

  it('does not count a refused file', async () => {
    await expectRefusal(team.createDraft({ bytes: Buffer.from('PK') }), 'not_a_pdf');
    expect(await fetchUsage()).toMatchObject({ usedBytes: 0 });
  });

  it("drops once when overlapping runs delete a draft's file", async () => {
    await team.owner.call('deleteDraft', { documentId: await uploadOriginal() });
    await Promise.all([server.runSchedule(), server.runSchedule()]);
    expect(await fetchUsage()).toMatchObject({ usedBytes: 0 });
  });

  it.each([
    ['the schedule', () => server.runSchedule()],
    ['an open', (documentId: string) => team.owner.call('logView', { documentId })],
  ])('counts a file of format version 1 that %s has migrated', async (_cause, migrateDocument) => {
    const documentId = await team.createDraft({ bytes: await createPdfOfSize(1_000_000) });
    const [{ id, chunkCount }] = await team.listRecords('files', documentId);
    await server.db.doc(`files/${id}`).set({ id, documentId, chunkCount, sweepAt: null });
    await server.db.doc(`documentStates/${documentId}`).update({ formatVersion: 1 });
    await setUsageFields(`workspace_${team.workspaceId}`, { usedBytes: FieldValue.delete() });

    await migrateDocument(documentId);
    await Promise.all([server.runSchedule(), server.runSchedule()]);

    expect(await fetchUsage()).toMatchObject({ usedBytes: 1_000_000 });
  });
});

describe('the quota', () => {
  it('refuses a file that is one byte too large, and stores nothing', async () => {
    const documentId = await uploadOriginal();
    await leaveFreeBytes(original.length - 1);
    await expectRefusal(team.owner.uploadFile(documentId, original), 'workspace_storage_limit');
    expect(await team.listRecords('files', documentId)).toHaveLength(1);
  });

  it('admits only those of concurrent uploads that fit', async () => {
    await leaveFreeBytes(2 * original.length);
    expect(await countOutcomes(Array.from({ length: 5 }, uploadOriginal))).toEqual({
      success: 2,
      workspace_storage_limit: 3,
    });
  });

  it('of a creator is shared by their workspaces', async () => {
    const usedBytes = LIMITS.creatorStorageBytes - original.length;
    await setUsageFields(`creator_${team.owner.userId}`, { usedBytes });
    const { workspaceId } = await team.owner.call('createWorkspace', { name: 'Second' });
    await team.createDraft({ workspaceId, bytes: original });

    await expectRefusal(uploadOriginal(), 'creator_storage_limit');
    expect(await fetchUsage()).toMatchObject({ usedBytes: 0, freeBytes: 0 });
  });

  it('keeps a limit that the operator has raised', async () => {
    const limitBytes = 2 * LIMITS.workspaceStorageBytes;
    await leaveFreeBytes(0);
    await setUsageFields(`workspace_${team.workspaceId}`, { limitBytes });
    await uploadOriginal();
    expect(await fetchUsage()).toMatchObject({ limitBytes });
  });
});
