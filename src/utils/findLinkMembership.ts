import type { LinkRecipient } from '../../core/links';
import type { Membership } from '../../core/schemas/workspace';

/** The membership or invitation that a mailed link was sent for, if it is among the user's. */
export function findLinkMembership(
  memberships: Membership[],
  recipient: LinkRecipient,
): Membership | undefined {
  return memberships.find(
    ({ workspaceId, email }) => workspaceId === recipient.workspaceId && email === recipient.email,
  );
}
