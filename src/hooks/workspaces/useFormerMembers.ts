import { queryFormerMembers } from '../../../core/queries/workspaceRecords';
import type { FormerMember } from '../../../core/schemas/workspace';
import { compareNames } from '../../utils/compareNames';
import { useCompleteList } from '../useCompleteList';
import { useMemberScope } from '../useSession';

/** For admins. Leaves out those whose documents the server has not looked for yet. */
export function useFormerMembers(): FormerMember[] {
  const { data = [] } = useCompleteList(queryFormerMembers(useMemberScope()));
  return data
    .filter(({ transfer, dueAt }) => transfer !== null || dueAt === null)
    .sort((first, second) => compareNames(first.fullName, second.fullName));
}
