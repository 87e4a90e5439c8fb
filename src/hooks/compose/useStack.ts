import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DraftDetails } from '../../../core/schemas/draftDetails';
import type { LocalFile } from '../../device/fileAccess';
import { createStack, type StackRoute } from '../../services/stackService';
import { showToast } from '../../stores/toastStore';
import { playSuccessHaptic } from '../../utils/haptics';
import { useAction } from '../useAction';
import { useMembership } from '../useSession';

export type Stack = ReturnType<typeof useStack>;

/** Several files that share their details and one route. `items` is empty until `startStack`. */
export function useStack() {
  const { t } = useTranslation();
  const { workspaceId } = useMembership();
  const [stack] = useState(() => createStack(workspaceId));
  const items = useStore(stack.store, (state) => state.items);
  const upload = useAction((_input: void, transfer) => stack.uploadItems(transfer));

  const send = useAction(async (route: StackRoute) => {
    // Unless the uploads are still running, this repeats those that were interrupted or cancelled.
    upload.run();
    await upload.waitForSuccess();
    const sentCount = await stack.sendItems(route, randomUUID());
    if (sentCount > 0) playSuccessHaptic();
  });

  const hasAcceptedItems = items.some(({ status }) => status !== 'refused');
  const firstError = items[0]?.error;

  return {
    items,
    hasAcceptedItems,
    /** The first file's error, if every file was refused. */
    refusal: !hasAcceptedItems && firstError instanceof Error ? firstError : null,
    clearItems: stack.clearItems,
    upload,
    send: { ...send, cancel: upload.cancel },
    startStack(files: LocalFile[], details: DraftDetails): void {
      stack.setItems(files, details);
      upload.run();
    },
    discardDrafts: () =>
      void stack.deleteUnsentDrafts().catch(() => showToast(t('compose.stack.draftsKept'))),
  };
}
