import type { CollectionName } from '../collections';

export type FieldFilter = [
  field: string,
  operator: '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains',
  value: unknown,
];

/**
 * A Firestore query as data. The app and the server each translate it for their own SDK, and a
 * test holds each one against `firestore.indexes.json`, which the emulator ignores.
 */
export interface QuerySpec<Name extends CollectionName = CollectionName> {
  collection: Name;
  filters: FieldFilter[];
  /** At least one of these must also match. */
  anyOf?: FieldFilter[];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
}
