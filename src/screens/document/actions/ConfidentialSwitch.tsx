import { useTranslation } from 'react-i18next';

import type { DocumentState } from '../../../../core/schemas/document';
import { SwitchRow } from '../../../components/SwitchRow';
import { useCall } from '../../../hooks/useCall';
import { useErrorToast } from '../../../hooks/useErrorMessage';

/** Shows the stored value, so it never claims a protection that the server has not applied. */
export function ConfidentialSwitch({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const change = useCall('setConfidential', { onError: useErrorToast() });
  return (
    <SwitchRow
      icon="lock-closed-outline"
      title={t('guests.confidential.label')}
      subtitle={t(state.isConfidential ? 'guests.confidential.on' : 'guests.confidential.off')}
      needsConnection
      disabled={change.isBusy}
      value={state.isConfidential}
      onChange={(isConfidential) => change.run({ documentId: state.id, isConfidential })}
    />
  );
}
