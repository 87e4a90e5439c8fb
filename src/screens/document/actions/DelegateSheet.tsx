import { useTranslation } from 'react-i18next';

import { findDelegateDenialCode, getRequiredUserIds } from '../../../../core/engine/delegation';
import type { DocumentState } from '../../../../core/schemas/document';
import { MemberPickerSheet } from '../../../components/MemberPickerSheet';
import { useCall } from '../../../hooks/useCall';
import { useNow } from '../../../hooks/useNow';
import { useMemberScope } from '../../../hooks/useSession';
import { showToast } from '../../../stores/toastStore';

export function DelegateSheet({ state, onClose }: { state: DocumentState; onClose: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const requiredUserIds = getRequiredUserIds(state, useMemberScope().userId);
  const delegation = useCall('delegateTurn', {
    onSuccess() {
      showToast(t('continuity.delegate.done'));
      onClose();
    },
  });
  return (
    <MemberPickerSheet
      title={t('document.actions.delegate')}
      description={t('continuity.delegate.description')}
      excludedUserIds={requiredUserIds}
      isEligible={(member) => findDelegateDenialCode(member, requiredUserIds, now) === null}
      action={delegation}
      onPick={({ userId }) => delegation.run({ documentId: state.id, userId })}
      onClose={onClose}
    />
  );
}
