import { expect, it } from 'vitest';

import type { FieldFilter, QuerySpec } from '../../core/queries/querySpec';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const modules = import.meta.glob(['../../core/queries/*.ts', '!**/*.test.ts'], { eager: true });
const builders = Object.values(modules)
  .flatMap(Object.entries)
  .filter(([name]) => name.startsWith('query'));

/** Sets every parameter, so that each optional filter is present. An array serves as a list and as a value. */
const ALL_PARAMETERS = new Proxy({}, { get: () => ['1'] });
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

/** The composite index that one conjunction needs, or null if single-field indexes serve it. */
function getRequiredIndex({ collection, orderBy }: QuerySpec, filters: FieldFilter[]) {
  const equalities = filters.filter(([, operator]) => EQUALITY_OPERATORS.includes(operator));
  const rangeFields = filters
    .filter((filter) => !equalities.includes(filter))
    .map(([field]) => field);
  // Every index ends in the ascending record id.
  const sortFields = [...new Set([...(orderBy ? [orderBy[0]] : []), ...rangeFields])].filter(
    (field) => field !== '__name__' || orderBy?.[1] === 'desc',
  );
  if (sortFields.length === 0 || equalities.length + sortFields.length === 1) return null;

  const order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const fields = [
    ...equalities.map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    ),
    ...sortFields.map((fieldPath) => ({ fieldPath, order })),
  ];
  return { collectionGroup: collection, queryScope: 'COLLECTION', fields };
}

/** Firestore runs each alternative of an OR as a query of its own. */
function listRequiredIndexes(spec: QuerySpec) {
  const conjunctions = spec.anyOf?.map((filter) => [...spec.filters, filter]) ?? [spec.filters];
  return conjunctions.flatMap((filters) => getRequiredIndex(spec, filters) ?? []);
}

/** A field's own override takes precedence over the wildcard of its collection. */
function isExempt(collection: string, field: string): boolean {
  const overrides = fieldOverrides.filter(({ collectionGroup }) => collectionGroup === collection);
  const override =
    overrides.find(({ fieldPath }) => fieldPath === field) ??
    overrides.find(({ fieldPath }) => fieldPath === '*');
  return override?.indexes.length === 0;
}

it.each(builders)('%s has the composite indexes that it needs', (_, buildQuery) => {
  expect(indexes).toEqual(expect.arrayContaining(listRequiredIndexes(buildQuery(ALL_PARAMETERS))));
});

it.each(builders)('%s filters on no field that is exempt from indexing', (_, buildQuery) => {
  const { collection, filters, anyOf = [] } = buildQuery(ALL_PARAMETERS);
  const fields = [...filters, ...anyOf].map(([field]) => field.split('.')[0]);
  expect(fields.filter((field) => isExempt(collection, field))).toEqual([]);
});

it('every composite index serves a query', () => {
  const requiredIndexes = builders.flatMap(([, buildQuery]) =>
    listRequiredIndexes(buildQuery(ALL_PARAMETERS)),
  );
  expect(requiredIndexes).toEqual(expect.arrayContaining(indexes));
});
