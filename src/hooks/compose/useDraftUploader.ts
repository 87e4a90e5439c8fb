import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransferOptions } from '../../device/fileAccess';
import { createDraftUploader, type DraftContent } from '../../services/draftService';
import { showToast } from '../../stores/toastStore';
import { useMembership } from '../useSession';

/** The one draft that a screen creates, in the workspace that the screen was opened in. */
export function useDraftUploader() {
  const { t } = useTranslation();
  // A link to another workspace's document changes the selection while this screen stays beneath it.
  const [workspaceId] = useState(useMembership().workspaceId);
  const [draftId, setDraftId] = useState<string | null>(null);
  const [uploader] = useState(() => createDraftUploader(setDraftId));

  return {
    draftId,
    uploadDraft: (content: Omit<DraftContent, 'workspaceId'>, transfer: TransferOptions) =>
      uploader.uploadDraft({ ...content, workspaceId }, transfer),
    discardDraft: () => void uploader.deleteDraft().catch(() => showToast(t('compose.draftKept'))),
  };
}
