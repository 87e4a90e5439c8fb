import { HttpsError } from 'firebase-functions/https';

import { AppError, ERROR_STATUSES } from '../../../core/errors';
import { logFailure } from '../logging/logFailure';

/** Every failure carries `details.code`, by which the app tells it from an unreachable server. */
export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    return new HttpsError(ERROR_STATUSES[error.code], error.message, { code: error.code });
  }
  logFailure('Unhandled error', { error });
  return new HttpsError('internal', 'Internal server error', { code: 'server_error' });
}
