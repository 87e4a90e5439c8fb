import { useMembers } from './useMembers';
import { isColleague, type Membership } from '../../core/schemas/workspace';
import type { Loadable } from '../types/loadable';

/** The data is null if `userId` has left the workspace. The rules refuse this list to a guest. */
export function useColleague(userId: string): Loadable<Membership | null> {
  const { data: members, error, refetch } = useMembers();
  const colleague = members?.find((member) => member.userId === userId && isColleague(member));
  return { data: members && (colleague ?? null), error, refetch };
}
