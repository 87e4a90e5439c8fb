import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignedCopyList } from '../../../core/contracts/search';
import { AppError, type ErrorCode, isTransientError } from '../../../core/errors';
import { toSafeFileName } from '../../../core/fileNames';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import type { SaveInDirectory, TransferOptions } from '../../device/fileAccess';
import { callServer } from '../../services/callService';
import { downloadBytes, PDF_REPLY_TIMEOUT_MS } from '../../services/transferService';
import { formatIsoDate } from '../../utils/isoDate';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';

type SignedDocument = SignedCopyList['documents'][number];
type Outcome = 'saved' | AppError;
export type DownloadAll = ReturnType<typeof useDownloadAll>;

/** The next document would fail in the same way. */
const RUN_ENDING_CODES: ErrorCode[] = ['connection_needed', 'server_busy'];

/** Saves the signed copy of each match, one file at a time. Another run continues with what is left. */
export function useDownloadAll(criteria: SearchCriteria) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [hasStarted, setHasStarted] = useState(false);
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});
  const list = useQuery({
    queryKey: ['signedCopies', criteria],
    queryFn: () => callServer('listSignedCopies', criteria),
    // The totals must not change under a download that has started.
    staleTime: Infinity,
  });
  const documents = list.data?.documents ?? [];
  const remainingDocuments = documents.filter(
    ({ id }) => outcomes[id] === undefined || isTransientError(outcomes[id]),
  );

  /** A refusal concerns one document, so it is an outcome. Any other failure ends the run. */
  async function saveSignedCopy(
    { id: documentId, title, signedAt }: SignedDocument,
    saveFile: SaveInDirectory,
    transfer: TransferOptions,
  ): Promise<Outcome> {
    const [{ timeZone }] = getCalendars();
    const copyName = t('exporting.formats.signed-copy.fileName', { title });
    const name = toSafeFileName(`${formatIsoDate(signedAt)} ${copyName}`, 'pdf');
    const request = { documentId, format: 'signed-copy', timeZone } as const;
    try {
      const { url } = await callServer('getExportUrl', request);
      const bytes = await downloadBytes(url, { ...transfer, replyTimeoutMs: PDF_REPLY_TIMEOUT_MS });
      await saveFile({ name, mimeType: 'application/pdf', bytes });
      return 'saved';
    } catch (error) {
      if (error instanceof AppError && !RUN_ENDING_CODES.includes(error.code)) return error;
      throw error;
    }
  }

  async function saveRemainingCopies(
    saveFile: SaveInDirectory,
    { signal, onProgress }: TransferOptions,
  ): Promise<void> {
    setHasStarted(true);
    const settledCount = documents.length - remainingDocuments.length;
    for (const [index, document] of remainingDocuments.entries()) {
      if (signal.aborted) return;
      const reportProgress = (fraction: number) =>
        onProgress((settledCount + index + fraction) / documents.length);
      reportProgress(0);
      const transfer = { signal, onProgress: reportProgress };
      const outcome = await saveSignedCopy(document, saveFile, transfer);
      setOutcomes((current) => ({ ...current, [document.id]: outcome }));
    }
  }

  const action = useAction((_: void, transfer) =>
    files.withSaveDirectory((saveFile) => saveRemainingCopies(saveFile, transfer)),
  );

  return {
    list,
    action,
    hasStarted,
    totalCount: documents.length,
    savedCount: documents.filter(({ id }) => outcomes[id] === 'saved').length,
    remainingCount: remainingDocuments.length,
    failures: documents.flatMap(({ id, title }) => {
      const outcome = outcomes[id];
      return outcome instanceof AppError ? [{ id, title, error: outcome }] : [];
    }),
  };
}
