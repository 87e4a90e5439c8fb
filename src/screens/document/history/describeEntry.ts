import type { TFunction } from 'i18next';

import type { HistoryEntry } from '../../../../core/audit/foldViews';
import { type AuditAction, SYSTEM_USER_ID } from '../../../../core/schemas/auditEvent';
import { formatName, formatNames } from '../../../utils/formatNames';

/** Actions whose detail is a person's own words, shown below the sentence. */
const QUOTED_ACTIONS: AuditAction[] = [
  'sent',
  'approved',
  'returned',
  'declined',
  'recalled',
  'commented',
  'changes_requested',
  'filed',
  'filing_accepted',
  'filing_rejected',
];

export function getEntrySentence(
  t: TFunction,
  { events }: HistoryEntry,
  formatTime: (time: number) => string,
): string {
  const [event] = events;
  const { action, detail } = event;
  const userNames = [
    ...new Set(
      events.map(({ userName, isGuest, onBehalfOf }) =>
        formatName(t, { fullName: userName, isGuest, onBehalfOf }),
      ),
    ),
  ];
  const values = { name: formatNames(t, userNames), detail };
  const isAutomatic = event.userId === SYSTEM_USER_ID;

  if (events.length > 1) return t('document.history.views', { ...values, count: events.length });
  if (action === 'completed' && isAutomatic) return t('document.history.completedAutomatically');
  if (action === 'returned' && isAutomatic)
    return t('document.history.returnedAutomatically', values);
  if (action === 'unshared' && isAutomatic)
    return t('document.history.unsharedAutomatically', values);
  if (action === 'delegated' && isAutomatic)
    return t('document.history.delegatedAutomatically', {
      name: event.onBehalfOf?.fullName,
      detail,
    });
  if (action === 'delegation_ended' && isAutomatic)
    return t('document.history.delegationEndedAutomatically', {
      name: event.onBehalfOf?.fullName,
      detail,
    });
  if (action === 'deadline_changed')
    return detail === null
      ? t('document.history.deadlineRemoved', values)
      : t('document.history.actions.deadline_changed', {
          ...values,
          detail: formatTime(Date.parse(detail)),
        });
  if (action === 'moved' && detail === null) return t('document.history.movedOut', values);
  if (action === 'exported' && detail === 'evidence')
    return t('document.history.exportedEvidence', values);
  return t(`document.history.actions.${action}`, values);
}

export function getEntryQuote({ events: [event] }: HistoryEntry): string | null {
  return event.userId !== SYSTEM_USER_ID && QUOTED_ACTIONS.includes(event.action)
    ? event.detail
    : null;
}
