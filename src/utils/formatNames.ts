import type { TFunction } from 'i18next';

import type { PersonLabel } from '../../core/schemas/user';

const MAX_LISTED_NAME_COUNT = 2;

/** A name as every screen shows it: a guest's or a delegate's is marked. */
export function formatName(t: TFunction, { fullName, isGuest, onBehalfOf }: PersonLabel): string {
  if (onBehalfOf)
    return t('continuity.delegateName', { name: fullName, delegator: onBehalfOf.fullName });
  return isGuest ? t('guests.name', { name: fullName }) : fullName;
}

/** Lists the first names in full, and counts the rest. */
export function formatNames(t: TFunction, names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0
    ? t('document.namesAndOthers', { names: listedNames, otherCount })
    : listedNames;
}
