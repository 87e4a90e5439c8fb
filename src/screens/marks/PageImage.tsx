import { StyleSheet, View } from 'react-native';

import type { Size } from '../../../core/scan/geometry';
import { ELEVATION, FIXED_COLORS } from '../../constants/theme';
import type { PdfPage } from '../../hooks/viewer/usePdfPage';

interface PageImageProps {
  page: PdfPage;
  /** Has the page's proportions, and is zero until its parent has been measured. */
  size: Size;
  label: string;
}

export function PageImage({ page: { pdf, pageNumber }, size, label }: PageImageProps) {
  return (
    <View accessible role="img" aria-label={label} style={[styles.paper, size]}>
      {size.width > 0 && <pdf.Thumbnail pageNumber={pageNumber} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: FIXED_COLORS.paper, ...ELEVATION.medium },
});
