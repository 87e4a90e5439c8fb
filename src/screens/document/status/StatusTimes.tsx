import { useTranslation } from 'react-i18next';

import { isOverdue, listParticipants } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useTheme } from '../../../hooks/useTheme';

/** The wait and the deadline of a sent document while someone is pending, and when it ended afterwards. */
export function StatusTimes({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime, formatDuration } = useFormat();
  const now = useNow();
  const { interruption, completesAt, pendingSince, deadline } = state;
  const isPastDeadline = isOverdue(state, now);

  function describeTime(): string {
    if (pendingSince !== null)
      return t('document.status.waiting', { duration: formatDuration(now - pendingSince) });
    if (completesAt !== null)
      return t('document.status.completesAt', { time: formatDateTime(completesAt) });
    if (interruption) return formatDateTime(interruption.at);
    const signers = listParticipants(state).filter(({ role }) => role === 'signer');
    return formatDateTime(Math.max(...signers.map(({ actedAt }) => actedAt ?? 0)));
  }

  return (
    <AppText variant="caption" isSecondary>
      {pendingSince !== null && deadline !== null && (
        <AppText variant="badge" color={isPastDeadline ? colors.danger : undefined}>
          {t(isPastDeadline ? 'document.status.overdue' : 'document.status.due', {
            duration: formatDuration(Math.abs(deadline - now)),
          })}
          {' · '}
        </AppText>
      )}
      {describeTime()}
    </AppText>
  );
}
