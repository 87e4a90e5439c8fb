import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from './ReasonSheet';
import type { CallInput } from '../../../core/contracts';
import { useCall } from '../../hooks/useCall';

export type Decision = 'approve' | 'return' | 'decline';

interface DecisionSheetProps {
  decision: Decision;
  version: Pick<CallInput<'act'>, 'documentId' | 'round' | 'sha256'>;
  onDecided: () => void;
  onClose: () => void;
}

export function DecisionSheet({ decision, version, onDecided, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  // Fixed at mount, so the server refuses the decision if the document is resent meanwhile.
  const [seenVersion] = useState(version);
  const act = useCall('act', { onSuccess: onDecided });
  return (
    <ReasonSheet
      title={t(`document.${decision}.title`)}
      message={t(`document.${decision}.message`)}
      fieldLabel={t(`document.${decision}.field`)}
      confirmLabel={t(`document.actions.${decision}`)}
      isOptional={decision === 'approve'}
      isDestructive={decision === 'decline'}
      action={act}
      onConfirm={(comment) => act.run({ ...seenVersion, action: decision, comment })}
      onClose={onClose}
    />
  );
}
