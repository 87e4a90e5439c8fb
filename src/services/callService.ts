import { type FunctionsError, httpsCallableFromURL } from 'firebase/functions';

import { getBackend, waitForIdToken } from './backend';
import { createConnectionError } from './networkService';
import type { CallInput, CallKind, CallName, CallOutput } from '../../core/contracts';
import { getCallPath } from '../../core/contracts/callPaths';
import { SECOND_MS } from '../../core/durations';
import { AppError, isErrorCode } from '../../core/errors';

const CALL_TIMEOUT_MS = 20 * SECOND_MS;

type CallRequest<Name extends CallName> = CallInput<Name> &
  (CallKind<Name> extends 'mutation' ? { requestId: string } : unknown);

/** Each refusal by our server carries a code. A failure without one means that no reply of ours arrived. */
export function toServerError(details: unknown): AppError {
  const code = (details as { code?: unknown } | null | undefined)?.code;
  return isErrorCode(code) ? new AppError(code) : createConnectionError();
}

/** Rejects only with an `AppError`. */
export async function callServer<Name extends CallName>(
  name: Name,
  request: CallRequest<Name>,
): Promise<CallOutput<Name>> {
  const { functions, settings } = getBackend();
  const callable = httpsCallableFromURL<unknown, CallOutput<Name>>(
    functions,
    `${settings.functionsUrl}/${getCallPath(name)}`,
    { timeout: CALL_TIMEOUT_MS },
  );
  try {
    await waitForIdToken();
    return (await callable(request)).data;
  } catch (error) {
    const { code, details } = error as FunctionsError;
    // The platform itself answers 429, with no details, when every instance is full.
    if (code === 'functions/resource-exhausted' && !details)
      throw new AppError('server_busy', `The platform refused call "${name}" with status 429`);
    throw toServerError(details);
  }
}
