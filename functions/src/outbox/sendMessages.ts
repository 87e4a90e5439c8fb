import { sendInvitationMail } from './sendInvitationMail';
import { sendMail, type SendOutcome } from './sendMail';
import { sendNoticeMail, sendNoticePush } from './sendNotices';
import type { Delivery } from '../../../core/schemas/outbox';
import { renderNewKeyMail } from '../mail/newKeyMail';
import type { ServerParts } from '../server/parts';
import { UnitOfWork } from '../store/UnitOfWork';

/** Sends the messages of one queue. Each attempt reads the current records, so it sends only what is still true. */
export async function sendMessages(
  parts: ServerParts,
  channel: Delivery['channel'],
  deliveries: Delivery[],
): Promise<SendOutcome> {
  const deliveryIds = deliveries.map(({ id }) => id);
  const context = { ...parts, store: new UnitOfWork(parts.db), deliveryIds };
  const messages = deliveries.flatMap((delivery) => delivery.messages);
  const latest = messages.at(-1);

  switch (latest?.kind) {
    case 'notice': {
      const notices = messages.filter((message) => message.kind === 'notice');
      const send = channel === 'push' ? sendNoticePush : sendNoticeMail;
      return send(context, latest.notice, notices);
    }
    case 'invitation':
      return sendInvitationMail(context, latest);
    case 'new_key': {
      const user = await context.store.get('users', latest.userId);
      return user
        ? sendMail(context, renderNewKeyMail(parts.settings.appUrl, user, latest))
        : 'obsolete';
    }
    case undefined:
      return 'obsolete';
  }
}
