import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

interface DayHeadingProps {
  time: number;
  /** The time of the row above, if there is one. */
  previousTime: number | undefined;
  now: number;
}

/** Names the day above its first row, and renders nothing for the others. */
export function DayHeading({ time, previousTime, now }: DayHeadingProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (previousTime !== undefined && differenceInCalendarDays(previousTime, time) === 0) return null;

  const recentDayNames = [t('notices.today'), t('notices.yesterday')];
  return (
    <AppText role="heading" variant="label" isSecondary style={styles.heading}>
      {recentDayNames[differenceInCalendarDays(now, time)] ?? formatDate(time)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
