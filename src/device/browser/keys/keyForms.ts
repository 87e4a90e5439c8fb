import { zodResolver } from '@hookform/resolvers/zod';
import { createFormControl, type FieldValues, type UseFormHandleSubmit } from 'react-hook-form';
import { z } from 'zod';

import { LIMITS } from '../../../../core/limits';

const unlockSchema = z.object({ passphrase: z.string().min(1, 'required') });

function isLongEnough(passphrase: string): boolean {
  return passphrase.replace(/\s/g, '').length >= LIMITS.passphraseMinLength;
}

const newKeySchema = z
  .object({
    /** Set when the owner declines a passkey, or their authenticator turns out to have no PRF. */
    isPasskeyRejected: z.boolean(),
    passphrase: z.string().refine(isLongEnough, 'passphraseTooShort'),
    repeatedPassphrase: z.string(),
  })
  .refine(({ passphrase, repeatedPassphrase }) => repeatedPassphrase === passphrase, {
    path: ['repeatedPassphrase'],
    error: 'passphraseMismatch',
  });

/** The forms outlive their fields, which unmount while a sheet asks for a sign-in code. */
export function createKeyForms() {
  return {
    unlockForm: createFormControl({
      resolver: zodResolver(unlockSchema),
      defaultValues: { passphrase: '' },
    }).formControl,
    newKeyForm: createFormControl({
      resolver: zodResolver(newKeySchema),
      defaultValues: { isPasskeyRejected: false, passphrase: '', repeatedPassphrase: '' },
    }).formControl,
  };
}

export type KeyForms = ReturnType<typeof createKeyForms>;

/** Resolves to the form's values, or to null if it now shows validation errors. */
export function submitForm<Values extends FieldValues>(form: {
  handleSubmit: UseFormHandleSubmit<Values>;
}): Promise<Values | null> {
  return new Promise((resolve, reject) => {
    form
      .handleSubmit(resolve, () => resolve(null))()
      .catch(reject);
  });
}
