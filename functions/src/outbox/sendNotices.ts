import pTimeout from 'p-timeout';

import { reportDelayedMail } from './reportDelayedMail';
import { type SendContext, sendMemberMail, type SendOutcome } from './sendMail';
import { SECOND_MS } from '../../../core/durations';
import { selectCurrentNotices } from '../../../core/engine/currentNotices';
import type { MemberScope } from '../../../core/queries/inbox';
import type { Notice } from '../../../core/schemas/notice';
import type { MessageOfKind } from '../../../core/schemas/outbox';
import { getMembershipId } from '../../../core/schemas/workspace';
import { type NoticeMessages, renderNoticeMail, summarizeNotices } from '../mail/noticeMail';
import type { UnitOfWork } from '../store/UnitOfWork';

const PUSH_TIMEOUT_MS = 10 * SECOND_MS;

/** Whether `notice` asks for a successor who is no longer needed. It has a queue of its own. */
async function isSuccessionSettled(store: UnitOfWork, notice?: Notice): Promise<boolean> {
  if (notice?.type !== 'successor_needed' || !notice.actorId) return false;
  const id = getMembershipId(notice.workspaceId, notice.actorId);
  return (await store.get('formerMembers', id))?.transfer !== null;
}

/** Null if the recipient has left the workspace, or if none of their notices is true any more. */
async function loadDigest(
  { store }: SendContext,
  { workspaceId, userId }: MemberScope,
  queued: MessageOfKind<'notice'>[],
) {
  const documentIds = [...new Set(queued.flatMap(({ notice }) => notice.documentId ?? []))];
  const [user, membership, states] = await Promise.all([
    store.get('users', userId),
    store.get('memberships', getMembershipId(workspaceId, userId)),
    store.getMany('documentStates', documentIds),
  ]);
  if (!membership || (await isSuccessionSettled(store, queued[0]?.notice))) return null;
  // A former member who is now a guest is still addressed by the documents that they were on.
  const readable = queued.filter(({ notice }) => !membership.isGuest || notice.isForGuest);
  const [first, ...rest] = selectCurrentNotices(readable, states);
  if (!first) return null;
  const messages: NoticeMessages = [first, ...rest];
  return { user, membership, states, messages };
}

export async function sendNoticePush(
  context: SendContext,
  recipient: MemberScope,
  queued: MessageOfKind<'notice'>[],
): Promise<SendOutcome> {
  const digest = await loadDigest(context, recipient, queued);
  // Push has no limit, so it reaches only those who have accepted.
  if (!digest?.user || digest.membership.status !== 'active' || !context.pushGateway)
    return 'obsolete';
  const { title, body } = summarizeNotices(digest.user.language, digest.messages);
  await pTimeout(context.pushGateway.send(recipient.userId, title, body), {
    milliseconds: PUSH_TIMEOUT_MS,
  });
  return 'sent';
}

export async function sendNoticeMail(
  context: SendContext,
  recipient: MemberScope,
  queued: MessageOfKind<'notice'>[],
): Promise<SendOutcome> {
  const digest = await loadDigest(context, recipient, queued);
  if (!digest) return 'obsolete';
  const { user, membership, states, messages } = digest;
  // Guests and invited people have no list of notifications, so only mail reaches them.
  const hasNoticeList = membership.status === 'active' && !membership.isGuest;
  if (hasNoticeList && !user?.emailNoticesEnabled) return 'obsolete';

  // Someone who has never signed in gets the initiator's language and time zone.
  const initiatorId = states[0]?.initiator.userId;
  const profile = user ?? (initiatorId ? await context.store.get('users', initiatorId) : null);
  const reader = {
    ...membership,
    language: profile?.language ?? 'en',
    timeZone: profile?.timeZone,
  };
  const mail = renderNoticeMail(context.settings.appUrl, reader, messages);

  const outcome = await sendMemberMail(context, membership, 'notice', mail);
  if (outcome === 'delayed') await reportDelayedMail(context, membership, messages);
  return outcome;
}
