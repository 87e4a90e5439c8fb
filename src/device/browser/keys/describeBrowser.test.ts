import { expect, it } from 'vitest';

import { describeBrowser } from './describeBrowser';

it.each([
  ['Edge, Windows', 'Mozilla/5.0 (Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0'],
  ['Chrome, Android', 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36'],
  ['Safari, iOS', 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1'],
])('names the device "%s"', (expectedName, userAgent) => {
  expect(describeBrowser(userAgent)).toBe(expectedName);
});
