import { addBusinessDays } from 'date-fns/addBusinessDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/theme';
import { useDevice } from '../../hooks/useAppParts';
import { useNow } from '../../hooks/useNow';
import { useIsOffline } from '../../stores/networkStore';

const DEFAULT_BUSINESS_DAY_COUNT = 3;
const DEFAULT_HOUR = 18;

function getDefaultDeadline(now: number): number {
  return setHours(
    startOfDay(addBusinessDays(now, DEFAULT_BUSINESS_DAY_COUNT)),
    DEFAULT_HOUR,
  ).getTime();
}

interface DeadlineCardProps {
  deadline: number | null;
  isInPast: boolean;
  onChange: (deadline: number | null) => void;
}

export function DeadlineCard({ deadline, isInPast, onChange }: DeadlineCardProps) {
  const { t } = useTranslation();
  const { DateTimeField } = useDevice();
  const now = useNow();
  const isOffline = useIsOffline();
  // An incomplete date is no deadline, but the field stays mounted while it is typed in.
  const [clearedDeadline, setClearedDeadline] = useState<number | null>(null);
  const fieldValue = deadline ?? clearedDeadline;

  function clearField(): void {
    setClearedDeadline(fieldValue);
    if (deadline !== null) onChange(null);
  }

  function removeDeadline(): void {
    setClearedDeadline(null);
    onChange(null);
  }

  if (fieldValue === null)
    return (
      <Card isList>
        <ListRow
          icon="calendar-outline"
          title={t('route.deadline.add')}
          subtitle={t('route.deadline.hint')}
          trailing={<Icon name="add" size={22} />}
          needsConnection
          onPress={() => onChange(getDefaultDeadline(now))}
        />
      </Card>
    );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="strong">{t('route.deadline.label')}</AppText>
        <IconButton
          icon="close"
          label={t('route.deadline.remove')}
          needsConnection
          onPress={removeDeadline}
        />
      </View>
      <DateTimeField
        label={t('route.deadline.label')}
        value={fieldValue}
        disabled={isOffline}
        onChange={onChange}
        onClear={clearField}
        onBlur={() => setClearedDeadline(null)}
      />
      {deadline === null && (
        <AppText variant="caption" isSecondary>
          {t('route.deadline.incomplete')}
        </AppText>
      )}
      {isInPast && <FieldError message={t('errors.deadline_in_past')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACE.md,
    marginBottom: -SPACE.md,
  },
});
