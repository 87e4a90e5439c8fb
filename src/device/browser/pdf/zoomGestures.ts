import { clampValue, type Point, type ZoomStep } from './pageLayout';

const DOUBLE_TAP_INTERVAL_MS = 300;
const TAP_TOLERANCE_PIXELS = 24;
/** A touchpad pinch sends small deltas. The bound keeps one notch of a mouse wheel moderate. */
const MAX_WHEEL_DELTA = 25;
const WHEEL_ZOOM_RATE = 0.01;

interface GestureHandlers {
  onPinch: (step: ZoomStep) => void;
  onPinchEnd: () => void;
  onDoubleTap: (point: Point) => void;
  onWheelZoom: (step: ZoomStep) => void;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Reports points relative to `element`. Returns the function that unsubscribes. */
export function subscribeToZoomGestures(element: HTMLElement, handlers: GestureHandlers) {
  let lastPinch: { center: Point; distance: number } | null = null;
  let tapStart: Point | null = null;
  let lastTap: { point: Point; time: number } | null = null;

  function toPoint({ clientX, clientY }: Touch | WheelEvent): Point {
    const { left, top } = element.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function measurePinch({ touches }: TouchEvent) {
    const [first, second] = Array.from(touches, toPoint);
    if (!first || !second) return null;
    const center = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
    return { center, distance: Math.max(1, getDistance(first, second)) };
  }

  function handleTouchStart(event: TouchEvent): void {
    const touch = event.touches[0];
    lastPinch = measurePinch(event);
    tapStart = touch && !lastPinch ? toPoint(touch) : null;
  }

  function handleTouchMove(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (!pinch || !lastPinch) return;
    if (event.cancelable) event.preventDefault();
    const factor = pinch.distance / lastPinch.distance;
    handlers.onPinch({ factor, origin: lastPinch.center, destination: pinch.center });
    lastPinch = pinch;
  }

  function handleTap(event: TouchEvent, point: Point): void {
    const isDoubleTap =
      lastTap !== null &&
      event.timeStamp - lastTap.time < DOUBLE_TAP_INTERVAL_MS &&
      getDistance(point, lastTap.point) < TAP_TOLERANCE_PIXELS;
    lastTap = isDoubleTap ? null : { point, time: event.timeStamp };
    if (!isDoubleTap) return;
    // The browser would otherwise select the word under the finger.
    if (event.cancelable) event.preventDefault();
    handlers.onDoubleTap(point);
  }

  function handleTouchEnd(event: TouchEvent): void {
    if (lastPinch) handlers.onPinchEnd();
    lastPinch = measurePinch(event);
    const [point] = Array.from(event.changedTouches, toPoint);
    if (point && tapStart && getDistance(point, tapStart) < TAP_TOLERANCE_PIXELS)
      handleTap(event, point);
  }

  function handleWheel(event: WheelEvent): void {
    if (!event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    const delta = clampValue(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
    handlers.onWheelZoom({ factor: Math.exp(-delta * WHEEL_ZOOM_RATE), origin: toPoint(event) });
  }

  const listeners = new AbortController();
  const options = { passive: false, signal: listeners.signal };
  element.addEventListener('touchstart', handleTouchStart, { ...options, passive: true });
  element.addEventListener('touchmove', handleTouchMove, options);
  element.addEventListener('touchend', handleTouchEnd, options);
  element.addEventListener('touchcancel', handleTouchEnd, options);
  element.addEventListener('wheel', handleWheel, options);
  return () => listeners.abort();
}
