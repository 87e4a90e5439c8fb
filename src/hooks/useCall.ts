import { type Action, type ActionOptions, useAction } from './useAction';
import { useIdempotentCaller } from './useIdempotentCaller';
import type { CallInput, CallName, CallOutput } from '../../core/contracts';

/** One server call as a user action. */
export function useCall<Name extends CallName>(
  name: Name,
  options?: ActionOptions<CallInput<Name>, CallOutput<Name>>,
): Action<CallInput<Name>> {
  const sendCall = useIdempotentCaller();
  return useAction((input: CallInput<Name>) => sendCall(name, input), options);
}
