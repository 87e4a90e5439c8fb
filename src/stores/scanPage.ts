import { type Quad, WHOLE_PHOTO } from '../../core/scan/geometry';
import type { PageLayout } from '../../core/scan/paper';
import type { PageEdits } from '../../core/scan/renderPlan';
import type { DeviceError } from '../device/DeviceError';
import type { PageImage, ScanPhoto } from '../device/scanTools';

export interface ScanPage {
  id: number;
  status: 'processing' | 'ready' | 'failed';
  /** The cause of a failure, where the device can name it. */
  error?: DeviceError;
  /** The full-size photo: first the camera's or the picker's file, then its imported copy. */
  sourceUri: string;
  /** `detectedCorners` is null if page finding was unsure. */
  photo: (ScanPhoto & { detectedCorners: Quad | null }) | null;
  /** `corners` is present once the user has set them. */
  edits: Omit<PageEdits, 'corners'> & { corners?: Quad };
  /** The latest rendering, which lags behind `edits` while the page is processing. */
  image: (PageImage & { layout: PageLayout }) | null;
}

/** All that is needed to process a page again. */
export type PageSource = Pick<ScanPage, 'sourceUri' | 'edits'>;

export function getCorners({ edits, photo }: Pick<ScanPage, 'edits' | 'photo'>): Quad {
  return edits.corners ?? photo?.detectedCorners ?? WHOLE_PHOTO;
}

/** Whether the whole photo was kept without the user having chosen that. */
export function needsCropping({ edits, photo }: ScanPage): boolean {
  return photo?.detectedCorners === null && !edits.corners;
}

export function listImageUris({ sourceUri, photo, image }: ScanPage): string[] {
  return [sourceUri, photo?.previewUri, image?.uri, image?.thumbnailUri].filter(
    (uri) => uri !== undefined,
  );
}
