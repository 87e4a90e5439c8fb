import type { PDFPageProxy } from 'pdfjs-dist';

import type { Rectangle } from './pageLayout';

/** Height divided by width, after the page's crop box and rotation. */
export function getAspectRatio(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return height / width;
}

/** Percentages keep an element in position when its page is zoomed. */
export function toPercentages(region: Rectangle, pageSize: { width: number; height: number }) {
  return {
    left: `${(100 * region.left) / pageSize.width}%`,
    top: `${(100 * region.top) / pageSize.height}%`,
    width: `${(100 * region.width) / pageSize.width}%`,
    height: `${(100 * region.height) / pageSize.height}%`,
  };
}

/** Safari keeps a canvas's memory until its size is zero. */
function releaseCanvas(canvas: HTMLCanvasElement): void {
  canvas.remove();
  canvas.width = 0;
  canvas.height = 0;
}

export function releaseCanvases(container: HTMLElement | null): void {
  container?.querySelectorAll('canvas').forEach(releaseCanvas);
}

interface DrawOptions {
  /** Has the page's shape. Its previous canvas stays until the new one is complete. */
  container: HTMLElement;
  /** The width of the whole page, in CSS pixels. */
  pageWidth: number;
  /** The part to draw, in the same units. Defaults to the whole page. */
  region?: Rectangle;
  signal: AbortSignal;
}

/** Draws a page with its annotations and form values, at the display's resolution. */
export async function drawPage(page: PDFPageProxy, options: DrawOptions): Promise<void> {
  const { container, pageWidth, signal } = options;
  const viewport = page.getViewport({ scale: pageWidth / page.getViewport({ scale: 1 }).width });
  const { region = { left: 0, top: 0, width: viewport.width, height: viewport.height } } = options;

  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(region.width * devicePixelRatio));
  canvas.height = Math.max(1, Math.round(region.height * devicePixelRatio));
  Object.assign(canvas.style, { position: 'absolute' }, toPercentages(region, viewport));

  const scaleX = canvas.width / region.width;
  const scaleY = canvas.height / region.height;
  const transform = [scaleX, 0, 0, scaleY, -region.left * scaleX, -region.top * scaleY];
  const renderTask = page.render({ canvas, viewport, transform });
  const cancelRender = () => renderTask.cancel();
  signal.addEventListener('abort', cancelRender);
  try {
    await renderTask.promise;
    releaseCanvases(container);
    container.append(canvas);
  } catch (error) {
    releaseCanvas(canvas);
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelRender);
  }
}
