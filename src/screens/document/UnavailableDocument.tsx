import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessRequest } from './AccessRequest';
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

/** A member can read the document's row, and can request access. Anyone else learns nothing. */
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

  const backButton = (
    <Button
      label={t('document.backToInbox')}
      variant="secondary"
      onPress={() => navigation.popTo('Tabs', { screen: 'Inbox' })}
    />
  );
  // A reader's document is about to load.
  const visibleRow = isReader ? undefined : source.data;
  return (
    <Loaded
      source={isHidden ? { ...source, data: null, error: null } : { ...source, data: visibleRow }}
    >
      {(row) =>
        row ? (
          <AccessRequest row={row}>{backButton}</AccessRequest>
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('document.notFound.title')}
            message={t(isGuest ? 'guests.notFound' : 'document.notFound.message')}
          >
            {backButton}
          </EmptyState>
        )
      }
    </Loaded>
  );
}
