import { execaNode } from 'execa';

import { DEMO_USERS } from './demoUsers';
import { resolveFromRoot } from '../../scripts/paths';
import { getAdminDb } from '../stack/adminApp';

/** Fills the demo workspace, unless an earlier start has. */
export async function seedDemoWorkspace(): Promise<void> {
  const emails = Object.values(DEMO_USERS).map(({ email }) => email);
  const demoUsers = await getAdminDb().collection('users').where('email', 'in', emails).get();
  if (!demoUsers.empty) return;

  console.log('Filling the demo workspace…');
  await runSeedProcess();
}

/** A process of its own keeps the server's log lines out of the terminal. */
export async function runSeedProcess(emailPrefix = ''): Promise<void> {
  await execaNode(resolveFromRoot('dev/demo/runSeed.ts'), [emailPrefix], {
    nodeOptions: ['--import', 'tsx'],
    stdout: 'ignore',
    stderr: 'inherit',
  });
}
