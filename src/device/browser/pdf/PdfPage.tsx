import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { drawPage, getAspectRatio } from './drawPage';
import { PageDetail } from './PageDetail';
import { findDetailRegion, type PageFrame, scaleRectangle, type Viewport } from './pageLayout';
import type { PageLink } from './pageLinks';
import { PageOverlay } from './PageOverlay';
import type { PageQueue } from './pageQueue';
import { useCanvasContainer } from './useCanvasContainer';
import { Callout } from '../../../components/Callout';

/** Half of the largest canvas that iOS allows. */
const MAX_CANVAS_PIXELS = 2 ** 23;

interface PdfPageProps {
  queue: PageQueue;
  frame: PageFrame;
  viewport: Viewport;
  onMeasured: (pageNumber: number, aspectRatio: number) => void;
  onDrawn: () => void;
  onLinkPress: (link: PageLink) => void;
}

function limitCanvasWidth(width: number, aspectRatio: number): number {
  return Math.min(width, Math.sqrt(MAX_CANVAS_PIXELS / aspectRatio) / devicePixelRatio);
}

/** The whole page is drawn once, for zoom 1. When it is enlarged, a sharp detail covers its visible part. */
export function PdfPage({
  queue,
  frame,
  viewport,
  onMeasured,
  onDrawn,
  onLinkPress,
}: PdfPageProps) {
  const { t } = useTranslation();
  const { pageNumber, width, height } = frame;
  const [container, setContainer] = useCanvasContainer();
  const [page, setPage] = useState<PDFPageProxy>();
  const [status, setStatus] = useState<'drawing' | 'drawn' | 'failed'>('drawing');
  const reportDrawn = useEffectEvent(onDrawn);

  useEffect(() => {
    if (!container) return;
    return queue.addTask({
      pageNumber,
      async run(loadedPage, signal) {
        const aspectRatio = getAspectRatio(loadedPage);
        setPage(loadedPage);
        onMeasured(pageNumber, aspectRatio);
        const pageWidth = limitCanvasWidth(width, aspectRatio);
        await drawPage(loadedPage, { container, pageWidth, signal });
        setStatus('drawn');
        reportDrawn();
      },
      onError: () => setStatus('failed'),
    });
  }, [queue, container, pageNumber, width, onMeasured]);

  // Frees the page's decoded images.
  useEffect(() => () => void page?.cleanup(), [page]);

  const zoomedFrame = scaleRectangle(frame, viewport.zoom);
  const isEnlarged = zoomedFrame.width > limitCanvasWidth(width, height / width);
  const detailRegion = isEnlarged ? findDetailRegion(zoomedFrame, viewport) : null;
  const layerProps = { queue, pageNumber, pageWidth: zoomedFrame.width };

  return (
    <div
      role="group"
      aria-label={t('viewer.page', { pageNumber })}
      aria-busy={status === 'drawing'}
      className="pdf-page"
      style={zoomedFrame}
    >
      <div ref={setContainer} className="pdf-canvas" />
      {status === 'drawn' && detailRegion && <PageDetail {...layerProps} region={detailRegion} />}
      {status === 'drawn' && <PageOverlay {...layerProps} onLinkPress={onLinkPress} />}
      {status === 'failed' && (
        <Callout tone="danger" icon="warning-outline" message={t('viewer.pageFailed')} />
      )}
    </div>
  );
}
