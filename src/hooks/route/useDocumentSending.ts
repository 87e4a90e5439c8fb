import { useEffect, useEffectEvent } from 'react';

import type { CallInput } from '../../../core/contracts';
import type { DocumentState } from '../../../core/schemas/document';
import { playSuccessHaptic } from '../../utils/haptics';
import { type AwaitableAction, useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useIdempotentCaller } from '../useIdempotentCaller';

/** Sends a document once `upload` has stored its file, and then shows it. Cancelling `upload` stops both. */
export function useDocumentSending(
  { id: documentId, file }: DocumentState,
  upload?: AwaitableAction,
) {
  const navigation = useAppNavigation();
  const sendCall = useIdempotentCaller();

  async function sendDocument(input: CallInput<'sendDocument'>): Promise<void> {
    await upload?.waitForSuccess();
    await sendCall('sendDocument', input);
  }

  const send = useAction(sendDocument, {
    onSuccess() {
      playSuccessHaptic();
      if (navigation.isFocused()) navigation.popTo('Document', { documentId });
    },
  });

  const clearError = useEffectEvent(() => {
    if (send.error) send.reset();
  });
  useEffect(() => clearError(), [file?.fileId]);
  return { ...send, cancel: upload?.cancel };
}
