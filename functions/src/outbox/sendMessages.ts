import { sendInvitationMail } from './sendInvitationMail';
import { type SendContext, sendMail, type SendOutcome } from './sendMail';
import { sendNoticeMail, sendNoticePush } from './sendNotices';
import type { Delivery, MessageOfKind } from '../../../core/schemas/outbox';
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
      return sendNoticesByWorkspace(context, channel, notices);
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

/** A queue has one workspace, but a delivery of format version 1 can mix several. */
async function sendNoticesByWorkspace(
  context: SendContext,
  channel: Delivery['channel'],
  messages: MessageOfKind<'notice'>[],
): Promise<SendOutcome> {
  const send = channel === 'push' ? sendNoticePush : sendNoticeMail;
  const recipients = new Map(messages.map(({ notice }) => [notice.workspaceId, notice.userId]));
  const outcomes: SendOutcome[] = [];
  for (const [workspaceId, userId] of recipients) {
    const queued = messages.filter(({ notice }) => notice.workspaceId === workspaceId);
    outcomes.push(await send({ ...context, workspaceId }, { workspaceId, userId }, queued));
  }
  const unfinished = outcomes.find((outcome) => outcome === 'delayed' || outcome === 'throttled');
  return unfinished ?? outcomes[0] ?? 'obsolete';
}
