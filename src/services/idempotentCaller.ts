import { randomUUID } from 'expo-crypto';

import { callServer } from './callService';
import type { CallInput, CallName, CallOutput } from '../../core/contracts';
import { isTransientError } from '../../core/errors';

/**
 * Returns a function that calls the server with a `requestId`. While a call's outcome is unknown,
 * the same `input` repeats the same request, so a retry after a lost reply takes effect once.
 * `createFields` makes what differs in each new request, such as a signature.
 */
export function createIdempotentCaller() {
  const unresolvedFields = new Map<string, { requestId: string }>();

  return async function sendCall<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    createFields?: () => Partial<CallInput<Name>>,
  ): Promise<CallOutput<Name>> {
    const key = JSON.stringify([name, input]);
    const fields = unresolvedFields.get(key) ?? { ...createFields?.(), requestId: randomUUID() };
    unresolvedFields.delete(key);
    try {
      return await callServer(name, { ...input, ...fields });
    } catch (error) {
      if (isTransientError(error)) unresolvedFields.set(key, fields);
      throw error;
    }
  };
}
