import type { Notice } from '../../../core/schemas/notice';
import { markAllNoticesRead, markNoticeRead } from '../../services/noticeService';
import { type Action, useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useMemberScope } from '../useSession';

/** Opens the document, or Members, at once. If the read mark cannot be saved, the notice stays unread. */
export function useOpenNotice(notice: Notice): () => void {
  const navigation = useAppNavigation();
  const markRead = useAction(markNoticeRead);
  return () => {
    if (notice.readAt === null) markRead.run(notice.id);
    const { documentId } = notice;
    if (documentId === null) navigation.navigate('Members');
    else navigation.navigate('Document', { documentId });
  };
}

export function useMarkAllRead(): Action {
  const scope = useMemberScope();
  return useAction(() => markAllNoticesRead(scope));
}
