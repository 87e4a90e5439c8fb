import { useEffect } from 'react';

import { useDevice } from '../useAppParts';

/** Loads the PDF renderer after a workspace's first screen has rendered, ahead of the first document. */
export function usePdfPreload(isInWorkspace: boolean): void {
  const { pdfRenderer } = useDevice();
  useEffect(() => {
    if (isInWorkspace) pdfRenderer.preload?.();
  }, [pdfRenderer, isInWorkspace]);
}
