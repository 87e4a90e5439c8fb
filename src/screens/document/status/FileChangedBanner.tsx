import { useTranslation } from 'react-i18next';

import { isAllowed } from '../../../../core/engine/permissions';
import { getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import { Callout } from '../../../components/Callout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMemberScope } from '../../../hooks/useSession';

function getRemedy(state: DocumentState, userId: string) {
  // Until the server confirms the mismatch, the fault may lie in this device's download.
  if (getVisibleFile(state, userId)?.fileId !== state.corruptFileId) return 'recheck';
  if (isAllowed(state, userId, 'edit')) return 'replace';
  if (isAllowed(state, userId, 'recall')) return 'recall';
  return state.status === 'under_review' || state.status === 'returned' ? 'wait' : 'restore';
}

/** Says that the file has failed its check, and what the user can do next. */
export function FileChangedBanner({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const remedy = getRemedy(state, userId);
  const nextStep = t(`document.status.remedy.${remedy}`, { name: state.initiator.fullName });
  const title = t('errors.file_changed');
  useAnnouncement(title);
  return (
    <Callout
      tone="danger"
      icon="warning-outline"
      title={title}
      message={`${t('document.status.fileChanged')} ${nextStep}`}
    />
  );
}
