import { type MemberMailKind, reserveMemberMail } from './mailQuotas';
import { hashText } from '../../../core/hashing';
import type { Membership } from '../../../core/schemas/workspace';
import { logFailure } from '../logging/logFailure';
import { RecipientRefusedError } from '../mail/recipientRefusal';
import type { StoreContext } from '../server/context';
import type { Mail } from '../server/parts';
import { releaseUses } from '../server/reserveUses';
import { runUnitOfWork } from '../store/runUnitOfWork';

/** One attempt at a queue. Its `store` only reads. */
export interface SendContext extends StoreContext {
  deliveryIds: string[];
  /** Set for notices, of which the same deliveries can make one mail per workspace. */
  workspaceId?: string;
}

/**
 * Past a quota, mail is `delayed` for an invited person and `throttled` for an active member. Every
 * other outcome ends a delivery. A failure that is worth a retry is thrown.
 */
export type SendOutcome = 'sent' | 'refused' | 'delayed' | 'throttled' | 'obsolete';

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

/** Limits the mail to a member, and records a refusal or a delay for Members to show. */
export async function sendMemberMail(
  context: SendContext,
  membership: Membership,
  kind: MemberMailKind,
  mail: Mail,
): Promise<SendOutcome> {
  const { id, status, mailProblem: previousProblem = null } = membership;
  const outcome = await sendWithinQuota(context, membership, kind, mail);

  const mailProblem = outcome === 'sent' ? null : outcome;
  await runUnitOfWork(context, async ({ store }) => {
    if (mailProblem === previousProblem) return;
    const current = await store.get('memberships', id);
    if (current) store.save('memberships', { ...current, mailProblem });
  });
  return outcome === 'delayed' && status === 'active' ? 'throttled' : outcome;
}

async function sendWithinQuota(
  context: SendContext,
  membership: Membership,
  kind: MemberMailKind,
  mail: Mail,
): Promise<'sent' | 'refused' | 'delayed'> {
  const reservations = await reserveMemberMail(context, membership, kind);
  if (!reservations) return 'delayed';
  try {
    return await sendMail(context, mail);
  } catch (error) {
    await releaseUses(context, reservations);
    throw error;
  }
}
