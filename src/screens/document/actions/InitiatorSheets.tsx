import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import { isAwaitingAction } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { Callout } from '../../../components/Callout';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import type { DraftDeletion } from '../../../hooks/document/useDraftDeletion';
import { useCall } from '../../../hooks/useCall';

interface InitiatorSheetProps {
  state: DocumentState;
  onClose: () => void;
}

export function RecallSheet({ state, onClose }: InitiatorSheetProps) {
  const { t } = useTranslation();
  const recall = useCall('recallDocument', { onSuccess: onClose });
  return (
    <ReasonSheet
      title={t('document.recall.title')}
      message={t('document.recall.message')}
      confirmLabel={t('document.actions.recall')}
      action={recall}
      onConfirm={(comment) => recall.run({ documentId: state.id, comment })}
      onClose={onClose}
    />
  );
}

export function CompleteSheet({ state, onClose }: InitiatorSheetProps) {
  const { t } = useTranslation();
  const complete = useCall('completeDocument', { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('document.complete.title')}
      message={t('document.complete.message')}
      confirmLabel={t('document.actions.complete')}
      action={complete}
      onConfirm={() => complete.run({ documentId: state.id })}
      onClose={onClose}
    >
      {isAwaitingAction(state) && (
        <Callout tone="warning" message={t('document.complete.skipsSteps')} />
      )}
    </ConfirmSheet>
  );
}

export function DeleteDraftSheet({
  state,
  deletion,
  onClose,
}: InitiatorSheetProps & { deletion: DraftDeletion }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('document.delete.title')}
      message={t('document.delete.message')}
      confirmLabel={t('document.actions.delete')}
      isDestructive
      action={deletion}
      onConfirm={() => deletion.run(state)}
      onClose={onClose}
    />
  );
}
