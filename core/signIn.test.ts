import { describe, expect, it } from 'vitest';

import { findSignInEmail, findSignInToken, getSignInLink, parseCodeInput } from './signIn';

describe('parseCodeInput', () => {
  it.each(['123 456', '123-456', ' 123456\n', '123\u00A0456', '１２３４５６', 'Code: 123456'])(
    'reads %j as the clean code',
    (text) => {
      expect(parseCodeInput(text)).toBe('123456');
    },
  );

  it('replaces typed digits with a whole pasted code', () => {
    expect(parseCodeInput('98012345', '98')).toBe('012345');
  });

  it('ignores a seventh digit', () => {
    expect(parseCodeInput('1234567', '123456')).toBe('123456');
  });
});

describe('a sign-in link', () => {
  const link = getSignInLink('https://app.example.com', 'dana+work@example.com', 'a-B_3');

  it('keeps a plus sign in the address', () => {
    expect(findSignInEmail(link)).toBe('dana+work@example.com');
  });

  it('sends neither its address nor its token to the web server', () => {
    const { pathname, search } = new URL(link);
    expect(pathname + search).toBe('/sign-in/link');
  });

  it('gives its token', () => {
    expect(findSignInToken(link)).toBe('a-B_3');
  });

  it('gives its token from inside a mail filter’s redirect URL', () => {
    expect(
      findSignInToken(`https://filter.example.com/?url=${encodeURIComponent(link)}&id=1`),
    ).toBe('a-B_3');
  });
});
