import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { SPACE } from '../../constants/theme';
import { MAX_ZOOM, MIN_ZOOM, type PdfPagesProps } from '../pdfRenderer';

const FIT_WIDTH_POLICY = 0;

type LocalPdfPagesProps = PdfPagesProps & { uri: string };

/** react-native-pdf's views share native state, so a screen beneath another one unmounts its view. */
export function PdfPages(props: LocalPdfPagesProps) {
  return useIsFocused() ? <NativePdfPages {...props} /> : null;
}

function NativePdfPages({
  uri,
  initialPageNumber,
  onReady,
  onPageChange,
  onLinkPress,
  onError,
  ref,
}: LocalPdfPagesProps) {
  const pdfRef = useRef<PdfRef>(null);
  // The `page` prop is unusable: iOS applies the first props again at each layout (RNPDFPdfView.mm).
  // `setPage` needs a loaded file, so the page waits here until then.
  const pendingPageNumberRef = useRef<number | null>(initialPageNumber);

  function goToPage(pageNumber: number): void {
    if (pendingPageNumberRef.current === null) pdfRef.current?.setPage(pageNumber);
    else pendingPageNumberRef.current = pageNumber;
  }
  useImperativeHandle(ref, () => ({ goToPage }));

  function handleLoad(): void {
    const pageNumber = pendingPageNumberRef.current;
    pendingPageNumberRef.current = null;
    if (pageNumber !== null && pageNumber > 1) goToPage(pageNumber);
    onReady();
  }

  function handlePageChange(pageNumber: number): void {
    if (pendingPageNumberRef.current === null) onPageChange(pageNumber);
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri, cache: false }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      spacing={SPACE.sm}
      enableDoubleTapZoom
      // The values of a filled form are annotations.
      enableAnnotationRendering
      renderActivityIndicator={() => <View />}
      onLoadComplete={handleLoad}
      onPageChanged={handlePageChange}
      onPressLink={onLinkPress}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
