import { DAY_MS, HOUR_MS } from '../../../core/durations';
import type { Membership } from '../../../core/schemas/workspace';
import type { StoreContext } from '../server/context';
import { type Quota, tryConsumeQuota } from '../server/rateLimit';
import { INVITEE_MAIL_QUOTA } from '../workspaces/invitationLimits';

// Notices share the mail provider's daily limit with sign-in codes.

/** Per person, from all the workspaces that they have joined. */
export const MEMBER_MAIL_QUOTA: Quota = { name: 'memberMail', maxCount: 500, windowMs: DAY_MS };

/**
 * What a person still gets past that quota. Per workspace creator, because workspaces cost nothing,
 * and so that one company's mail cannot hold back another's.
 */
const DIGEST_QUOTA: Quota = { name: 'memberDigests', maxCount: 1, windowMs: HOUR_MS };

type QuotaUse = [quota: Quota, subjectId: string];

/** Counts one mail to a member, and resolves to the use that was counted. Null if the mail must wait. */
export async function consumeMailQuota(
  context: StoreContext,
  { id, status, userId, workspaceId }: Membership,
): Promise<QuotaUse | null> {
  if (status === 'invited') return tryConsumeUse(context, [INVITEE_MAIL_QUOTA, id]);

  const dailyUse = await tryConsumeUse(context, [MEMBER_MAIL_QUOTA, userId]);
  if (dailyUse) return dailyUse;
  const workspace = await context.store.get('workspaces', workspaceId);
  return workspace && tryConsumeUse(context, [DIGEST_QUOTA, `${workspace.createdBy}_${userId}`]);
}

async function tryConsumeUse(context: StoreContext, use: QuotaUse): Promise<QuotaUse | null> {
  return (await tryConsumeQuota(context, ...use)) ? use : null;
}
