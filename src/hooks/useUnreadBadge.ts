import { useLiveList } from './useLiveList';
import { useMemberScope } from './useSession';
import { queryUnreadNotices } from '../../core/queries/notices';
import { formatBadgeCount, MAX_BADGE_COUNT } from '../utils/rowCounts';

/** The text of the unread badge, or null when everything has been read. */
export function useUnreadBadge(): string | null {
  const { data = [] } = useLiveList(queryUnreadNotices(useMemberScope()), {
    pageSize: MAX_BADGE_COUNT + 1,
    keepOffline: true,
  });
  return formatBadgeCount(data.length);
}
