import { logger } from 'firebase-functions/logger';

/** An error whose message names only settings, and so may be logged. */
export class SettingsError extends Error {}

/** Leaves out the message, in which a library, mail server or push vendor may quote user data. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  const {
    name,
    message,
    stack = '',
    code,
    responseCode,
  } = error as Error & Record<string, unknown>;
  const frames = stack.replace(message, '').match(/(?<=^ +at ).+/gm);
  return {
    name,
    code,
    responseCode,
    frames,
    ...(error instanceof SettingsError && { message }),
    ...(error instanceof AggregateError && { errors: error.errors.map(describeError) }),
  };
}

/** The only way in which the server logs. `message` and `fields` hold ids and counts, never user data. */
export function logFailure(
  message: string,
  { error, ...fields }: Record<string, unknown> = {},
): void {
  logger.write({
    severity: 'ERROR',
    message,
    ...fields,
    ...(error !== undefined && { error: describeError(error) }),
  });
}
