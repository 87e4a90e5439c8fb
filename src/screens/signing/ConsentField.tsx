import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { UnlockFormValues } from '../../../core/schemas/unlockForm';
import { Checkbox } from '../../components/Checkbox';
import { FieldError } from '../../components/FieldError';

/** The field is in a sheet's footer, where large text would otherwise leave no room for the content. */
const MAX_HEIGHT_FRACTION = 0.2;

export function ConsentField({ control }: { control: Control<UnlockFormValues> }) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { field, fieldState } = useController({ control, name: 'hasConsented' });
  return (
    <View>
      <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
        <Checkbox
          label={t('signing.consent')}
          isChecked={field.value}
          hasError={fieldState.invalid}
          onChange={field.onChange}
        />
      </ScrollView>
      {fieldState.invalid && <FieldError message={t('validation.consentRequired')} />}
    </View>
  );
}
