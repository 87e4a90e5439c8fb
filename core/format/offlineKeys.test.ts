import { expect, it } from 'vitest';

import { toVersion1OfflineKey } from './offlineKeys';
import { queryVisibleFolderDocuments } from '../queries/folders';

it("gives the key under which 1.0.0 saved a folder's list", () => {
  const spec = queryVisibleFolderDocuments({ workspaceId: 'w', userId: 'u', folderId: 'f' });

  expect(JSON.parse(toVersion1OfflineKey(JSON.stringify(spec)))).toEqual({
    collection: 'documents',
    filters: [
      ['workspaceId', '==', 'w'],
      ['folderId', '==', 'f'],
    ],
    anyOf: [
      ['status', 'in', ['under_review', 'signed', 'completed', 'returned', 'declined']],
      ['initiatorId', '==', 'u'],
    ],
    orderBy: ['createdAt', 'desc'],
  });
});
