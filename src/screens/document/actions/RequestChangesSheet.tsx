import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import type { DocumentState } from '../../../../core/schemas/document';
import { useCall } from '../../../hooks/useCall';
import { useMembership } from '../../../hooks/useSession';
import { showToast } from '../../../stores/toastStore';

export function RequestChangesSheet({
  state,
  onClose,
}: {
  state: DocumentState;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { workspaceName } = useMembership();
  const request = useCall('requestChanges', {
    onSuccess() {
      showToast(t('guests.requestChanges.done'));
      onClose();
    },
  });
  return (
    <ReasonSheet
      title={t('guests.requestChanges.title')}
      message={t('guests.requestChanges.message', { workspaceName })}
      fieldLabel={t('guests.requestChanges.field')}
      confirmLabel={t('guests.requestChanges.submit')}
      action={request}
      onConfirm={(text) => request.run({ documentId: state.id, text })}
      onClose={onClose}
    />
  );
}
