import { useEffect, useState } from 'react';

import type { LocalFile } from '../../device/fileAccess';
import type { OpenedPdf } from '../../device/pdfRenderer';
import { hashFileBytes } from '../../services/fileService';
import { useDevice } from '../useAppParts';

/** Opens a picked file for a preview. One that cannot be opened has none; its upload names the cause. */
export function useLocalPdf(file: LocalFile): OpenedPdf | undefined {
  const { pdfRenderer } = useDevice();
  const [pdf, setPdf] = useState<OpenedPdf>();

  useEffect(() => {
    let isCurrent = true;
    const opening = file
      .readBytes()
      .then(async (bytes) => pdfRenderer.openPdf({ bytes, sha256: await hashFileBytes(bytes) }))
      .catch(() => undefined);
    void opening.then((openedPdf) => isCurrent && setPdf(openedPdf));
    return () => {
      isCurrent = false;
      setPdf(undefined);
      void opening.then((openedPdf) => openedPdf?.close());
    };
  }, [pdfRenderer, file]);

  return pdf;
}
