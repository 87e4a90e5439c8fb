import { randomUUID } from 'node:crypto';

import { alterStoredFile } from '../../dev/client/alterStoredFile';
import { getStackServer, readDocumentState } from '../../dev/client/UserClient';
import { signInDemoUsers } from '../../dev/demo/buildDemoWorkspace';
import type { DemoUserKey } from '../../dev/demo/demoDocument';
import { runSeedProcess } from '../../dev/demo/seedDemoWorkspace';

/** A copy of the demo workspace with its own accounts, which one test is free to change. */
export async function createDemoCopy() {
  const emailPrefix = `${randomUUID().slice(0, 8)}.`;
  await runSeedProcess(emailPrefix);

  const server = getStackServer();
  const users = await signInDemoUsers(server, emailPrefix);
  const { docs: rows } = await server.db
    .collection('documents')
    .where('readerIds', 'array-contains', users.accountant.userId)
    .get();
  const workspaceId: string = rows[0].get('workspaceId');

  function getDocumentId(titlePart: string): string {
    const row = rows.find((candidate) => candidate.get('title').includes(titlePart));
    if (!row) throw new Error(`No demo document has "${titlePart}" in its title`);
    return row.id;
  }

  return {
    users,
    getDocumentId,
    getDocumentPath: (titlePart: string) => `/documents/${getDocumentId(titlePart)}`,
    getOpenOptions: (userKey: DemoUserKey, path = '/') => ({
      user: users[userKey],
      workspaceId,
      path,
    }),
    async alterFile(titlePart: string) {
      const { file } = await readDocumentState(server, getDocumentId(titlePart));
      await alterStoredFile(server.db, file.fileId);
    },
  };
}
