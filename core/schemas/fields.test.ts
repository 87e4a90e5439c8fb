import { describe, expect, it } from 'vitest';

import { commentTextSchema, emailSchema, idSchema, titleSchema } from './fields';

describe.each([
  ['a title', titleSchema, 200],
  ['a comment', commentTextSchema, 4000],
])('%s', (_, schema, maxLength) => {
  it(`accepts ${maxLength} characters`, () => {
    expect(schema.parse('я'.repeat(maxLength))).toHaveLength(maxLength);
  });

  it(`refuses ${maxLength + 1} characters`, () => {
    expect(schema.safeParse('я'.repeat(maxLength + 1)).success).toBe(false);
  });

  it('refuses white space alone', () => {
    expect(schema.safeParse(' \u00A0\n').success).toBe(false);
  });

  it('keeps markup and placeholders as they are', () => {
    const text = '<b>{{name}}</b> $t(common.save) =1+1 😀';
    expect(schema.parse(text)).toBe(text);
  });

  it('drops direction overrides, control characters and lone surrogates', () => {
    expect(schema.parse('in\u202Evoi\u0000ce\uD800')).toBe('invoice');
  });
});

it('a title becomes one line in composed form', () => {
  expect(titleSchema.parse(' Е\u0308лка\r\n\u00A0№7 ')).toBe('Ёлка №7');
});

it('a comment keeps its line breaks', () => {
  expect(commentTextSchema.parse('One\r\nTwo\n')).toBe('One\nTwo');
});

describe('an e-mail address', () => {
  it.each([
    [' Dana.Ek@Example.com\n', 'dana.ek@example.com'],
    ["\u200Bo'neil+tax@example.co.uk", "o'neil+tax@example.co.uk"],
    ['Пётр@Пример.рф', 'пётр@пример.рф'],
  ])('normalizes %j', (typed, expected) => {
    expect(emailSchema.parse(typed)).toBe(expected);
  });

  it.each([
    'dana',
    'dana@example',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('refuses %j', (typed) => {
    expect(emailSchema.safeParse(typed).success).toBe(false);
  });
});

it.each(['', 'a/b', '..', '__name__'])('an id cannot be %j', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});
