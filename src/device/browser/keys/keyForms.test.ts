import { expect, it } from 'vitest';

import { createKeyForms, submitForm } from './keyForms';

function submitNewPassphrase(passphrase: string, repeatedPassphrase = passphrase) {
  const { newKeyForm } = createKeyForms();
  newKeyForm.reset({ isPasskeyRejected: true, passphrase, repeatedPassphrase });
  return submitForm(newKeyForm);
}

it.each(['        ', 'a      b'])('refuses "%s" as a new passphrase', async (passphrase) => {
  expect(await submitNewPassphrase(passphrase)).toBeNull();
});

it('refuses a new passphrase that differs from its repetition', async () => {
  expect(await submitNewPassphrase('green tea', 'green pea')).toBeNull();
});

it('keeps the spaces of a new passphrase', async () => {
  expect(await submitNewPassphrase('green tea')).toMatchObject({ passphrase: 'green tea' });
});
