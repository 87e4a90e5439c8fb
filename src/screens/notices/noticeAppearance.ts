import type { NoticeType } from '../../../core/schemas/notice';
import { type Appearance, ROLE_ICONS, STATUS_APPEARANCE } from '../../constants/documentAppearance';

export const NOTICE_APPEARANCE: Record<NoticeType, Appearance> = {
  approval_required: { tone: 'info', icon: ROLE_ICONS.coordinator },
  signature_required: { tone: 'info', icon: ROLE_ICONS.signer },
  returned: STATUS_APPEARANCE.returned,
  recalled: STATUS_APPEARANCE.returned,
  member_removed: { tone: 'warning', icon: 'person-remove-outline' },
  declined: STATUS_APPEARANCE.declined,
  signed: STATUS_APPEARANCE.signed,
  completed: STATUS_APPEARANCE.completed,
  shared: { tone: 'primary', icon: ROLE_ICONS.observer },
  commented: { tone: 'primary', icon: 'chatbubble-outline' },
  changes_requested: { tone: 'warning', icon: 'chatbubble-ellipses-outline' },
  copy_ready: STATUS_APPEARANCE.signed,
  nudged: { tone: 'info', icon: 'notifications-outline' },
  deadline_soon: { tone: 'warning', icon: 'alarm-outline' },
  deadline_reached: { tone: 'danger', icon: 'alarm-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  integrity_failed: { tone: 'danger', icon: 'warning-outline' },
  filing_rejected: { tone: 'danger', icon: 'business-outline' },
  mail_delayed: { tone: 'warning', icon: 'mail-outline' },
};
