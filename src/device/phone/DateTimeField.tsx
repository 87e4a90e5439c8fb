import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useFormat } from '../../hooks/useFormat';
import { useIsLocked } from '../../hooks/useIsLocked';
import type { PressProps } from '../../hooks/usePressHandler';
import { useTheme } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import type { DateTimeFieldProps } from '../dateTimeField';

export function DateTimeField(props: DateTimeFieldProps) {
  return Platform.OS === 'android' ? <AndroidField {...props} /> : <IosField {...props} />;
}

function IosField({ label, mode = 'datetime', value, disabled, onChange }: DateTimeFieldProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const isLocked = useIsLocked();
  // The picker of iOS cannot be empty.
  if (value === null) {
    return (
      <FieldButton
        label={label}
        text={t('common.chooseDate')}
        disabled={disabled}
        onPress={() => onChange(Date.now())}
      />
    );
  }
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={new Date(value)}
      disabled={isLocked || disabled}
      locale={i18n.language}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_, date) => onChange(date.getTime())}
      style={styles.iosPicker}
    />
  );
}

/** Android has no combined picker. The value changes only when both dialogs are confirmed. */
function AndroidField({ label, mode, value, disabled, onChange }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const formatValue = mode === 'date' ? formatDate : formatDateTime;
  const text = value === null ? t('common.chooseDate') : formatValue(value);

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

  function pickValue(): void {
    openDialog('date', new Date(value ?? Date.now()), (date) => {
      if (mode === 'date') onChange(date.getTime());
      else openDialog('time', date, (dateTime) => onChange(dateTime.getTime()));
    });
  }

  return <FieldButton label={label} text={text} disabled={disabled} onPress={pickValue} />;
}

function FieldButton({ label, text, ...pressProps }: PressProps & { label: string; text: string }) {
  return (
    <Button
      {...pressProps}
      label={text}
      aria-label={`${label}: ${text}`}
      icon="calendar-outline"
      variant="secondary"
    />
  );
}

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'flex-start' } });
