import { type RefObject, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import {
  clampValue,
  computeLayout,
  findCurrentPage,
  toOffset,
  toPosition,
  type Viewport,
} from './pageLayout';
import { MIN_ZOOM } from '../../pdfRenderer';

interface ViewportOptions {
  pageCount: number;
  /** Stands for each page until that page is loaded. */
  defaultAspectRatio: number;
  initialPageNumber: number;
}

/** The reader's location, in units that a resize or a newly measured page does not change. */
interface Anchor {
  position: number;
  leftFraction: number;
  zoom: number;
}

/** Lays the pages out in the scroller, and keeps the reader's location when that layout changes. */
export function useViewport(
  scrollerRef: RefObject<HTMLElement | null>,
  { pageCount, defaultAspectRatio, initialPageNumber }: ViewportOptions,
) {
  const size = useVisibleSize(scrollerRef);
  const [aspectRatios, setAspectRatios] = useState(() =>
    Array.from({ length: pageCount }, () => defaultAspectRatio),
  );
  const layout = useMemo(() => computeLayout(aspectRatios, size.width), [aspectRatios, size]);
  const [anchor, setAnchor] = useState<Anchor>({
    position: initialPageNumber,
    leftFraction: 0,
    zoom: MIN_ZOOM,
  });
  // A short page that was jumped to is current until the reader scrolls, though it is off centre.
  const [requestedPageNumber, setRequestedPageNumber] = useState<number | null>(initialPageNumber);

  const { zoom } = anchor;
  const left = anchor.leftFraction * layout.width * zoom;
  const top = clampValue(
    toOffset(layout, anchor.position) * zoom,
    0,
    layout.height * zoom - size.height,
  );
  const viewport = useMemo(() => ({ ...size, left, top, zoom }), [size, left, top, zoom]);

  // Writing back an offset that the scroller itself reported would interrupt its momentum.
  const knownOffsetRef = useRef({ left: 0, top: 0 });
  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller || isSameOffset(viewport, knownOffsetRef.current)) return;
    scroller.scrollTo(viewport.left, viewport.top);
    knownOffsetRef.current = readOffset(scroller);
  }, [scrollerRef, viewport]);

  function setViewport(next: Viewport): void {
    setRequestedPageNumber(null);
    setAnchor({
      position: toPosition(layout, next.top / next.zoom),
      leftFraction: next.left / next.zoom / layout.width,
      zoom: next.zoom,
    });
  }

  function handleScroll(scroller: HTMLElement): void {
    const offset = readOffset(scroller);
    if (scroller.clientWidth === 0 || isSameOffset(offset, knownOffsetRef.current)) return;
    knownOffsetRef.current = offset;
    // A deferred render would find a newer offset in `knownOffsetRef`, and scroll back.
    flushSync(() => setViewport({ ...viewport, ...offset }));
  }

  function goToPage(pageNumber: number): void {
    const position = clampValue(pageNumber, 1, pageCount);
    setRequestedPageNumber(position);
    setAnchor((previous) => ({ ...previous, position }));
  }

  const setAspectRatio = useCallback((pageNumber: number, aspectRatio: number) => {
    setAspectRatios((previous) =>
      previous[pageNumber - 1] === aspectRatio
        ? previous
        : previous.with(pageNumber - 1, aspectRatio),
    );
  }, []);

  const pageNumber = requestedPageNumber ?? findCurrentPage(layout, viewport);
  return { layout, viewport, pageNumber, setViewport, handleScroll, goToPage, setAspectRatio };
}

type Offset = Pick<Viewport, 'left' | 'top'>;

/** Safari reports offsets beyond both ends while it bounces. */
function readOffset({ scrollLeft, scrollTop, scrollHeight, clientHeight }: HTMLElement): Offset {
  return { left: scrollLeft, top: clampValue(scrollTop, 0, scrollHeight - clientHeight) };
}

function isSameOffset(first: Offset, second: Offset): boolean {
  return Math.abs(first.left - second.left) < 1 && Math.abs(first.top - second.top) < 1;
}

/** A screen beneath another one has no size, and keeps the last one that it had. */
function useVisibleSize(elementRef: RefObject<HTMLElement | null>) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const measureElement = () => {
      const { clientWidth: width, clientHeight: height } = element;
      if (width > 0) setSize({ width, height });
    };
    measureElement();
    const observer = new ResizeObserver(measureElement);
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);
  return size;
}
