import { useTranslation } from 'react-i18next';

import { queryGuestDocuments } from '../../../core/queries/inbox';
import { DocumentList } from '../../components/DocumentList';
import { EmptyState } from '../../components/EmptyState';
import { HeroScreen } from '../../components/HeroScreen';
import { useLiveList } from '../../hooks/useLiveList';
import { useMemberScope, useMembership } from '../../hooks/useSession';

/** All of a guest's documents in one list, with those that are under way first. */
export function GuestInboxScreen() {
  const { t } = useTranslation();
  const { workspaceName } = useMembership();
  const documents = useLiveList(queryGuestDocuments(useMemberScope()), { keepOffline: true });
  return (
    <HeroScreen
      title={t('common.tabs.Inbox')}
      subtitle={t('guests.list.subtitle', { workspaceName })}
      isScrollable={false}
    >
      <DocumentList
        source={documents}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t('guests.list.emptyTitle')}
            message={t('guests.list.emptyMessage', { workspaceName })}
          />
        }
      />
    </HeroScreen>
  );
}
