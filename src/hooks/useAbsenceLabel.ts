import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';
import { useNow } from './useNow';
import { findCurrentAbsence } from '../../core/engine/delegation';
import type { Membership } from '../../core/schemas/workspace';

/** Gives "Away until 12 Mar" for a member who is away, and null for any other. */
export function useAbsenceLabel(): (member: Membership) => string | null {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const now = useNow();
  return (member) => {
    const absence = findCurrentAbsence(member, now);
    return absence && t('continuity.absence.until', { date: formatShortDate(absence.until, now) });
  };
}
