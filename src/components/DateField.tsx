import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { SPACE } from '../constants/theme';
import type { DateTimeFieldProps } from '../device/dateTimeField';
import { useDevice } from '../hooks/useAppParts';

/** A labelled calendar date, chosen with the device's own picker. */
export function DateField({ error, ...props }: DateTimeFieldProps & { error?: string }) {
  const { DateTimeField } = useDevice();
  return (
    <View style={styles.field}>
      <AppText variant="label">{props.label}</AppText>
      <DateTimeField {...props} mode="date" />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
