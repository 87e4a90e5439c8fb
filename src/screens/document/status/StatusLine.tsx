import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findPendingParticipant,
  getContributorIds,
  isAwaitingAction,
  isOverdue,
  listParticipants,
  listPendingParticipants,
} from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Chip, StatusChip } from '../../../components/Chip';
import { FilingChip } from '../../../components/FilingChip';
import { ROLE_ICONS } from '../../../constants/documentAppearance';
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
  const isPastDeadline = isOverdue(state, now);

  function describeProgress(): string | null {
    if (state.status === 'draft') return t('document.status.draft');
    if (state.completesAt !== null)
      return t('document.status.completesAt', { time: formatDateTime(state.completesAt) });
    if (state.status === 'completed') {
      const signers = listParticipants(state).filter(({ role }) => role === 'signer');
      const signerNames = [...new Set(signers.map(({ fullName }) => fullName))];
      return t('document.status.signedBy', { names: formatNames(t, signerNames) });
    }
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
      {state.filingStatus && <FilingChip status={state.filingStatus} />}
      {!getContributorIds(state).includes(userId) && (
        <Chip icon={ROLE_ICONS.observer} label={t('document.status.readOnly')} />
      )}
      {state.deadline !== null && isAwaitingAction(state) && (
        <Chip
          icon={isPastDeadline ? 'alert-circle-outline' : 'calendar-outline'}
          tone={isPastDeadline ? 'danger' : 'neutral'}
          label={t(isPastDeadline ? 'document.status.overdue' : 'document.status.due', {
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
