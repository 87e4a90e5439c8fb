import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toSafeFileName } from '../../../core/fileNames';
import { mergePages } from '../../../core/scan/mergePages';
import { type DraftDetails, draftDetailsSchema } from '../../../core/schemas/draftDetails';
import { DeviceError } from '../../device/DeviceError';
import type { Bytes, TransferOptions } from '../../device/fileAccess';
import type { ScanTarget } from '../../navigation/types';
import { replaceFile } from '../../services/draftService';
import type { Scan } from '../../stores/scanStore';
import { useDraftUploader } from '../compose/useDraftUploader';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';
import { useFormat } from '../useFormat';

/** New document validates what it passes on. A link can hold anything, so an invalid detail gets its default. */
function parseDetails(target: ScanTarget, defaultTitle: string): Omit<DraftDetails, 'folderId'> {
  const { title, kind, counterparty } = draftDetailsSchema.shape;
  return {
    title: title.catch(defaultTitle).parse(target.title),
    kind: kind.catch('other').parse(target.kind),
    counterparty: counterparty.catch(null).parse(target.counterparty),
    isConfidential: Boolean(target.isConfidential),
  };
}

/** Merges the pages into a PDF and uploads it. After a failure the pages stay, and can still be edited. */
export function useSaveScan(scan: Scan, target: ScanTarget, onSaved: (documentId: string) => void) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { files, scanTools } = useDevice();
  const { uploadDraft, discardDraft } = useDraftUploader();
  const [chosenFolderId, setChosenFolderId] = useState(target.folderId ?? null);

  async function mergeScan(): Promise<Bytes> {
    const pages = (await scan.finishProcessing()).map(({ status, image }, index) => {
      if (status === 'ready' && image)
        return { layout: image.layout, readJpeg: () => scanTools.readImage(image.uri) };
      scan.selectPage(index);
      throw new DeviceError('scanner.errors.unreadablePage');
    });
    return mergePages(pages);
  }

  async function saveScan(folderId: string | null, transfer: TransferOptions): Promise<string> {
    transfer.onProgress(0);
    const defaultTitle = t('scanner.defaultTitle', { date: formatDate(Date.now()) });
    const details = { ...parseDetails(target, defaultTitle), folderId };
    const file = files.createPdf(toSafeFileName(details.title, 'pdf'), await mergeScan());
    try {
      if (!target.documentId) return await uploadDraft({ file, details }, transfer);
      await replaceFile(target.documentId, file, transfer);
      return target.documentId;
    } finally {
      file.release();
    }
  }

  const action = useAction(saveScan, { onSuccess: onSaved });
  const isPageRepaired =
    action.error instanceof DeviceError &&
    action.error.messageKey === 'scanner.errors.unreadablePage' &&
    scan.pages.every(({ status }) => status !== 'failed');
  return {
    ...action,
    error: isPageRepaired ? null : action.error,
    run: () => action.run(chosenFolderId),
    saveInFolder(folderId: string | null): void {
      setChosenFolderId(folderId);
      action.run(folderId);
    },
    discardDraft,
  };
}

export type SaveScan = ReturnType<typeof useSaveScan>;
