import { useEffect, useEffectEvent, useState } from 'react';

import type { Membership } from '../../../core/schemas/workspace';
import type { Action } from '../useAction';
import { useCall } from '../useCall';
import { useMembers } from '../useMembers';
import { useMembership } from '../useSession';

/** Invites the address that `run` receives, and reports the guest once the members' listener has them. */
export function useGuestInvitation(onInvited: (guest: Membership) => void): Action<string> {
  const { workspaceId } = useMembership();
  const [invitedEmail, setInvitedEmail] = useState<string>();
  const invitation = useCall('inviteMember', {
    onSuccess: (_output, { email }) => setInvitedEmail(email),
  });
  const guest = useMembers().data?.find(({ email }) => email === invitedEmail);

  const reportGuest = useEffectEvent(onInvited);
  useEffect(() => {
    if (guest) reportGuest(guest);
  }, [guest]);

  return {
    ...invitation,
    run: (email) => invitation.run({ workspaceId, email, role: 'member', isGuest: true }),
  };
}
