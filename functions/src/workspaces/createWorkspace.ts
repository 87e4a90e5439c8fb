import { toPerson } from '../../../core/schemas/user';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';

export const createWorkspace: CallHandler<'createWorkspace'> = async ({
  input,
  caller,
  store,
  clock,
}) => {
  const workspaceId = store.createId('workspaces');
  const createdAt = clock.now();
  store.save('workspaces', { id: workspaceId, name: input.name, createdBy: caller.id, createdAt });
  store.save('memberships', {
    ...toPerson(caller),
    id: getMembershipId(workspaceId, caller.id),
    workspaceId,
    workspaceName: input.name,
    email: caller.email,
    role: 'admin',
    status: 'active',
    inviterName: null,
    createdAt,
  });
  return { workspaceId };
};
