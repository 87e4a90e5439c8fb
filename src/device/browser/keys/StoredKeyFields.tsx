import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { KeyForms } from './keyForms';
import { readEncryptedKey } from './keyStorage';
import { PassphraseField } from './PassphraseField';
import { InlineButton } from '../../../components/InlineButton';

interface StoredKeyFieldsProps {
  userId: string;
  formControl: KeyForms['unlockForm'];
  onSubmit: () => void;
  onDiscardKey: () => void;
}

export function StoredKeyFields({
  userId,
  formControl,
  onSubmit,
  onDiscardKey,
}: StoredKeyFieldsProps) {
  const { t } = useTranslation();
  const { control } = useForm({ formControl });
  const { data: encryptedKey } = useQuery({
    queryKey: ['encryptedKey', userId],
    queryFn: () => readEncryptedKey(userId),
  });
  if (!encryptedKey) return null;
  if ('credentialId' in encryptedKey)
    return <InlineButton label={t('signing.passkey.lost')} onPress={onDiscardKey} />;

  return (
    <View>
      <PassphraseField
        control={control}
        name="passphrase"
        label={t('signing.passphrase.label')}
        autoComplete="current-password"
        autoFocus
        onSubmitEditing={onSubmit}
      />
      <InlineButton label={t('signing.passphrase.forgot')} onPress={onDiscardKey} />
    </View>
  );
}
