import { useMutation } from '@tanstack/react-query';

import { useIdempotentCaller } from './useIdempotentCaller';
import type { CallInput, CallName } from '../../core/contracts';
import { shouldRetryInBackground } from '../utils/errorHandling';

/** A call that the user does not wait for. It retries by itself, and takes effect once. */
export function useBackgroundCall<Name extends CallName>(
  name: Name,
): (input: CallInput<Name>) => void {
  const sendCall = useIdempotentCaller();
  return useMutation({
    mutationFn: (input: CallInput<Name>) => sendCall(name, input),
    retry: shouldRetryInBackground,
  }).mutate;
}
