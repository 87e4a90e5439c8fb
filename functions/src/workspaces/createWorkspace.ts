import { DAY_MS } from '../../../core/durations';
import { LIMITS } from '../../../core/limits';
import { toPerson } from '../../../core/schemas/user';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';
import { consumeRateLimit, type RateLimit } from '../server/rateLimit';

const WORKSPACE_LIMIT: RateLimit = {
  name: 'workspaces',
  maxCount: LIMITS.workspacesPerDay,
  windowMs: DAY_MS,
  errorCode: 'workspace_limit',
};

export const createWorkspace: CallHandler<'createWorkspace'> = async (context) => {
  const { input, caller, store, clock } = context;
  await consumeRateLimit(context, WORKSPACE_LIMIT, caller.id);
  const workspaceId = store.createId('workspaces');
  const createdAt = clock.now();
  store.requireUnchanged('users', caller.id);
  store.save('workspaces', {
    id: workspaceId,
    name: input.name,
    revision: 0,
    createdBy: caller.id,
    createdAt,
  });
  store.save('workspaceSources', { id: workspaceId, sourceId: context.getSourceId() });
  store.save('memberships', {
    ...toPerson(caller),
    id: getMembershipId(workspaceId, caller.id),
    workspaceId,
    workspaceName: input.name,
    email: caller.email,
    role: 'admin',
    isGuest: false,
    status: 'active',
    inviterName: null,
    createdAt,
  });
  return { workspaceId };
};
