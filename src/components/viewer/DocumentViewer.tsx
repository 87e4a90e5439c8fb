import type { Ref } from 'react';

import type { CheckedFile } from '../../services/fileService';
import type { Loadable } from '../../types/loadable';

export interface DocumentViewerHandle {
  goToPage(pageNumber: number): void;
}

interface DocumentViewerProps {
  file: Loadable<CheckedFile>;
  pageCount: number;
  onPageChange?: (pageNumber: number) => void;
  /** With `onToggleFullScreen`, the viewer shows a full-screen button. The parent hides its own controls. */
  isFullScreen?: boolean;
  onToggleFullScreen?: () => void;
  ref?: Ref<DocumentViewerHandle>;
}

export function DocumentViewer(_props: DocumentViewerProps) {
  return null;
}
