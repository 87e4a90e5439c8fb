import { DAY_MS, HOUR_MS } from '../../../core/durations';
import { LIMITS } from '../../../core/limits';
import type { Quota, RateLimit } from '../server/rateLimit';

export const INVITER_LIMIT: RateLimit = {
  name: 'invitations',
  maxCount: LIMITS.invitationsPerDay,
  windowMs: DAY_MS,
  errorCode: 'invitation_limit',
};

/** Per shard, because accounts cost nothing: 2,000 an hour from all senders together. */
export const SERVICE_INVITATION_LIMIT: RateLimit = {
  name: 'serviceInvitations',
  maxCount: 125,
  windowMs: HOUR_MS,
  errorCode: 'mail_unavailable',
};

/** Per workspace and address: mail to someone who has not accepted. Past it, the mail waits. */
export const INVITEE_MAIL_QUOTA: Quota = { name: 'inviteeMail', maxCount: 10, windowMs: DAY_MS };
