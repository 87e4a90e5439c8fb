import { DAY_MS, HOUR_MS } from '../../../core/durations';
import type { Reservation } from '../../../core/schemas/request';
import type { Membership } from '../../../core/schemas/workspace';
import type { StoreContext } from '../server/context';
import type { Quota } from '../server/rateLimit';
import { releaseUses, tryReserveUse } from '../server/reserveUses';
import { INVITEE_MAIL_QUOTA } from '../workspaces/invitationLimits';

// Notices share the mail provider's daily limit with sign-in codes.

export type MemberMailKind = 'invitation' | 'notice';

/** Per person, from all the workspaces that they have joined. */
export const MEMBER_MAIL_QUOTA: Quota = { name: 'memberMail', maxCount: 500, windowMs: DAY_MS };

/**
 * What a person still gets past that quota. Per workspace creator, because workspaces cost nothing,
 * and so that one company's mail cannot hold back another's.
 */
const DIGEST_QUOTA: Quota = { name: 'memberDigests', maxCount: 1, windowMs: HOUR_MS };

/**
 * For all the workspaces that were created from one source, because accounts cost nothing either.
 * The workspace decides, since a reminder or a removal's mail belongs to no request.
 */
export const SOURCE_NOTICE_MAIL_QUOTA: Quota = {
  name: 'sourceNoticeMail',
  maxCount: 5000,
  windowMs: DAY_MS,
};

/** Counts one mail to a member against each of its quotas. Null if the mail must wait. */
export async function reserveMemberMail(
  context: StoreContext,
  membership: Membership,
  kind: MemberMailKind,
): Promise<Reservation[] | null> {
  const recipientUse = await reserveRecipientQuota(context, membership);
  if (!recipientUse) return null;
  // `inviteMember` has counted an invitation against the source of its call.
  if (kind === 'invitation') return [recipientUse];

  const sourceUse = await reserveSourceQuota(context, membership.workspaceId);
  if (sourceUse) return [recipientUse, sourceUse];
  await releaseUses(context, [recipientUse]);
  return null;
}

async function reserveRecipientQuota(
  context: StoreContext,
  { id, status, userId, workspaceId }: Membership,
): Promise<Reservation | null> {
  if (status === 'invited') return tryReserveUse(context, INVITEE_MAIL_QUOTA, id);

  const dailyUse = await tryReserveUse(context, MEMBER_MAIL_QUOTA, userId);
  if (dailyUse) return dailyUse;
  const workspace = await context.store.get('workspaces', workspaceId);
  return workspace && tryReserveUse(context, DIGEST_QUOTA, `${workspace.createdBy}_${userId}`);
}

/** A workspace of format version 1 has no recorded source, and counts as one of its own. */
async function reserveSourceQuota(
  context: StoreContext,
  workspaceId: string,
): Promise<Reservation | null> {
  const source = await context.store.get('workspaceSources', workspaceId);
  return tryReserveUse(context, SOURCE_NOTICE_MAIL_QUOTA, source?.sourceId ?? workspaceId);
}
