import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import type { DocumentState } from '../../../../core/schemas/document';
import type { RouteAction } from '../../../../core/schemas/route';
import { useCall } from '../../../hooks/useCall';
import { showToast } from '../../../stores/toastStore';

interface DecisionSheetProps {
  decision: Exclude<RouteAction, 'sign'>;
  state: DocumentState;
  onDecided: () => void;
  onClose: () => void;
}

export function DecisionSheet({ decision, state, onDecided, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const act = useCall('act', {
    onSuccess() {
      showToast(t(`document.done.${decision}`));
      onDecided();
    },
  });
  const { id: documentId, round, sentFile } = state;
  if (!sentFile) return null;

  return (
    <ReasonSheet
      title={t(`document.${decision}.title`)}
      message={t(`document.${decision}.message`)}
      confirmLabel={t(`document.actions.${decision}`)}
      isOptional={decision === 'approve'}
      isDestructive={decision === 'decline'}
      action={act}
      onConfirm={(comment) =>
        act.run({ documentId, round, sha256: sentFile.sha256, action: decision, comment })
      }
      onClose={onClose}
    />
  );
}
