import { expect, it } from 'vitest';

import { readSession } from './authentication';

it('exchanging a custom token again does not renew the time of the sign-in', () => {
  const token = { signedInAt: 1000, auth_time: 3000, firebase: { sign_in_provider: 'custom' } };
  expect(readSession(token).signedInAt).toBe(1000);
});
