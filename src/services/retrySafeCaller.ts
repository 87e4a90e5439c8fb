import { randomUUID } from 'expo-crypto';

import { callServer } from './callService';
import type { CallInput, CallName, CallOutput } from '../../core/contracts';
import { isTransientError } from '../../core/errors';

/**
 * Returns a function that calls the server with a `requestId`. While a call's outcome is unknown,
 * the same input gets the same id, so a retry after a lost reply takes effect once.
 */
export function createRetrySafeCaller() {
  const unresolvedRequestIds = new Map<string, string>();

  return async function sendCall<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallOutput<Name>> {
    const key = JSON.stringify([name, input]);
    const requestId = unresolvedRequestIds.get(key) ?? randomUUID();
    unresolvedRequestIds.delete(key);
    try {
      return await callServer(name, { ...input, requestId });
    } catch (error) {
      if (isTransientError(error)) unresolvedRequestIds.set(key, requestId);
      throw error;
    }
  };
}
