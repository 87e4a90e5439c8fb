import { useTranslation } from 'react-i18next';

import { BarButton } from './BarButton';
import { queryPendingDocuments } from '../../../../core/queries/inbox';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberScope } from '../../../hooks/useSession';
import { getDocumentParams } from '../../../navigation/documentParams';

/** Leads to the most urgent other document that needs the user, or back to the Inbox. */
export function NextDocumentButton({ currentDocumentId }: { currentDocumentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scope = useMemberScope();
  const { data: rows, error } = useLiveList(queryPendingDocuments(scope), { pageSize: 2 });
  const nextRow = rows?.find(({ id }) => id !== currentDocumentId);
  const isLoading = !rows && !error;

  function openNext(): void {
    if (nextRow) navigation.replace('Document', getDocumentParams(nextRow, scope.userId));
    else navigation.popTo('Tabs', { screen: 'Inbox' });
  }

  const label = t(nextRow ? 'document.nextDocument' : 'document.backToInbox');
  return (
    <BarButton
      isMain
      label={isLoading ? t('common.loading') : label}
      icon={nextRow ? 'arrow-forward' : 'file-tray-outline'}
      isBusy={isLoading}
      onPress={openNext}
    />
  );
}
