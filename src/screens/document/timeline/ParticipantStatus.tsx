import { useTranslation } from 'react-i18next';

import { isAwaitingAction } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import type { Participant } from '../../../../core/schemas/route';
import { getMembershipId } from '../../../../core/schemas/workspace';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { MailProblemLabel } from '../../../components/MailProblemLabel';
import { type Appearance, STATUS_APPEARANCE } from '../../../constants/documentAppearance';
import { useFormat } from '../../../hooks/useFormat';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import { useMembership } from '../../../hooks/useSession';

const STATE_APPEARANCE: Record<Exclude<Participant['state'], 'waiting'>, Appearance> = {
  pending: STATUS_APPEARANCE.under_review,
  approved: { tone: 'success', icon: 'checkmark-circle-outline' },
  signed: STATUS_APPEARANCE.signed,
  returned: STATUS_APPEARANCE.returned,
  declined: STATUS_APPEARANCE.declined,
};

export function ParticipantStatus({
  participant,
  state,
}: {
  participant: Participant;
  state: DocumentState;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { isGuest, workspaceId } = useMembership();
  if (participant.role === 'observer') return null;
  if (participant.state === 'waiting')
    return (
      <Chip
        label={t(
          isAwaitingAction(state) ? 'document.timeline.waiting' : 'document.timeline.skipped',
        )}
      />
    );

  return (
    <>
      <Chip
        {...STATE_APPEARANCE[participant.state]}
        label={t(`document.timeline.${participant.state}`)}
      />
      {participant.state === 'pending' && state.pendingSince !== null && (
        <AppText variant="caption" isSecondary>
          {t('document.timeline.since', { time: formatDateTime(state.pendingSince) })}
        </AppText>
      )}
      {participant.changesRequestedAt !== undefined && participant.state === 'pending' && (
        <AppText variant="caption">
          {t('guests.requestChanges.timeline', {
            time: formatDateTime(participant.changesRequestedAt),
          })}
        </AppText>
      )}
      {participant.isGuest && participant.state === 'pending' && !isGuest && (
        <GuestMailProblem membershipId={getMembershipId(workspaceId, participant.userId)} />
      )}
    </>
  );
}

/** Only mail tells a guest of their turn, so the route shows when it has not gone out. */
function GuestMailProblem({ membershipId }: { membershipId: string }) {
  const { data: guest } = useLiveRecord('memberships', membershipId);
  return guest && <MailProblemLabel member={guest} />;
}
