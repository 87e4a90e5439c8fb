import { DAY_MS } from '../../../core/durations';
import { LIMITS } from '../../../core/limits';
import { getAccountId } from '../accounts/accounts';
import type { CallerContext, CallSource } from '../server/context';
import { consumeRateLimit, type Quota, type RateLimit } from '../server/rateLimit';

const INVITER_LIMIT: RateLimit = {
  name: 'invitations',
  maxCount: LIMITS.invitationsPerDay,
  windowMs: DAY_MS,
  errorCode: 'invitation_limit',
};

/** Per source, because accounts cost nothing. */
export const SOURCE_INVITATION_LIMIT: RateLimit = {
  name: 'sourceInvitations',
  maxCount: 500,
  windowMs: DAY_MS,
  errorCode: 'invitation_source_limit',
};

/** Per source and address, because workspaces cost nothing either. */
const SOURCE_INVITEE_LIMIT: RateLimit = {
  ...SOURCE_INVITATION_LIMIT,
  name: 'sourceInvitee',
  maxCount: 20,
};

/** Per workspace and address: mail to someone who has not accepted. Past it, the mail waits. */
export const INVITEE_MAIL_QUOTA: Quota = { name: 'inviteeMail', maxCount: 10, windowMs: DAY_MS };

/** No limit is shared between sources, so nobody can stop another's invitations. */
export async function consumeInvitationLimits(
  context: CallerContext & CallSource,
  email: string,
): Promise<void> {
  const { caller } = context;
  const sourceId = context.getSourceId();
  await consumeRateLimit(context, INVITER_LIMIT, caller.id);
  await consumeRateLimit(context, SOURCE_INVITEE_LIMIT, `${sourceId}_${getAccountId(email)}`);
  await consumeRateLimit(context, SOURCE_INVITATION_LIMIT, sourceId);
}
