import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnlockFlow } from './useUnlockFlow';
import { assertThat } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { type CheckedFile, fetchStoredHash, hashFileBytes } from '../../services/fileService';
import { createSignatureSender } from '../../services/signingService';
import { showToast } from '../../stores/toastStore';
import { playSuccessHaptic } from '../../utils/haptics';
import { useBackgroundCall } from '../useBackgroundCall';

/** Signs `file` for the round of `state`. At mount, this device and the server each hash their copy again. */
export function useDocumentSigning(state: DocumentState, file: CheckedFile, onSigned: () => void) {
  const { t } = useTranslation();
  const instanceId = useId();
  const [sendSignature] = useState(createSignatureSender);
  const reportIntegrityFailure = useBackgroundCall('reportIntegrityFailure');
  const { id: documentId, round } = state;
  const target = { documentId, round, sha256: file.sha256 };

  const { data: deviceSha256, error: hashError } = useQuery({
    queryKey: ['deviceFileHash', instanceId],
    queryFn: () => hashFileBytes(file.bytes),
    staleTime: Infinity,
  });
  // Signing does not wait for this one, because `act` makes the same check.
  const { data: storedSha256 } = useQuery({
    queryKey: ['storedFileHash', instanceId],
    queryFn: () => fetchStoredHash(target),
    staleTime: Infinity,
  });
  const hasMismatch = [deviceSha256, storedSha256].some(
    (sha256) => sha256 !== undefined && sha256 !== target.sha256,
  );
  useEffect(() => {
    if (hasMismatch) reportIntegrityFailure({ documentId, round });
  }, [hasMismatch, reportIntegrityFailure, documentId, round]);

  const flow = useUnlockFlow(async (secretKey) => {
    assertThat(
      deviceSha256 === target.sha256,
      'file_changed',
      `The bytes on this device hash to ${deviceSha256}, not to \`sha256\` ${target.sha256}`,
    );
    await sendSignature(target, secretKey);
    playSuccessHaptic();
    showToast(t('document.done.sign'));
    onSigned();
  });

  const fileCheck = {
    error: hashError,
    hasMismatch,
    isDeviceCopyIntact: deviceSha256 === target.sha256,
    isStoredCopyIntact: storedSha256 === target.sha256,
  };
  return { flow, fileCheck };
}
