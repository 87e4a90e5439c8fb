import { describe, expect, it } from 'vitest';

import { parseExternalLink } from './externalLink';

describe('parseExternalLink', () => {
  it.each([
    ['HTTP://Example.com/terms', 'web', 'example.com'],
    ['https://bank.example@other.example/pay', 'web', 'other.example'],
    ['https://bаnk.example', 'web', 'xn--bnk-6cd.example'],
    ['mailto:legal@example.com?subject=Contract', 'mail', 'legal@example.com'],
  ])('names the real target of %s', (address, kind, target) => {
    expect(parseExternalLink(address)).toMatchObject({ kind, target });
  });

  it.each([
    'javascript:alert(1)',
    'file:///prices.xlsx',
    'data:text/html,x',
    'tel:123',
    'quillane://new',
    'annex.pdf',
    '',
  ])('refuses "%s"', (address) => expect(parseExternalLink(address)).toBeNull());
});
