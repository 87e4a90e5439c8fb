import { useMemo } from 'react';

import type { Membership } from '../../../core/schemas/workspace';
import type { Loadable } from '../../types/loadable';
import { useMembers } from '../useMembers';

/** The workspace's members, guests and invited people by user id. A route's user who is absent here has left. */
export type MembersById = ReadonlyMap<string, Membership>;

export function useMembersById(): Loadable<MembersById> {
  const { data: members, error, refetch } = useMembers();
  const data = useMemo(
    () => members && new Map(members.map((member) => [member.userId, member])),
    [members],
  );
  return { data, error, refetch };
}
