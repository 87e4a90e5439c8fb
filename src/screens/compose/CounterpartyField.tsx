import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { Pill } from '../../components/Pill';
import { SPACE } from '../../constants/theme';
import { useCounterpartySuggestions } from '../../hooks/compose/useCounterpartySuggestions';
import type { DetailsControl } from '../../hooks/compose/useDetailsForm';

interface CounterpartyFieldProps {
  control: DetailsControl;
  /** Otherwise the search waits for the field's first focus, since many documents name no counterparty. */
  suggestsAtOnce: boolean;
}

export function CounterpartyField({ control, suggestsAtOnce }: CounterpartyFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'counterparty' });
  const [wasFocused, setWasFocused] = useState(false);
  const suggestions = useCounterpartySuggestions(field.value ?? '', suggestsAtOnce || wasFocused);

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="counterparty"
        label={t('compose.fields.counterparty')}
        isOptional
        autoCapitalize="words"
        onFocus={() => setWasFocused(true)}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('compose.suggestions')} style={styles.suggestions}>
          {suggestions.map((name) => (
            <Pill
              key={name}
              label={name}
              icon="time-outline"
              onPress={() => field.onChange(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
