import { addBusinessDays } from 'date-fns/addBusinessDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/theme';
import { useDevice } from '../../hooks/useAppParts';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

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
  const { formatDateTime } = useFormat();
  const { DateTimeField } = useDevice();
  const now = useNow();

  if (deadline === null)
    return (
      <Card isList>
        <ListRow
          icon="calendar-outline"
          title={t('route.deadline.add')}
          subtitle={t('route.deadline.hint')}
          trailing={<Icon name="add" size={22} />}
          onPress={() => onChange(getDefaultDeadline(now))}
        />
      </Card>
    );
  return (
    <Card isList>
      <ListRow
        icon="calendar-outline"
        title={t('route.deadline.label')}
        subtitle={formatDateTime(deadline)}
        trailing={
          <IconButton
            icon="close"
            label={t('route.deadline.remove')}
            onPress={() => onChange(null)}
          />
        }
      />
      <View style={styles.field}>
        <DateTimeField label={t('route.deadline.label')} value={deadline} onChange={onChange} />
        {isInPast && <FieldError message={t('errors.deadline_in_past')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
