import { assertThat } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { StorageCharge, StorageUsage } from '../../../core/schemas/file';
import type { StoreContext } from '../server/context';

async function loadUsage({ store }: StoreContext, id: string): Promise<StorageUsage> {
  return { usedBytes: 0, limitBytes: null, ...(await store.get('storageUsage', id)), id };
}

async function loadQuota(context: StoreContext, id: string, defaultLimitBytes: number) {
  const usage = await loadUsage(context, id);
  const limitBytes = usage.limitBytes ?? defaultLimitBytes;
  return { ...usage, limitBytes, freeBytes: Math.max(limitBytes - usage.usedBytes, 0) };
}

/** A file counts against the quota of its workspace, and that of the person who created the workspace. */
export async function loadQuotas(context: StoreContext, workspaceId: string) {
  const workspace = await context.store.get('workspaces', workspaceId);
  assertThat(workspace, 'not_found', `Workspace ${workspaceId} does not exist`);
  const [workspaceQuota, creatorQuota] = await Promise.all([
    loadQuota(context, `workspace_${workspaceId}`, LIMITS.workspaceStorageBytes),
    loadQuota(context, `creator_${workspace.createdBy}`, LIMITS.creatorStorageBytes),
  ]);
  return { workspaceQuota, creatorQuota, usageIds: [workspaceQuota.id, creatorQuota.id] };
}

/** Stages the charge for a new file, or refuses it. */
export async function reserveStorage(
  context: StoreContext,
  workspaceId: string,
  byteCount: number,
): Promise<StorageCharge> {
  const { workspaceQuota, creatorQuota, usageIds } = await loadQuotas(context, workspaceId);
  assertThat(
    byteCount <= workspaceQuota.freeBytes,
    'workspace_storage_limit',
    `byteCount ${byteCount} exceeds the workspace's ${workspaceQuota.freeBytes} free bytes`,
  );
  assertThat(
    byteCount <= creatorQuota.freeBytes,
    'creator_storage_limit',
    `byteCount ${byteCount} exceeds the creator's ${creatorQuota.freeBytes} free bytes`,
  );
  await addUsage(context, usageIds, byteCount);
  return { byteCount, usageIds };
}

/** A negative `byteCount` frees storage. */
export async function addUsage(
  context: StoreContext,
  usageIds: string[],
  byteCount: number,
): Promise<void> {
  for (const usage of await Promise.all(usageIds.map((id) => loadUsage(context, id))))
    context.store.save('storageUsage', { ...usage, usedBytes: usage.usedBytes + byteCount });
}
