import { AppError, isTransientError } from '../../core/errors';
import { DeviceError } from '../device/DeviceError';

const MAX_RETRY_COUNT = 5;

/** An error that has a message for the user. Any other is a bug, and goes to the crash reporter. */
export function isExpectedError(error: unknown): error is AppError | DeviceError {
  return error instanceof AppError || error instanceof DeviceError;
}

/** React Query's `retry` option for work that the user does not wait for. */
export function shouldRetryInBackground(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && isTransientError(error);
}
