import { Filter, type Firestore, type Query } from 'firebase-admin/firestore';

import type { QuerySpec } from '../../../core/queries/querySpec';

export function toAdminQuery(
  db: Firestore,
  { collection, filters, anyOf, orderBy }: QuerySpec,
): Query {
  let query: Query = db.collection(collection);
  for (const filter of filters) query = query.where(...filter);
  if (anyOf) query = query.where(Filter.or(...anyOf.map((filter) => Filter.where(...filter))));
  return orderBy ? query.orderBy(...orderBy) : query;
}
