import type { DateTimeFieldProps } from '../dateTimeField';

export function DateTimeField(_props: DateTimeFieldProps) {
  return null;
}
