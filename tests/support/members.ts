import type { Team } from './team';
import { getMembershipId, type Membership } from '../../core/schemas/workspace';

/** Writes active memberships named "Colleague <n>" directly to the database. They cannot sign in. */
export async function seedMembers(
  { server, workspaceId }: Team,
  memberCount: number,
): Promise<void> {
  const batch = server.db.batch();
  for (let index = 1; index <= memberCount; index++) {
    const userId = `colleague${index}`;
    const membership: Membership = {
      id: getMembershipId(workspaceId, userId),
      workspaceId,
      workspaceName: 'Test workspace',
      userId,
      fullName: `Colleague ${index}`,
      position: null,
      email: `${userId}@example.com`,
      role: 'member',
      isGuest: false,
      status: 'active',
      inviterName: null,
      createdAt: server.clock.now(),
    };
    batch.create(server.db.collection('memberships').doc(membership.id), membership);
  }
  await batch.commit();
}

export async function readMembership(
  { server, workspaceId }: Team,
  { userId }: { userId: string },
) {
  const snapshot = await server.db
    .collection('memberships')
    .doc(getMembershipId(workspaceId, userId))
    .get();
  return snapshot.data() as Membership | undefined;
}
