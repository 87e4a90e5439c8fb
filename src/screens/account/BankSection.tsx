import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivateSectionCard } from './PrivateSectionCard';
import { normalizeDigits } from '../../../core/text';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import type { ProfileForm } from '../../hooks/account/useProfileForm';

const UNMASKED_DIGIT_COUNT = 4;

function maskAccountNumber(accountNumber: string): string {
  const digits = normalizeDigits(accountNumber);
  return digits.slice(-UNMASKED_DIGIT_COUNT).padStart(digits.length, '•');
}

export function BankSection({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const { control, values } = form;
  const accountNumber = values.bank?.accountNumber ?? '';
  const hasAccountNumber = accountNumber !== '';
  const isMasked = hasAccountNumber && !isRevealed;

  function revealEmptyField(): void {
    if (!hasAccountNumber) setIsRevealed(true);
  }

  return (
    <PrivateSectionCard form={form} section="bank" icon="card-outline">
      <FormTextField
        control={control}
        name="bank.bankName"
        label={t('account.bank.bankName')}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="bank.accountNumber"
        label={t('account.bank.accountNumber')}
        hint={t(isMasked ? 'account.bank.maskedHint' : 'account.bank.accountNumberHint')}
        inputMode="numeric"
        autoComplete="off"
        value={isMasked ? maskAccountNumber(accountNumber) : accountNumber}
        readOnly={isMasked}
        onFocus={revealEmptyField}
        trailing={
          hasAccountNumber && (
            <IconButton
              icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
              label={t(isMasked ? 'account.bank.show' : 'account.bank.hide')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      <FormTextField
        control={control}
        name="bank.bankCode"
        label={t('account.bank.bankCode')}
        hint={t('account.bank.bankCodeHint')}
        inputMode="numeric"
        autoComplete="off"
      />
    </PrivateSectionCard>
  );
}
