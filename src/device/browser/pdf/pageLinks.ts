import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { toPercentages } from './drawPage';

type PageReference = Parameters<PDFDocumentProxy['getPageIndex']>[0];
/** A name, or an array that starts with the page's reference or index (ISO 32000-2, 12.3.2). */
type Destination = string | [PageReference | number, ...unknown[]];

/** The fields that are used of pdf.js's untyped annotation data. */
interface Annotation {
  subtype: string;
  rect: number[];
  url?: string;
  unsafeUrl?: string;
  dest?: Destination;
}

export interface PageLink {
  bounds: ReturnType<typeof toPercentages>;
  address?: string;
  destination?: Destination;
}

export async function listPageLinks(page: PDFPageProxy): Promise<PageLink[]> {
  const viewport = page.getViewport({ scale: 1 });
  const annotations: Annotation[] = await page.getAnnotations();
  return annotations
    .filter(({ subtype, url, unsafeUrl, dest }) => subtype === 'Link' && (url ?? unsafeUrl ?? dest))
    .map(({ rect, url, unsafeUrl, dest }) => {
      const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rect);
      const region = {
        left: Math.min(x1, x2),
        top: Math.min(y1, y2),
        width: Math.abs(x2 - x1),
        height: Math.abs(y2 - y1),
      };
      return {
        bounds: toPercentages(region, viewport),
        address: url ?? unsafeUrl,
        destination: dest,
      };
    });
}

/** Resolves to null for a link whose destination is not a page of the file. */
export async function findDestinationPage(
  pdf: PDFDocumentProxy,
  destination: Destination | undefined,
): Promise<number | null> {
  try {
    const [target] =
      (typeof destination === 'string' ? await pdf.getDestination(destination) : destination) ?? [];
    return 1 + (typeof target === 'number' ? target : await pdf.getPageIndex(target));
  } catch {
    return null;
  }
}
