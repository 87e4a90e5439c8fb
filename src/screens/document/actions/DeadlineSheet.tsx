import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '../../../../core/errors';
import type { DocumentState } from '../../../../core/schemas/document';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useCall } from '../../../hooks/useCall';
import { useNow } from '../../../hooks/useNow';
import { showToast } from '../../../stores/toastStore';
import { DeadlineCard } from '../../route/DeadlineCard';

export function DeadlineSheet({ state, onClose }: { state: DocumentState; onClose: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  // Until it is edited, the field follows the stored deadline.
  const [edit, setEdit] = useState<{ deadline: number | null }>();
  const { deadline } = edit ?? state;
  const isChanged = deadline !== state.deadline;
  const isInPast = isChanged && deadline !== null && deadline <= now;
  const change = useCall('changeDeadline', {
    onSuccess() {
      showToast(t('continuity.deadline.done'));
      onClose();
    },
  });

  function editDeadline(nextDeadline: number | null): void {
    if (!isTransientError(change.error)) change.reset();
    setEdit({ deadline: nextDeadline });
  }

  function saveDeadline(): void {
    if (!isChanged) onClose();
    else if (!isInPast) change.run({ documentId: state.id, deadline });
  }

  return (
    <ConfirmSheet
      title={t('document.actions.changeDeadline')}
      message={t('continuity.deadline.message')}
      confirmLabel={t(
        isChanged && deadline === null ? 'continuity.deadline.removeConfirm' : 'common.save',
      )}
      action={change}
      hasUnsavedInput={isChanged}
      onConfirm={saveDeadline}
      onClose={onClose}
    >
      <DeadlineCard deadline={deadline} isInPast={isInPast} onChange={editDeadline} />
    </ConfirmSheet>
  );
}
