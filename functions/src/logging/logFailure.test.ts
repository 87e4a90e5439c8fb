import { expect, it } from 'vitest';

import { describeError } from './logFailure';
import { findSensitiveValues, SENSITIVE_VALUES } from '../../../tests/support/sensitiveValues';
import { readSecret } from '../production/settings';

const quotingError = Object.assign(
  new Error(Object.values(SENSITIVE_VALUES).join('\n    at '), { cause: SENSITIVE_VALUES }),
  SENSITIVE_VALUES,
  { code: 'EENVELOPE' },
);

it.each([
  ['an error', quotingError],
  ['an aggregate error', new AggregateError([quotingError])],
  ['a thrown string', SENSITIVE_VALUES.fileUrl],
])('%s is logged without the data that it quotes', (_, error) => {
  expect(findSensitiveValues(JSON.stringify(describeError(error)))).toEqual([]);
});

it('an error is logged with its code and stack frames', () => {
  expect(describeError(quotingError)).toMatchObject({
    code: 'EENVELOPE',
    frames: expect.arrayContaining([expect.stringContaining('logFailure.test.ts')]),
  });
});

it('a missing secret is logged by name', async () => {
  const error = await Promise.resolve({})
    .then((environment) => readSecret(environment, 'FILE_URL_SECRET'))
    .catch((thrown) => thrown);
  expect(describeError(error)).toMatchObject({
    message: expect.stringContaining('FILE_URL_SECRET'),
  });
});
