import { expect, it } from 'vitest';
import { z } from 'zod';

import { collections } from '../../core/collections';
import { FORMAT_VERSION } from '../../core/schemas/document';
import { readStore } from '../stores/loadStore';

/** These records describe a document's owner, who is never a guest. */
const UNWRITTEN_FIELDS = ['formerMembers.isGuest', 'uncheckedOwners.isGuest'];

function listFieldNames(schema: z.ZodObject | z.ZodUnion<readonly z.ZodObject[]>): string[] {
  return schema instanceof z.ZodUnion
    ? schema.options.flatMap(listFieldNames)
    : Object.keys(schema.shape);
}

it('the store of the current format version has every field of every collection', async () => {
  const { store } = await readStore(`format-${FORMAT_VERSION}.json`);

  const missingFields = Object.entries(collections).flatMap(([name, schema]) =>
    listFieldNames(schema)
      .filter((field) => !store[name]?.some((record) => field in record))
      .map((field) => `${name}.${field}`),
  );

  expect(missingFields).toEqual(UNWRITTEN_FIELDS);
});
