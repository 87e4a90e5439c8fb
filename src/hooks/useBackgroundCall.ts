import { useMutation } from '@tanstack/react-query';

import { useIdempotentCaller } from './useIdempotentCaller';
import type { CallInput, CallName } from '../../core/contracts';
import { isTransientError } from '../../core/errors';

const MAX_RETRY_COUNT = 5;

/** A call that the user does not wait for. It retries by itself, and takes effect once. */
export function useBackgroundCall<Name extends CallName>(
  name: Name,
): (input: CallInput<Name>) => void {
  const sendCall = useIdempotentCaller();
  return useMutation({
    mutationFn: (input: CallInput<Name>) => sendCall(name, input),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  }).mutate;
}
