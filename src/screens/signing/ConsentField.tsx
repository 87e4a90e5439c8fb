import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UnlockFormValues } from '../../../core/schemas/unlockForm';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function ConsentField({ control }: { control: Control<UnlockFormValues> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'hasConsented' });
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        style={styles.checkbox}
      >
        <Icon
          name={field.value ? 'checkbox' : 'square-outline'}
          size={26}
          color={fieldState.error ? colors.danger : colors.primary}
        />
        <AppText variant="label">{t('signing.consent')}</AppText>
      </Touchable>
      {fieldState.error && <FieldError message={t('validation.consentRequired')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
});
