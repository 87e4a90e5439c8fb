import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import type { DateTimeFieldProps } from '../dateTimeField';

export function DateTimeField(props: DateTimeFieldProps) {
  return Platform.OS === 'android' ? <AndroidField {...props} /> : <IosField {...props} />;
}

function IosField({ label, mode = 'datetime', value, onChange }: DateTimeFieldProps) {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={new Date(value)}
      locale={i18n.language}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_, date) => onChange(date.getTime())}
      style={styles.iosPicker}
    />
  );
}

/** Android has no combined picker. The value changes only when both dialogs are confirmed. */
function AndroidField({ label, mode, value, onChange }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function openDialog(
    dialogMode: 'date' | 'time',
    initialDate: Date,
    onPicked: (date: Date) => void,
  ): void {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (_, date) => onPicked(date),
      onError: () => showToast(t('errors.unexpected')),
    });
  }

  function pickDateTime(): void {
    openDialog('date', new Date(value), (date) =>
      openDialog('time', date, (dateTime) => onChange(dateTime.getTime())),
    );
  }

  if (mode === 'date') {
    return (
      <Button
        label={formatDate(value)}
        aria-label={`${label}: ${formatDate(value)}`}
        icon="calendar-outline"
        variant="secondary"
        onPress={() => openDialog('date', new Date(value), (date) => onChange(date.getTime()))}
      />
    );
  }
  return (
    <Button
      label={t('route.deadline.change')}
      icon="time-outline"
      variant="secondary"
      onPress={pickDateTime}
    />
  );
}

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'flex-start' } });
