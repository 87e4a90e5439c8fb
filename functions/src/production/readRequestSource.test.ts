import { expect, it } from 'vitest';

import { readRequestSource } from './readRequestSource';

it.each([
  ['the only entry', '203.0.113.7', '203.0.113.7'],
  ['the last entry, not one that the caller sent', '198.51.100.1, x,203.0.113.7', '203.0.113.7'],
  ['the IPv4 form of a mapped address', '::ffff:203.0.113.7', '203.0.113.7'],
  ['the network of an IPv6 address', '2001:db8:a:b:1:2:3:4', '2001:db8:a::'],
  ['an entry that is no IP address, unchanged', '198.51.100.1, unknown', 'unknown'],
])('the source is %s', (_, header, source) => {
  expect(readRequestSource({ 'x-forwarded-for': header })).toBe(source);
});
