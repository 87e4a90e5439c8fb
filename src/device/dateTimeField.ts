export interface DateTimeFieldProps {
  label: string;
  /** Milliseconds since the Unix epoch. */
  value: number;
  onChange: (value: number) => void;
}
