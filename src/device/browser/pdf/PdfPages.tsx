import type { PDFDocumentProxy } from 'pdfjs-dist';
import { type KeyboardEvent, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { listNearPages } from './pageLayout';
import { findDestinationPage, type PageLink } from './pageLinks';
import type { PageQueue } from './pageQueue';
import { PAGE_STYLES } from './pageStyles';
import { PdfPage } from './PdfPage';
import { useViewport } from './useViewport';
import { useZoom } from './useZoom';
import { useTheme } from '../../../hooks/useTheme';
import { MAX_ZOOM, MIN_ZOOM, type PdfPagesProps, ZOOM_STEP_FACTOR } from '../../pdfRenderer';

const ZOOM_FACTORS_BY_KEY: Record<string, number> = {
  '+': ZOOM_STEP_FACTOR,
  '=': ZOOM_STEP_FACTOR,
  '-': 1 / ZOOM_STEP_FACTOR,
  '0': 1 / MAX_ZOOM,
};

interface LoadedPdfPagesProps extends PdfPagesProps {
  pdf: PDFDocumentProxy;
  queue: PageQueue;
  defaultAspectRatio: number;
}

/**
 * Mounts only the pages near the viewport. pdf.js's own PDFViewer is not used, because it gives all
 * pages one scale and lays every one of them out again at each step of a pinch.
 */
export function PdfPages({
  pdf,
  queue,
  defaultAspectRatio,
  initialPageNumber,
  onReady,
  onPageChange,
  onZoomChange,
  onLinkPress,
  ref,
}: LoadedPdfPagesProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const scrollerRef = useRef<HTMLDivElement>(null);
  const { layout, viewport, pageNumber, setViewport, handleScroll, goToPage, setAspectRatio } =
    useViewport(scrollerRef, { pageCount: pdf.numPages, defaultAspectRatio, initialPageNumber });
  const { columnRef, zoomBy } = useZoom({ scrollerRef, queue, layout, viewport, setViewport });
  const { zoom } = viewport;

  useImperativeHandle(ref, () => ({ goToPage, zoomBy }));
  const reportPage = useEffectEvent(onPageChange);
  const reportZoom = useEffectEvent(onZoomChange);
  useEffect(() => reportPage(pageNumber), [pageNumber]);
  useEffect(() => reportZoom(zoom), [zoom]);
  useEffect(() => {
    // The keyboard then pages at once, unless the reader is already using another control.
    if (document.activeElement === document.body)
      scrollerRef.current?.focus({ preventScroll: true, focusVisible: false });
  }, []);

  async function followLink({ address, destination }: PageLink): Promise<void> {
    if (address !== undefined) return onLinkPress(address);
    const destinationPage = await findDestinationPage(pdf, destination);
    if (destinationPage !== null) goToPage(destinationPage);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    // With a modifier the horizontal arrows are Back and Forward, and in a zoomed page they pan.
    const canTurnPage = zoom === MIN_ZOOM && !event.altKey && !event.metaKey && !event.shiftKey;
    const pagesByKey: Record<string, number> = {
      Home: 1,
      End: pdf.numPages,
      ...(canTurnPage && { ArrowLeft: pageNumber - 1, ArrowRight: pageNumber + 1 }),
    };
    const targetPage = pagesByKey[event.key];
    const zoomFactor = ZOOM_FACTORS_BY_KEY[event.key];
    if (targetPage !== undefined) goToPage(targetPage);
    else if (zoomFactor !== undefined) zoomBy(zoomFactor);
    else return;
    event.preventDefault();
  }

  return (
    <div
      ref={scrollerRef}
      role="document"
      aria-label={t('viewer.pages')}
      tabIndex={0}
      className="pdf-scroller"
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      onScroll={(event) => handleScroll(event.currentTarget)}
      onKeyDown={handleKeyDown}
    >
      <style href="pdf-pages" precedence="default">
        {PAGE_STYLES}
      </style>
      <div className="pdf-extent" style={{ width: `${100 * zoom}%`, height: layout.height * zoom }}>
        <div ref={columnRef} className="pdf-column">
          {listNearPages(layout, viewport).map((frame) => (
            <PdfPage
              key={frame.pageNumber}
              queue={queue}
              frame={frame}
              viewport={viewport}
              onMeasured={setAspectRatio}
              onDrawn={onReady}
              onLinkPress={followLink}
            />
          ))}
        </div>
      </div>
    </div>
  );
}
