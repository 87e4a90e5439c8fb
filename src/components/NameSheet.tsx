import type { ConfirmSheetProps } from './ConfirmSheet';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';
import type { Action } from '../hooks/useAction';
import type { NameForm } from '../hooks/useNameForm';

interface NameSheetProps extends Omit<ConfirmSheetProps, 'onConfirm'> {
  nameForm: NameForm;
  field: Pick<TextFieldProps, 'label' | 'hint' | 'placeholder'>;
  action: Omit<Action, 'run'>;
  /** Runs `action`. An unchanged name only closes the sheet. */
  onSubmit: (name: string) => void;
}

/** Asks for a name. `children` follow its field. */
export function NameSheet({
  nameForm: { form, storedName },
  field,
  onSubmit,
  children,
  ...sheetProps
}: NameSheetProps) {
  function submitName({ name }: { name: string }): void {
    if (name === storedName) sheetProps.onClose();
    else onSubmit(name);
  }

  return (
    <FormSheet {...sheetProps} form={form} onSubmit={submitName}>
      <FormTextField
        {...field}
        control={form.control}
        name="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.handleSubmit(submitName)}
      />
      {children}
    </FormSheet>
  );
}
