import type { ComponentType, Ref } from 'react';

import type { Bytes } from './fileAccess';
import type { Size } from '../../core/scan/geometry';

/** At zoom 1 a page fits the viewer's width. */
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;
/** One press of a zoom button or key. */
export const ZOOM_STEP_FACTOR = 1.5;

export interface PdfPagesHandle {
  goToPage(pageNumber: number): void;
  /** Present if the renderer `hasZoomControl`. */
  zoomBy?(factor: number): void;
}

export interface PdfPagesProps {
  /** Read at mount only. Page numbers start at 1. */
  initialPageNumber: number;
  /** Called when a page is on screen, so that less urgent drawing can start. */
  onReady: () => void;
  onPageChange: (pageNumber: number) => void;
  onZoomChange: (zoom: number) => void;
  /** Called for a link that leaves the document. The renderer never opens one itself. */
  onLinkPress: (address: string) => void;
  onError: (error: unknown) => void;
  ref?: Ref<PdfPagesHandle>;
}

export interface PdfThumbnailProps {
  pageNumber: number;
  /** The page is fitted inside `width` × `height`. */
  width: number;
  height: number;
}

export interface OpenedPdf {
  /** All pages in one scrolling, zoomable column that fills its parent. */
  Pages: ComponentType<PdfPagesProps>;
  Thumbnail: ComponentType<PdfThumbnailProps>;
  /** In points, of the page as `Thumbnail` draws it: its crop box, rotated. */
  getPageSize(pageNumber: number): Promise<Size>;
  /** Releases every copy of the file that the renderer made. */
  close(): void;
}

export interface PdfFile {
  bytes: Bytes;
  sha256: string;
}

export interface PdfRenderer {
  /** False where only gestures can zoom. */
  hasZoomControl: boolean;
  /** Leaves `bytes` untouched, because they are hashed again before signing. */
  openPdf(file: PdfFile): Promise<OpenedPdf>;
}
