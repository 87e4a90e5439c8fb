import { useEffect } from 'react';

import { drawPage } from './drawPage';
import type { Rectangle } from './pageLayout';
import type { PageQueue } from './pageQueue';
import { useCanvasContainer } from './useCanvasContainer';

/** Drawing waits until `region` stops changing, so that it does not interrupt a scroll. */
const DEBOUNCE_MS = 80;

interface PageDetailProps {
  queue: PageQueue;
  pageNumber: number;
  pageWidth: number;
  region: Rectangle;
}

/** One region of an enlarged page at full resolution. Its size depends on the screen, not on the zoom. */
export function PageDetail({ queue, pageNumber, pageWidth, region }: PageDetailProps) {
  const [container, setContainer] = useCanvasContainer();
  const { left, top, width, height } = region;

  useEffect(() => {
    if (!container) return;
    let cancelTask: (() => void) | undefined;
    const timer = setTimeout(() => {
      cancelTask = queue.addTask({
        pageNumber,
        run: (page, signal) =>
          drawPage(page, { container, pageWidth, region: { left, top, width, height }, signal }),
      });
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      cancelTask?.();
    };
  }, [queue, container, pageNumber, pageWidth, left, top, width, height]);

  return <div ref={setContainer} className="pdf-canvas" />;
}
