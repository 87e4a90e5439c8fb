import { useTranslation } from 'react-i18next';

import { isAllowed } from '../../../../core/engine/permissions';
import { getVisibleFile } from '../../../../core/engine/selectors';
import type { DocumentState } from '../../../../core/schemas/document';
import type { Person } from '../../../../core/schemas/user';
import { Callout } from '../../../components/Callout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useColleague } from '../../../hooks/useColleague';
import { useMembership } from '../../../hooks/useSession';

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
  const { userId, isGuest, workspaceName } = useMembership();
  const remedy = getRemedy(state, userId);
  if (remedy === 'wait' && !isGuest) return <OwnerRemedyBanner owner={state.initiator} />;
  // A guest cannot know whether the sender is still a member.
  return <Banner nextStep={t(`document.status.remedy.${remedy}`, { name: workspaceName })} />;
}

function OwnerRemedyBanner({ owner }: { owner: Person }) {
  const { t } = useTranslation();
  const hasLeft = useColleague(owner.userId).data === null;
  const nextStep = hasLeft
    ? t('continuity.succession.ownerLeft')
    : t('document.status.remedy.wait', { name: owner.fullName });
  return <Banner nextStep={nextStep} />;
}

function Banner({ nextStep }: { nextStep: string }) {
  const { t } = useTranslation();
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
