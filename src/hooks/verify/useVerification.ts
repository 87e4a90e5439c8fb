import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

import { listParticipants } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import type { FileInfo } from '../../../core/schemas/file';
import { hasFileChanged } from '../../../core/signing/roundReport';
import { verifyDocument } from '../../services/verificationService';
import { roundProgress } from '../../utils/roundProgress';
import { useBackgroundCall } from '../useBackgroundCall';
import { useSession } from '../useSession';

/** Verifies at each mount, and again when a signature arrives or a new round starts. */
export function useVerification(state: DocumentState, sentFile: FileInfo) {
  const readerId = useSession().user.id;
  const [progress, setProgress] = useState(0);
  const onProgress = (fraction: number) => setProgress(roundProgress(fraction));
  const signedCount = listParticipants(state).filter(
    (participant) => participant.state === 'signed',
  ).length;

  const report = useQuery({
    queryKey: ['verification', useId(), state.id, state.round, signedCount],
    queryFn: ({ signal }) => verifyDocument({ state, sentFile, readerId, signal, onProgress }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  const reportIntegrityFailure = useBackgroundCall('reportIntegrityFailure');
  useEffect(() => {
    if (!report.data) return;
    const { currentRound, earlierRounds } = report.data;
    for (const { round } of [currentRound, ...earlierRounds].filter(hasFileChanged))
      reportIntegrityFailure({ documentId: state.id, round });
  }, [report.data, reportIntegrityFailure, state.id]);

  return { report, progress };
}
