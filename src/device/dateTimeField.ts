export interface DateTimeFieldProps {
  label: string;
  /** With "date", only the local calendar date of the value counts. Defaults to "datetime". */
  mode?: 'date' | 'datetime';
  /** Milliseconds since the Unix epoch, or null for an empty field. */
  value: number | null;
  disabled?: boolean;
  onChange: (value: number) => void;
  /** For a field that is typed in: its text has become empty or incomplete. */
  onClear?: () => void;
  onBlur?: () => void;
}
