import { loadQuotas } from './storageQuota';
import type { CallHandler } from '../server/context';
import { requireAdmin } from '../workspaces/memberships';

export const getStorageUsage: CallHandler<'getStorageUsage'> = async (context) => {
  const { workspaceId } = context.input;
  await requireAdmin(context, workspaceId);
  const { workspaceQuota, creatorQuota } = await loadQuotas(context, workspaceId);
  const { usedBytes, limitBytes, freeBytes } = workspaceQuota;
  return { usedBytes, limitBytes, freeBytes: Math.min(freeBytes, creatorQuota.freeBytes) };
};
