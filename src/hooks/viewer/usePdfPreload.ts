import { useEffect } from 'react';

import { useDevice } from '../useAppParts';

/** Starts loading the PDF renderer, for a component that means a file is likely to be opened next. */
export function usePdfPreload(): void {
  const { pdfRenderer } = useDevice();
  useEffect(() => pdfRenderer.preload?.(), [pdfRenderer]);
}
