import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { SPACE } from '../../constants/theme';
import { useDevice } from '../../hooks/useAppParts';

interface RangeEndFieldProps {
  end: 'from' | 'to';
  /** Null leaves this end of the range open. */
  value: number | null;
  error?: string;
  onChange: (value: number | null) => void;
}

export function RangeEndField({ end, value, error, onChange }: RangeEndFieldProps) {
  const { t } = useTranslation();
  const { DateTimeField } = useDevice();
  const label = t(`search.date.${end}.label`);
  const clearValue = () => onChange(null);
  return (
    <Field
      label={label}
      hint={value === null ? t(`search.date.${end}.open`) : undefined}
      error={error}
    >
      <View style={styles.row}>
        <View style={styles.input}>
          <DateTimeField
            mode="date"
            label={label}
            value={value}
            onChange={onChange}
            onClear={clearValue}
          />
        </View>
        <IconButton
          icon="close"
          label={t(`search.date.${end}.clear`)}
          disabled={value === null}
          onPress={clearValue}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  input: { flex: 1 },
});
