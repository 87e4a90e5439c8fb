export interface DateTimeFieldProps {
  label: string;
  /** With "date", only the local calendar date of the value counts. Defaults to "datetime". */
  mode?: 'date' | 'datetime';
  /** Milliseconds since the Unix epoch. */
  value: number;
  onChange: (value: number) => void;
}
