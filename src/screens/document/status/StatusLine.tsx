import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findPendingParticipant,
  isAwaitingAction,
  isOverdue,
  listPendingParticipants,
} from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Chip, StatusChip } from '../../../components/Chip';
import { FILING_APPEARANCE } from '../../../constants/documentAppearance';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useMemberScope } from '../../../hooks/useSession';
import { formatNames } from '../../../utils/formatNames';

export function StatusLine({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormat();
  const { userId } = useMemberScope();
  const now = useNow();
  const isLate = isOverdue(state, now);

  function describeProgress(): string | null {
    if (state.status === 'draft') return t('document.status.draft');
    if (state.completesAt !== null)
      return t('document.status.completesAt', { time: formatDateTime(state.completesAt) });
    if (state.pendingSince === null) return null;

    const duration = formatDuration(now - state.pendingSince);
    const role = findPendingParticipant(state, userId)?.role;
    if (role === 'signer') return t('document.status.needsMySignature', { duration });
    if (role === 'coordinator') return t('document.status.needsMyApproval', { duration });
    const names = listPendingParticipants(state).map(({ fullName }) => fullName);
    return t('document.status.heldBy', { names: formatNames(t, names), duration });
  }

  const progress = describeProgress();
  return (
    <View style={styles.line}>
      <StatusChip status={state.status} />
      {state.isArchived && <Chip icon="archive-outline" label={t('document.status.archived')} />}
      {state.filingStatus && (
        <Chip
          {...FILING_APPEARANCE[state.filingStatus]}
          label={t(`common.filingStatus.${state.filingStatus}`)}
        />
      )}
      {state.deadline !== null && isAwaitingAction(state) && (
        <Chip
          icon={isLate ? 'alert-circle-outline' : 'calendar-outline'}
          tone={isLate ? 'danger' : 'neutral'}
          label={t(isLate ? 'document.status.overdue' : 'document.status.due', {
            duration: formatDuration(Math.abs(state.deadline - now)),
          })}
        />
      )}
      {progress !== null && (
        <AppText variant="small" isSecondary>
          {progress}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
