import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentState } from '../../../core/schemas/document';
import { showToast } from '../../stores/toastStore';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useIdempotentCaller } from '../useIdempotentCaller';

/**
 * Deletes a draft and closes its screen. The listener reports the deletion before the call returns,
 * so `draftSnapshot` holds the state to show in the meantime.
 */
export function useDraftDeletion() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sendCall = useIdempotentCaller();
  const [draftSnapshot, setDraftSnapshot] = useState<DocumentState>();

  async function deleteDraft(draft: DocumentState): Promise<void> {
    setDraftSnapshot(draft);
    await sendCall('deleteDraft', { documentId: draft.id });
  }

  function closeScreen(): void {
    showToast(t('document.done.delete'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const action = useAction(deleteDraft, {
    onSuccess: closeScreen,
    onError: () => setDraftSnapshot(undefined),
  });
  return { ...action, draftSnapshot };
}

export type DraftDeletion = ReturnType<typeof useDraftDeletion>;
