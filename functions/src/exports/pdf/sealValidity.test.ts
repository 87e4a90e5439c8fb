import { beforeEach, expect, it, vi } from 'vitest';

import { createSealer } from './seal';
import { DAY_MS } from '../../../../core/durations';
import { DEV_SEAL_VALIDITY, getDevSealCredentials } from '../../../../dev/server/devSeal';
import { logFailure } from '../../logging/logFailure';

vi.mock('../../logging/logFailure');
beforeEach(() => void vi.clearAllMocks());

const validFrom = DEV_SEAL_VALIDITY.notBefore.getTime();
const validTo = DEV_SEAL_VALIDITY.notAfter.getTime();

it.each([
  ['has expired', validTo + 1],
  ['is not valid yet', validFrom - 1],
])('refuses to seal with a certificate that %s', async (_, sealedAt) => {
  await expect(createSealer(getDevSealCredentials(), sealedAt)).rejects.toMatchObject({
    code: 'seal_expired',
  });
});

it.each([
  [31, 0],
  [29, 1],
])('%i days before the expiry, sealing logs %i errors', async (dayCount, errorCount) => {
  await createSealer(getDevSealCredentials(), validTo - dayCount * DAY_MS);
  expect(logFailure).toHaveBeenCalledTimes(errorCount);
});
