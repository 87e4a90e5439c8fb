import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { canOpenRow } from '../../../core/engine/selectors';
import { hasErrorCode } from '../../../core/errors';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { useDocumentWorkspace } from '../../hooks/document/useDocumentWorkspace';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useMembership } from '../../hooks/useSession';

interface UnavailableDocumentProps {
  documentId: string;
  onAccessGranted: () => void;
}

/** A member can read the document's row, and so learns whom to ask. Anyone else learns nothing. */
export function UnavailableDocument({ documentId, onAccessGranted }: UnavailableDocumentProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, isGuest } = useMembership();
  const source = useLiveRecord('documents', documentId);
  const isReader = source.data && canOpenRow(source.data, userId);
  const isHidden = hasErrorCode(source.error, 'not_found');

  useDocumentWorkspace(source.data?.workspaceId);
  const reportAccess = useEffectEvent(onAccessGranted);
  useEffect(() => {
    if (isReader) reportAccess();
  }, [isReader]);

  return (
    <Loaded source={isHidden ? { ...source, data: null, error: null } : source}>
      {(row) => (
        <EmptyState
          icon={row ? 'lock-closed-outline' : 'search-outline'}
          title={t(row ? 'document.noAccess.title' : 'document.notFound.title')}
          message={
            row
              ? t('document.noAccess.message', { name: row.initiatorName, title: row.title })
              : t(isGuest ? 'guests.notFound' : 'document.notFound.message')
          }
        >
          <Button
            label={t('document.backToInbox')}
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Inbox' })}
          />
        </EmptyState>
      )}
    </Loaded>
  );
}
