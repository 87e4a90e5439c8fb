import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import {
  type PageLayout,
  type Point,
  type Viewport,
  type ZoomStep,
  zoomViewport,
} from './pageLayout';
import type { PageQueue } from './pageQueue';
import { subscribeToZoomGestures } from './zoomGestures';
import { MAX_ZOOM, MIN_ZOOM } from '../../pdfRenderer';

const DOUBLE_TAP_ZOOM = 2.5;
const ANIMATION_MS = 160;

interface ZoomOptions {
  scrollerRef: RefObject<HTMLElement | null>;
  queue: PageQueue;
  layout: PageLayout;
  viewport: Viewport;
  setViewport: (viewport: Viewport) => void;
}

/**
 * While a gesture lasts, the element at `columnRef` is only transformed, which needs neither layout
 * nor drawing, and `queue` is paused. The viewport changes once, when the gesture ends.
 */
export function useZoom({ scrollerRef, queue, layout, viewport, setViewport }: ZoomOptions) {
  const columnRef = useRef<HTMLDivElement>(null);
  const previewRef = useRef<Viewport | null>(null);
  const resumeQueueRef = useRef<() => void>(undefined);
  const [animatedStep, setAnimatedStep] = useState<ZoomStep>();

  function previewZoom(step: ZoomStep, durationMs: number): void {
    if (!previewRef.current) resumeQueueRef.current = queue.pause();
    const preview = zoomViewport(layout, previewRef.current ?? viewport, step);
    previewRef.current = preview;
    const translation = `${viewport.left - preview.left}px, ${viewport.top - preview.top}px`;
    const transform = `translate(${translation}) scale(${preview.zoom / viewport.zoom})`;
    setTransform(columnRef.current, transform, durationMs);
  }

  function animateZoom(step: ZoomStep): void {
    previewZoom(step, ANIMATION_MS);
    setAnimatedStep(step);
  }

  const commitZoom = useEffectEvent(() => {
    const preview = previewRef.current;
    if (!preview) return;
    previewRef.current = null;
    setTransform(columnRef.current, '', 0);
    flushSync(() => setViewport(preview));
    resumeQueueRef.current?.();
  });
  const handlePinch = useEffectEvent((step: ZoomStep) => previewZoom(step, 0));
  const handleWheelZoom = useEffectEvent(animateZoom);
  const handleDoubleTap = useEffectEvent((origin: Point) =>
    animateZoom({ factor: viewport.zoom > MIN_ZOOM ? 1 / MAX_ZOOM : DOUBLE_TAP_ZOOM, origin }),
  );

  // The queue outlives the pages, which can unmount in the middle of a gesture.
  useEffect(() => () => resumeQueueRef.current?.(), []);

  useEffect(() => {
    if (!animatedStep) return;
    const timer = setTimeout(() => commitZoom(), ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [animatedStep]);

  useEffect(() => {
    if (!scrollerRef.current) return;
    return subscribeToZoomGestures(scrollerRef.current, {
      onPinch: (step) => handlePinch(step),
      onPinchEnd: () => commitZoom(),
      onDoubleTap: (origin) => handleDoubleTap(origin),
      onWheelZoom: (step) => handleWheelZoom(step),
    });
  }, [scrollerRef]);

  function zoomBy(factor: number): void {
    animateZoom({ factor, origin: { x: viewport.width / 2, y: viewport.height / 2 } });
  }

  return { columnRef, zoomBy };
}

function setTransform(element: HTMLElement | null, transform: string, durationMs: number): void {
  if (!element) return;
  element.style.transitionDuration = `${durationMs}ms`;
  element.style.willChange = transform && 'transform';
  element.style.transform = transform;
}
