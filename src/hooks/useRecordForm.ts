import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

/** A form over a stored record. Fields that the user has not edited follow `storedValues`. */
export function useRecordForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  storedValues: NoInfer<Values>,
) {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    values: storedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const dirtyFields: Partial<Record<string, unknown>> = form.formState.dirtyFields;

  /** The edited top-level fields of `values`. Writing only these keeps changes from other devices. */
  function pickEditedValues(values: Output): Partial<Output> {
    const entries = Object.entries(values).filter(([name]) => isEdited(dirtyFields[name]));
    return Object.fromEntries(entries) as Partial<Output>;
  }

  return { form, hasEdits: isEdited(dirtyFields), pickEditedValues };
}

/** `dirtyState` is a flag, or an object of them for a group of fields. */
function isEdited(dirtyState: unknown): boolean {
  return dirtyState === true || Object.values(dirtyState ?? {}).some(isEdited);
}
