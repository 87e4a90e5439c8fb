import type { NoticeType } from '../../../core/schemas/notice';
import type { Delivery, OutboxMessage } from '../../../core/schemas/outbox';
import type { ServerParts } from '../server/parts';

/** These need no action and end no document. */
const NOTICE_TYPES_WITHOUT_MAIL: NoticeType[] = ['shared', 'commented'];

export function listChannels(
  { pushGateway }: ServerParts,
  message: OutboxMessage,
): Delivery['channel'][] {
  if (message.kind !== 'notice') return ['mail'];
  const channels: Delivery['channel'][] = [];
  if (!NOTICE_TYPES_WITHOUT_MAIL.includes(message.notice.type)) channels.push('mail');
  if (pushGateway) channels.push('push');
  return channels;
}
