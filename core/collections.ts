import type { z } from 'zod';

import { accountCollections } from './schemas/account';
import { auditCollections } from './schemas/auditEvent';
import { documentCollections } from './schemas/document';
import { exportCollections } from './schemas/exportedFile';
import { fileCollections } from './schemas/file';
import { filingCollections } from './schemas/filing';
import { folderCollections } from './schemas/folder';
import { noticeCollections } from './schemas/notice';
import { outboxCollections } from './schemas/outbox';
import { requestCollections } from './schemas/request';
import { routeCollections } from './schemas/route';
import { savedRouteCollections } from './schemas/savedRoute';
import { searchCollections } from './schemas/searchEntry';
import { signingCollections } from './schemas/signature';
import { workspaceCollections } from './schemas/workspace';

/** Each top-level Firestore collection, with the schema of its records. */
export const collections = {
  ...accountCollections,
  ...auditCollections,
  ...documentCollections,
  ...exportCollections,
  ...fileCollections,
  ...filingCollections,
  ...folderCollections,
  ...noticeCollections,
  ...outboxCollections,
  ...requestCollections,
  ...routeCollections,
  ...savedRouteCollections,
  ...searchCollections,
  ...signingCollections,
  ...workspaceCollections,
};

export type CollectionName = keyof typeof collections;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof collections)[Name]> & {
  id: string;
};

/** A record together with the collection that it belongs in. */
export type CollectionRecord = {
  [Name in CollectionName]: { collection: Name; record: RecordOf<Name> };
}[CollectionName];
