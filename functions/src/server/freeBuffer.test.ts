import { expect, it } from 'vitest';

import { freeBuffer } from './freeBuffer';

it('empties a large buffer', () => {
  const bytes = Buffer.alloc(1_000_000);
  freeBuffer(bytes);
  expect(bytes).toHaveLength(0);
});

it('leaves the pool of a small buffer intact', () => {
  const [bytes, otherBytes] = [Buffer.from('first'), Buffer.from('second')];
  freeBuffer(bytes);
  expect(otherBytes.toString()).toBe('second');
});
