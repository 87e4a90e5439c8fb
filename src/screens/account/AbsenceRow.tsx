import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsenceSheet } from './AbsenceSheet';
import { findCurrentAbsence } from '../../../core/engine/delegation';
import { ListRow } from '../../components/ListRow';
import { useAbsenceLabel } from '../../hooks/useAbsenceLabel';
import { useColleague } from '../../hooks/useColleague';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useSession';

export function AbsenceRow() {
  const { t } = useTranslation();
  const membership = useMembership();
  const label = useAbsenceLabel()(membership);
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = () => setIsEditing(true);
  return (
    <>
      {label !== null && membership.absence ? (
        <CurrentAbsenceRow
          title={label}
          deputyId={membership.absence.deputyId}
          onPress={openSheet}
        />
      ) : (
        <ListRow
          icon="airplane-outline"
          title={t('continuity.absence.title')}
          subtitle={t('continuity.absence.summary')}
          needsConnection
          onPress={openSheet}
        />
      )}
      {isEditing && <AbsenceSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function CurrentAbsenceRow({
  deputyId,
  ...rowProps
}: {
  deputyId: string;
  title: string;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: deputy } = useColleague(deputyId);

  function describeDeputy(): string | undefined {
    if (deputy === undefined) return undefined;
    return deputy && !findCurrentAbsence(deputy, now)
      ? t('continuity.absence.deputyActs', { name: deputy.fullName })
      : t('continuity.absence.deputyMissing');
  }

  return (
    <ListRow
      {...rowProps}
      icon="airplane"
      tone="warning"
      subtitle={describeDeputy()}
      needsConnection
    />
  );
}
