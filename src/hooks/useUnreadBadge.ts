import { useLiveList } from './useLiveList';
import { useMemberScope } from './useSession';
import { queryUnreadNotices } from '../../core/queries/notices';

const MAX_EXACT_COUNT = 9;

/** The text of the unread badge, or null when everything has been read. */
export function useUnreadBadge(): string | null {
  const { data = [] } = useLiveList(queryUnreadNotices(useMemberScope()), {
    pageSize: MAX_EXACT_COUNT + 1,
    keepOffline: true,
  });
  if (data.length === 0) return null;
  return data.length > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(data.length);
}
