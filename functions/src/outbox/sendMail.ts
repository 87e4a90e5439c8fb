import { hashText } from '../../../core/hashing';
import type { Membership } from '../../../core/schemas/workspace';
import { logFailure } from '../logging/logFailure';
import { RecipientRefusedError } from '../mail/recipientRefusal';
import type { StoreContext } from '../server/context';
import type { Mail } from '../server/parts';
import { countUses, tryConsumeQuota } from '../server/rateLimit';
import { runUnitOfWork } from '../store/runUnitOfWork';
import { INVITEE_MAIL_QUOTA } from '../workspaces/invitationLimits';

/** One attempt at a queue. Its `store` only reads. */
export interface SendContext extends StoreContext {
  deliveryIds: string[];
  /** Set for notices, of which the same deliveries can make one mail per workspace. */
  workspaceId?: string;
}

/** Each outcome but `delayed` ends a delivery. A failure that is worth a retry is thrown. */
export type SendOutcome = 'sent' | 'refused' | 'delayed' | 'obsolete';

export async function sendMail(
  { mailer, settings, deliveryIds, workspaceId = '' }: SendContext,
  mail: Mail,
): Promise<'sent' | 'refused'> {
  // A mailbox drops a repeated Message-ID, so a digest that has grown since a crash needs a new one.
  const localPart = hashText(deliveryIds.join() + workspaceId);
  const messageId = `<${localPart}@${new URL(settings.appUrl).hostname}>`;
  try {
    await mailer.send({ ...mail, messageId });
    return 'sent';
  } catch (error) {
    if (!(error instanceof RecipientRefusedError)) throw error;
    logFailure('Recipient refused', { deliveryId: deliveryIds[0] });
    return 'refused';
  }
}

/** Limits the mail to someone who has not accepted, and records a refusal or a delay for Members to show. */
export async function sendMemberMail(
  context: SendContext,
  { id, status, mailProblem: previousProblem = null }: Membership,
  mail: Mail,
): Promise<SendOutcome> {
  const isInvited = status === 'invited';
  const mustWait =
    isInvited && (await countUses(context, INVITEE_MAIL_QUOTA, id)) >= INVITEE_MAIL_QUOTA.maxCount;
  const outcome = mustWait ? 'delayed' : await sendMail(context, mail);

  const mailProblem = outcome === 'sent' ? null : outcome;
  await runUnitOfWork(context, async (writeContext) => {
    const { store } = writeContext;
    if (isInvited && !mustWait) await tryConsumeQuota(writeContext, INVITEE_MAIL_QUOTA, id);
    if (mailProblem === previousProblem) return;
    const membership = await store.get('memberships', id);
    if (membership) store.save('memberships', { ...membership, mailProblem });
  });
  return outcome;
}
