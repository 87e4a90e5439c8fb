import { useQuery } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KeyForms } from './keyForms';
import { isPasskeySupported } from './passkey';
import { PassphraseField } from './PassphraseField';
import { AppText } from '../../../components/AppText';
import { InlineButton } from '../../../components/InlineButton';

interface NewKeyFieldsProps {
  formControl: KeyForms['newKeyForm'];
  onSubmit: () => void;
}

export function NewKeyFields({ formControl, onSubmit }: NewKeyFieldsProps) {
  const { t } = useTranslation();
  const { control } = useForm({ formControl });
  const { field: passkeyRejection } = useController({ control, name: 'isPasskeyRejected' });
  const passkeySupport = useQuery({ queryKey: ['passkeySupport'], queryFn: isPasskeySupported });
  if (passkeySupport.isPending) return null;

  if (passkeySupport.data && !passkeyRejection.value) {
    return (
      <View>
        <AppText variant="small" isSecondary>
          {t('signing.key.protection.passkey')}
        </AppText>
        <InlineButton
          label={t('signing.passkey.reject')}
          onPress={() => passkeyRejection.onChange(true)}
        />
      </View>
    );
  }

  const fieldProps = { control, autoComplete: 'new-password', onSubmitEditing: onSubmit } as const;
  return (
    <>
      <PassphraseField
        {...fieldProps}
        name="passphrase"
        label={t('signing.passphrase.newLabel')}
        hint={t('signing.passphrase.hint')}
      />
      <PassphraseField
        {...fieldProps}
        name="repeatedPassphrase"
        label={t('signing.passphrase.repeatLabel')}
      />
      <AppText variant="small" isSecondary>
        {t('signing.key.protection.passphrase')}
      </AppText>
    </>
  );
}
