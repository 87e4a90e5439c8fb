import fc from 'fast-check';
import { expect, it } from 'vitest';

import { diffTokens } from './diffTokens';

it('returns edits that turn the old sequence into the new one', () => {
  const idsArbitrary = fc.array(fc.nat(12), { maxLength: 600, size: 'max' });
  const property = fc.property(idsArbitrary, idsArbitrary, (oldIds, newIds) => {
    const patchedIds = [...oldIds];
    for (const { oldStart, oldEnd, newStart, newEnd } of diffTokens(oldIds, newIds).reverse())
      patchedIds.splice(oldStart, oldEnd - oldStart, ...newIds.slice(newStart, newEnd));
    expect(patchedIds).toEqual(newIds);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
