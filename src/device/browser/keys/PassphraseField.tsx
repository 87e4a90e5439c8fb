import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';

export function PassphraseField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values, Values>>,
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'signing.passphrase.hide' : 'signing.passphrase.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
