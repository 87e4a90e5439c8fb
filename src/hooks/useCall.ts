import { useState } from 'react';

import { type Action, type ActionOptions, useAction } from './useAction';
import type { CallInput, CallName, CallOutput } from '../../core/contracts';
import { createIdempotentCaller } from '../services/idempotentCaller';

/** One server call as a user action. */
export function useCall<Name extends CallName>(
  name: Name,
  options?: ActionOptions<CallInput<Name>, CallOutput<Name>>,
): Action<CallInput<Name>> {
  const [sendCall] = useState(createIdempotentCaller);
  return useAction((input: CallInput<Name>) => sendCall(name, input), options);
}
