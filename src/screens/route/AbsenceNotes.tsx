import { useTranslation } from 'react-i18next';

import { previewAbsences } from '../../../core/engine/absences';
import type { RoutePlan } from '../../../core/schemas/route';
import { Callout } from '../../components/Callout';
import type { MembersById } from '../../hooks/route/useMembersById';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useMemberScope } from '../../hooks/useSession';

interface AbsenceNotesProps {
  steps: RoutePlan;
  members: MembersById;
  isConfidential: boolean;
}

/** Who on the route is away, and whether their deputy will get the turn. */
export function AbsenceNotes({ steps, members, isConfidential }: AbsenceNotesProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const now = useNow();
  const { userId: initiatorId } = useMemberScope();
  const absences = previewAbsences(steps, [...members.values()], {
    initiatorId,
    isConfidential,
    now,
  });
  return absences.map(({ member, until, deputy }) => (
    <Callout
      key={member.userId}
      tone={deputy ? 'primary' : 'warning'}
      icon="airplane-outline"
      title={t('continuity.absence.routeTitle', {
        name: member.fullName,
        date: formatShortDate(until, now),
      })}
      message={
        deputy
          ? t('continuity.absence.routeDeputy', { name: deputy.fullName })
          : t('continuity.absence.routeNoDeputy')
      }
    />
  ));
}
