import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toSafeFileName } from '../../../core/fileNames';
import { mergePages } from '../../../core/scan/mergePages';
import { type DocumentDetails, documentDetailsSchema } from '../../../core/schemas/document';
import { DeviceError } from '../../device/DeviceError';
import type { LocalFile } from '../../device/fileAccess';
import type { RootParams } from '../../navigation/types';
import type { Scan } from '../../stores/scanStore';
import { useAction } from '../useAction';
import { useDevice } from '../useAppParts';
import { useDraftUpload } from '../useDraftUpload';
import { useFormat } from '../useFormat';

type ScanTarget = NonNullable<RootParams['Scanner']>;

/** The scanner has no form to correct a detail in, so an absent or invalid one gets its default. */
function parseDetails(target: ScanTarget, defaultTitle: string): DocumentDetails {
  const { title, kind, folderId, counterparty } = documentDetailsSchema.shape;
  return {
    title: title.catch(defaultTitle).parse(target.title),
    kind: kind.catch('other').parse(target.kind),
    folderId: folderId.catch(null).parse(target.folderId),
    counterparty: counterparty.catch(null).parse(target.counterparty),
  };
}

/** Merges the pages into a PDF and uploads it. After a failure the pages stay, and can still be edited. */
export function useSaveScan(scan: Scan, target: ScanTarget, onSaved: (documentId: string) => void) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { files, scanTools } = useDevice();
  const upload = useDraftUpload(onSaved);
  const [pdfFile, setPdfFile] = useState<LocalFile | null>(null);
  useEffect(() => () => pdfFile?.release(), [pdfFile]);

  async function mergeAndUpload(): Promise<void> {
    upload.reset();
    const pages = (await scan.finishProcessing()).map(({ status, image }, index) => {
      if (status === 'ready' && image)
        return { layout: image.layout, readJpeg: () => scanTools.readImage(image.uri) };
      scan.selectPage(index);
      throw new DeviceError('scanner.errors.unreadablePage');
    });
    const details = parseDetails(
      target,
      t('scanner.defaultTitle', { date: formatDate(Date.now()) }),
    );
    const file = files.createPdf(toSafeFileName(details.title, 'pdf'), await mergePages(pages));
    setPdfFile(file);
    upload.run(target.documentId ? { file, documentId: target.documentId } : { file, details });
  }

  const merge = useAction(mergeAndUpload);
  const readyCount = scan.pages.filter(({ status }) => status === 'ready').length;
  const isPageRepaired =
    merge.error instanceof DeviceError && scan.pages.every(({ status }) => status !== 'failed');
  return {
    run: merge.run,
    retry: merge.retry,
    isBusy: merge.isBusy || upload.isBusy,
    error: isPageRepaired ? null : (merge.error ?? upload.error),
    isUploading: upload.isBusy,
    progress: upload.progress ?? readyCount / Math.max(1, scan.pages.length),
  };
}

export type SaveScan = ReturnType<typeof useSaveScan>;
