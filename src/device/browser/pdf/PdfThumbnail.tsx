import { useEffect, useState } from 'react';

import { drawPage, getAspectRatio } from './drawPage';
import type { PageQueue } from './pageQueue';
import { useCanvasContainer } from './useCanvasContainer';
import type { PdfThumbnailProps } from '../../pdfRenderer';

/** pdf.js draws lines at least one pixel wide, which darkens a page that is drawn very small. */
const OVERSAMPLING_FACTOR = 2;

export function PdfThumbnail({
  queue,
  pageNumber,
  width,
  height,
}: PdfThumbnailProps & { queue: PageQueue }) {
  const [container, setContainer] = useCanvasContainer();
  const [fittedSize, setFittedSize] = useState({ width, height });

  useEffect(() => {
    if (!container) return;
    return queue.addTask({
      pageNumber,
      async run(page, signal) {
        const aspectRatio = getAspectRatio(page);
        const fittedWidth = Math.min(width, height / aspectRatio);
        setFittedSize({ width: fittedWidth, height: fittedWidth * aspectRatio });
        const pageWidth = fittedWidth * OVERSAMPLING_FACTOR;
        await drawPage(page, { container, pageWidth, signal }).finally(() => page.cleanup());
      },
    });
  }, [queue, container, pageNumber, width, height]);

  return <div ref={setContainer} style={{ position: 'relative', ...fittedSize }} />;
}
