import { createContext, use } from 'react';

import type { MemberScope } from '../../core/queries/inbox';
import type { User } from '../../core/schemas/user';
import type { Membership } from '../../core/schemas/workspace';

export interface Session {
  user: User;
  /** Active memberships and open invitations. */
  memberships: Membership[];
  /** The membership of the selected workspace. */
  membership: Membership | undefined;
  /** Reads the profile and the memberships again, after the rules have refused a read. */
  recheckAccess: () => void;
}

/** Null while nobody is signed in. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

export function useMembership(): Membership {
  const { membership } = useSession();
  if (!membership) throw new Error('useMembership requires a selected workspace');
  return membership;
}

export function useMemberScope(): MemberScope {
  const { workspaceId, userId } = useMembership();
  return { workspaceId, userId };
}
