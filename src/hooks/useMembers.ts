import { useMemo } from 'react';

import { useCompleteList } from './useCompleteList';
import { useMemberScope } from './useSession';
import { queryWorkspaceMemberships } from '../../core/queries/workspaces';
import type { Membership } from '../../core/schemas/workspace';
import type { PagedLoadable } from '../types/loadable';
import { compareNames } from '../utils/compareNames';

/** The workspace's active and invited members, by name and then by address. */
export function useMembers(): PagedLoadable<Membership> {
  const { data, ...list } = useCompleteList(queryWorkspaceMemberships(useMemberScope()));
  const sorted = useMemo(
    () =>
      data &&
      [...data].sort(
        (first, second) =>
          compareNames(first.fullName, second.fullName) || compareNames(first.email, second.email),
      ),
    [data],
  );
  return { ...list, data: sorted };
}
