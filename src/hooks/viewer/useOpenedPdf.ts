import { useEffect, useState } from 'react';

import { DeviceError } from '../../device/DeviceError';
import type { OpenedPdf, PdfFile } from '../../device/pdfRenderer';
import type { Loadable } from '../../types/loadable';
import { isExpectedError } from '../../utils/errorHandling';
import { useDevice } from '../useAppParts';

interface Result {
  file: PdfFile;
  pdf?: OpenedPdf;
  error?: Error;
}

function toViewerError(cause: unknown): Error {
  return isExpectedError(cause) ? cause : new DeviceError('viewer.openFailed', { cause });
}

/** Opens a file in the device's renderer, and closes it when the file changes or at unmount. */
export function useOpenedPdf(
  source: Loadable<PdfFile>,
): Loadable<OpenedPdf> & { reportError: (cause: unknown) => void } {
  const { pdfRenderer } = useDevice();
  const file = source.data;
  const [attempt, setAttempt] = useState(0);
  const [latestResult, setLatestResult] = useState<Result>();

  useEffect(() => {
    if (!file) return;
    let isActive = true;
    const opening = pdfRenderer.openPdf(file).then<Result, Result>(
      (pdf) => ({ file, pdf }),
      (cause: unknown) => ({ file, error: toViewerError(cause) }),
    );
    void opening.then((result) => isActive && setLatestResult(result));
    return () => {
      isActive = false;
      setLatestResult(undefined);
      void opening.then(({ pdf }) => pdf?.close());
    };
  }, [pdfRenderer, file, attempt]);

  const result = latestResult?.file === file ? latestResult : undefined;
  return {
    data: result?.pdf,
    error: source.error ?? result?.error ?? null,
    refetch: source.error ? source.refetch : () => setAttempt(attempt + 1),
    reportError: (cause) => setLatestResult(file && { file, error: toViewerError(cause) }),
  };
}
