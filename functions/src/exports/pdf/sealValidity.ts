import { X509Certificate } from 'node:crypto';

import { DAY_MS } from '../../../../core/durations';
import { AppError } from '../../../../core/errors';
import { logFailure } from '../../logging/logFailure';

const EXPIRY_WARNING_MS = 30 * DAY_MS;

/** Refuses a certificate that is not valid at `sealedAt`, and warns the operator of one that ends soon. */
export function assertSealValid(certificate: Uint8Array, sealedAt: number): void {
  const { validFrom, validTo } = new X509Certificate(certificate);
  if (sealedAt < Date.parse(validFrom) || sealedAt > Date.parse(validTo)) {
    logFailure('The seal certificate is not valid', { validFrom, validTo });
    throw new AppError(
      'seal_expired',
      `sealedAt ${sealedAt} is outside the seal certificate's validity, ${validFrom} to ${validTo}`,
    );
  }
  if (sealedAt + EXPIRY_WARNING_MS > Date.parse(validTo))
    logFailure('The seal certificate expires soon', { validTo });
}
