import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';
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
  // A changed `page` prop reloads the native view, so later jumps go through `setPage`.
  const [mountPageNumber] = useState(initialPageNumber);
  useImperativeHandle(ref, () => ({
    goToPage: (pageNumber) => pdfRef.current?.setPage(pageNumber),
  }));

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri, cache: false }}
      trustAllCerts={false}
      page={mountPageNumber}
      fitPolicy={FIT_WIDTH_POLICY}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      spacing={SPACE.sm}
      enableDoubleTapZoom
      // The values of a filled form are annotations.
      enableAnnotationRendering
      renderActivityIndicator={() => <View />}
      onLoadComplete={() => onReady()}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onPressLink={onLinkPress}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
