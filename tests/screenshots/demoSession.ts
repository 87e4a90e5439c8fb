import { getStackServer, UserClient } from '../../dev/client/UserClient';
import type { DemoUserKey } from '../../dev/demo/demoDocument';
import { DEMO_USERS } from '../../dev/demo/demoUsers';

/** The `openApp` options of a demo user. All specs share the demo workspace, so they must not change it. */
export async function createDemoSession(userKey: DemoUserKey) {
  const server = getStackServer();
  const user = await UserClient.signIn(server, DEMO_USERS[userKey]);
  const { docs } = await server.db
    .collection('memberships')
    .where('userId', '==', user.userId)
    .get();
  return { user, workspaceId: docs[0].get('workspaceId') as string };
}
