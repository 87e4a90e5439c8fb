import { expect, it } from 'vitest';

import { freeBuffer } from './freeBuffer';

it('empties a large buffer', () => {
  const bytes = Buffer.alloc(1_000_000);
  freeBuffer(bytes);
  expect(bytes).toHaveLength(0);
});

it('leaves memory that another buffer shares', () => {
  const pool = Buffer.alloc(1_000_000);
  freeBuffer(pool.subarray(500_000));
  expect(pool).toHaveLength(1_000_000);
});
