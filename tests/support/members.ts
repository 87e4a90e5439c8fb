import type { Team } from './team';
import { getMembershipId, type Membership } from '../../core/schemas/workspace';
import type { ServerHandle, UserClient } from '../../dev/client/UserClient';

type Member = Pick<Membership, 'userId' | 'fullName' | 'email'>;

interface Workspace {
  server: ServerHandle;
  workspaceId: string;
  owner: UserClient;
}

/** Writes active memberships directly to the database, which saves two calls and a mail for each. */
export async function insertMemberships(
  { server, workspaceId, owner }: Workspace,
  members: Member[],
): Promise<void> {
  if (members.length === 0) return;
  const batch = server.db.batch();
  for (const member of members) {
    const membership: Membership = {
      ...member,
      id: getMembershipId(workspaceId, member.userId),
      workspaceId,
      workspaceName: 'Test workspace',
      position: null,
      role: 'member',
      isGuest: false,
      status: 'active',
      inviterName: owner.profile.fullName,
      inviterId: owner.userId,
      mailProblem: null,
      createdAt: server.clock.now(),
    };
    batch.create(server.db.collection('memberships').doc(membership.id), membership);
  }
  await batch.commit();
}

/** Adds members named "Colleague <n>", who cannot sign in. */
export function seedMembers(team: Team, memberCount: number): Promise<void> {
  const members = Array.from({ length: memberCount }, (_, index) => ({
    userId: `colleague${index + 1}`,
    fullName: `Colleague ${index + 1}`,
    email: `colleague${index + 1}@example.com`,
  }));
  return insertMemberships(team, members);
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
