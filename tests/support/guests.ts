import { createUser, type Team } from './team';
import type { UserClient } from '../../dev/client/UserClient';

/** A guest of the team's workspace who has accepted the invitation. */
export async function createGuest(team: Team, fullName = 'Greta Guest'): Promise<UserClient> {
  const guest = await createUser(fullName, team.server);
  await team.owner.addGuest(team.workspaceId, guest);
  return guest;
}
