import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentRow } from '../../../core/schemas/document';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCall } from '../../hooks/useCall';
import { useColleague } from '../../hooks/useColleague';

/** For a member who sees the document's row, and may not open it. `children` are further buttons. */
export function AccessRequest({ row, children }: { row: DocumentRow; children: ReactNode }) {
  const { t } = useTranslation();
  const ownerSource = useColleague(row.initiatorId);
  const [isRequested, setIsRequested] = useState(false);
  const request = useCall('requestAccess', { onSuccess: () => setIsRequested(true) });
  const confirmation = isRequested ? t('continuity.access.requested') : null;
  const { id: documentId, title } = row;
  useAnnouncement(confirmation);

  return (
    <Loaded source={ownerSource}>
      {(owner) => (
        <EmptyState
          icon={isRequested ? 'paper-plane-outline' : 'lock-closed-outline'}
          title={t('document.noAccess')}
          message={
            confirmation ??
            (owner
              ? t('continuity.access.message', { name: owner.fullName, title })
              : t('continuity.access.noOwner', { title }))
          }
        >
          <ActionError action={request} />
          {!isRequested && (
            <Button
              label={t('continuity.access.request')}
              icon="key-outline"
              needsConnection
              isBusy={request.isBusy}
              onPress={() => request.run({ documentId })}
            />
          )}
          {children}
        </EmptyState>
      )}
    </Loaded>
  );
}
