import { type SendContext, sendMail, sendMemberMail, type SendOutcome } from './sendMail';
import type { MessageOfKind } from '../../../core/schemas/outbox';
import { findUser } from '../accounts/accounts';
import { renderInvitationMail } from '../mail/invitationMail';

/** In the invitee's language if they have an account, and otherwise in the inviter's. */
export async function sendInvitationMail(
  context: SendContext,
  message: MessageOfKind<'invitation'>,
): Promise<SendOutcome> {
  const language = (await findUser(context, message.email))?.language ?? message.language;
  const mail = renderInvitationMail(context.settings.appUrl, { ...message, language });
  if (!message.membershipId) return sendMail(context, mail);

  const membership = await context.store.get('memberships', message.membershipId);
  return membership?.status === 'invited'
    ? sendMemberMail(context, membership, 'invitation', mail)
    : 'obsolete';
}
