import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { Action } from './useAction';
import { isTransientError } from '../../core/errors';

/**
 * Binds `action` to `form`. Both `run` and `retry` validate the values on screen and pass them to
 * `onSubmit`. An edit clears a refusal, which was about the earlier values.
 */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: Omit<Action, 'run'>,
  onSubmit: (values: Output) => void,
): Action {
  const { watch, handleSubmit } = form;
  const clearRefusal = useEffectEvent(() => {
    if (action.error && !isTransientError(action.error)) action.reset();
  });
  useEffect(() => watch(() => clearRefusal()).unsubscribe, [watch]);

  const submitValues = () => void handleSubmit((values) => onSubmit(values))();
  return { ...action, run: submitValues, retry: submitValues };
}
