import { useTranslation } from 'react-i18next';

import { describeEndedTurn } from './describeEndedTurn';
import { ReasonSheet } from './ReasonSheet';
import type { DocumentState } from '../../../../core/schemas/document';
import type { RouteAction } from '../../../../core/schemas/route';
import { Callout } from '../../../components/Callout';
import { useCall } from '../../../hooks/useCall';
import { useMemberScope } from '../../../hooks/useSession';
import { showToast } from '../../../stores/toastStore';

interface DecisionSheetProps {
  decision: Exclude<RouteAction, 'sign'>;
  /** The state that was on screen when the sheet opened. The decision is about its round. */
  state: DocumentState;
  currentState: DocumentState;
  onDecided: () => void;
  onClose: () => void;
}

export function DecisionSheet({
  decision,
  state,
  currentState,
  onDecided,
  onClose,
}: DecisionSheetProps) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const act = useCall('act', {
    onSuccess() {
      showToast(t(`document.done.${decision}`));
      onDecided();
    },
  });
  const { id: documentId, round, sentFile } = state;
  if (!sentFile) return null;
  const role = decision === 'decline' ? 'signer' : 'coordinator';
  // The listener can report this sheet's own decision before its reply arrives.
  const endedTurn = act.isBusy ? null : describeEndedTurn(t, currentState, { userId, round, role });

  return (
    <ReasonSheet
      title={t(`document.${decision}.title`)}
      message={endedTurn ? undefined : t(`document.${decision}.message`)}
      confirmLabel={t(`document.actions.${decision}`)}
      isOptional={decision === 'approve'}
      isDestructive={decision === 'decline'}
      action={act}
      onConfirm={(comment) =>
        act.run({ documentId, round, sha256: sentFile.sha256, action: decision, comment })
      }
      onClose={onClose}
    >
      {endedTurn && <Callout tone="warning" {...endedTurn} />}
    </ReasonSheet>
  );
}
