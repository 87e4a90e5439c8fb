import { Field } from './Field';
import type { DateTimeFieldProps } from '../device/dateTimeField';
import { useDevice } from '../hooks/useAppParts';

/** A labelled calendar date, chosen with the device's own picker. */
export function DateField({ error, ...props }: DateTimeFieldProps & { error?: string }) {
  const { DateTimeField } = useDevice();
  return (
    <Field label={props.label} error={error}>
      <DateTimeField {...props} mode="date" />
    </Field>
  );
}
