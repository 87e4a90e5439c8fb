import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnlockFlow } from './useUnlockFlow';
import { assertThat } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { type CheckedFile, hashFileBytes } from '../../services/fileService';
import { createSignatureSender } from '../../services/signingService';
import { showToast } from '../../stores/toastStore';
import { playSuccessHaptic } from '../../utils/haptics';

/** Signs the round and the bytes that were on screen at mount, whatever arrives afterwards. */
export function useDocumentSigning(
  currentState: DocumentState,
  currentFile: CheckedFile,
  onSigned: () => void,
) {
  const { t } = useTranslation();
  const [{ state, bytes }] = useState({ state: currentState, bytes: currentFile.bytes });
  const [sendSignature] = useState(createSignatureSender);

  const fileHash = useQuery({
    queryKey: ['fileHash', useId()],
    async queryFn() {
      const sha256 = await hashFileBytes(bytes);
      assertThat(sha256 === state.sentFile?.sha256, 'file_changed');
      return sha256;
    },
    staleTime: Infinity,
  });

  const flow = useUnlockFlow(async (secretKey) => {
    const sha256 = fileHash.data;
    assertThat(sha256, 'file_changed');
    await sendSignature({ documentId: state.id, round: state.round, sha256 }, secretKey);
    playSuccessHaptic();
    showToast(t('document.done.sign'));
    onSigned();
  });

  return { state, fileHash, flow };
}
