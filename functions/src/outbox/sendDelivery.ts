import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../../core/durations';
import type { Delivery, MessageOfKind } from '../../../core/schemas/outbox';
import type { User } from '../../../core/schemas/user';
import { getMembershipId } from '../../../core/schemas/workspace';
import { getAccountId } from '../accounts/accounts';
import { renderInvitationMail } from '../mail/invitationMail';
import { renderNewKeyMail } from '../mail/newKeyMail';
import { type NoticeMessages, renderNoticeMail, summarizeNotices } from '../mail/noticeMail';
import type { StoreContext } from '../server/context';
import type { Mail, ServerParts } from '../server/parts';
import { UnitOfWork } from '../store/UnitOfWork';

const PUSH_TIMEOUT_MS = 10 * SECOND_MS;

/** Reads the recipient at each attempt, so a retry respects a removal, a deletion or a changed setting. */
export async function sendDelivery(parts: ServerParts, delivery: Delivery): Promise<void> {
  const context = { ...parts, store: new UnitOfWork(parts.db) };
  if (delivery.channel === 'push') return sendPush(context, delivery);

  const mail = await createMail(context, delivery);
  const messageId = `<${delivery.id}@${new URL(parts.settings.appUrl).hostname}>`;
  if (mail) await parts.mailer.send({ ...mail, messageId });
}

async function sendPush(context: StoreContext, delivery: Delivery): Promise<void> {
  const readable = await loadReadableNotices(context, delivery);
  if (!readable || !context.pushGateway) return;
  const { title, body } = summarizeNotices(readable.user.language, readable.messages);
  await pTimeout(context.pushGateway.send(readable.user.id, title, body), {
    milliseconds: PUSH_TIMEOUT_MS,
  });
}

async function createMail(context: StoreContext, delivery: Delivery): Promise<Mail | null> {
  const { appUrl } = context.settings;
  const [message] = delivery.messages;
  switch (message.kind) {
    case 'notice': {
      const readable = await loadReadableNotices(context, delivery);
      if (!readable?.user.emailNoticesEnabled) return null;
      return renderNoticeMail(appUrl, readable.user, readable.messages);
    }
    case 'invitation':
      return createInvitationMail(context, message);
    case 'new_key': {
      const user = await context.store.get('users', message.userId);
      return user && renderNewKeyMail(appUrl, user, message);
    }
  }
}

/** The recipient, and those of the notices whose workspace they still belong to. Null if there are none. */
async function loadReadableNotices(
  { store }: StoreContext,
  delivery: Delivery,
): Promise<{ user: User; messages: NoticeMessages } | null> {
  const noticeMessages = delivery.messages.filter((message) => message.kind === 'notice');
  const userId = noticeMessages[0]?.notice.userId;
  if (!userId) return null;

  const membershipIds = noticeMessages.map(({ notice }) =>
    getMembershipId(notice.workspaceId, userId),
  );
  const [user, memberships] = await Promise.all([
    store.get('users', userId),
    store.getMany('memberships', [...new Set(membershipIds)]),
  ]);
  const workspaceIds = memberships
    .filter(({ status }) => status === 'active')
    .map(({ workspaceId }) => workspaceId);
  const [first, ...rest] = noticeMessages.filter(({ notice }) =>
    workspaceIds.includes(notice.workspaceId),
  );
  return user && first ? { user, messages: [first, ...rest] } : null;
}

/** In the invitee's language if they have an account, and otherwise in the inviter's. */
async function createInvitationMail(
  { store, settings }: StoreContext,
  message: MessageOfKind<'invitation'>,
): Promise<Mail> {
  const account = await store.get('accounts', getAccountId(message.email));
  const invitee = account && (await store.get('users', account.userId));
  const language = invitee?.language ?? message.language;
  return renderInvitationMail(settings.appUrl, { ...message, language });
}
