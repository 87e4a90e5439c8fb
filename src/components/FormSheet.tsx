import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import type { Action } from '../hooks/useAction';
import { useFormSubmission } from '../hooks/useFormSubmission';

export interface FormSheetProps<Values extends FieldValues, Output> extends Omit<
  ConfirmSheetProps,
  'onConfirm'
> {
  form: UseFormReturn<Values, unknown, Output>;
  action: Omit<Action, 'run'>;
  /** Runs `action` with the validated values. */
  onSubmit: (values: Output) => void;
}

/** A short form in a sheet. `hasUnsavedInput` is for input that is not a field of `form`. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  action,
  hasUnsavedInput,
  onSubmit,
  ...props
}: FormSheetProps<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmission(form, action, onSubmit);
  return (
    <ConfirmSheet
      {...props}
      action={action}
      hasUnsavedInput={isDirty || hasUnsavedInput}
      onConfirm={submission.run}
    />
  );
}
