import { useState } from 'react';
import { PdfView } from 'react-native-pdf-light';

import type { PdfThumbnailProps } from '../pdfRenderer';

export function PdfThumbnail({
  uri,
  pageNumber,
  width,
  height,
}: PdfThumbnailProps & { uri: string }) {
  const [failedPageNumber, setFailedPageNumber] = useState<number>();
  // iOS recycles the view with its picture (PdfView.swift), so a failure would show another file's page.
  if (failedPageNumber === pageNumber) return null;
  return (
    <PdfView
      source={uri}
      page={pageNumber - 1}
      resizeMode="contain"
      onError={() => setFailedPageNumber(pageNumber)}
      style={{ width, height }}
    />
  );
}
