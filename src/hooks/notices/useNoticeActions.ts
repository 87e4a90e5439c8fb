import { useTranslation } from 'react-i18next';

import type { Notice } from '../../../core/schemas/notice';
import { markAllNoticesRead, markNoticeRead } from '../../services/noticeService';
import { showToast } from '../../stores/toastStore';
import { type Action, useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useCall } from '../useCall';
import { useErrorToast } from '../useErrorMessage';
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

/** The share that answers an access request. It marks the request's notice read. */
export function useRequestedShare(notice: Notice) {
  const { t } = useTranslation();
  const markRead = useAction(markNoticeRead);
  return useCall('shareDocument', {
    onSuccess() {
      showToast(t('continuity.access.shared'));
      markRead.run(notice.id);
    },
    onError: useErrorToast(),
  });
}

export function useMarkAllRead(): Action {
  const scope = useMemberScope();
  return useAction(() => markAllNoticesRead(scope));
}
