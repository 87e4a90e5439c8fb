import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

/**
 * react-native-pdf, after RNPDFPdfView.mm: `setPage` needs a loaded document, and each layout applies
 * the first props that differ from their defaults again, which returns to the last page that was set.
 * Tests fire `load`, `scrollToPage` and `layout`, and read `visiblePage`.
 */
export function NativePdf({ ref, page = 1, ...props }) {
  const [visiblePage, setVisiblePage] = useState<number | null>(null);
  const nativeRef = useRef({ isLoaded: false, page, replaysPage: page !== 1 });

  function showPage(pageNumber: number): void {
    setVisiblePage(pageNumber);
    props.onPageChanged(pageNumber);
  }

  function loadDocument(): void {
    nativeRef.current.isLoaded = true;
    showPage(page);
    props.onLoadComplete();
  }

  useImperativeHandle(ref, () => ({
    setPage(pageNumber: number) {
      if (!nativeRef.current.isLoaded) return;
      nativeRef.current.page = pageNumber;
      showPage(pageNumber);
    },
  }));

  return (
    <View
      {...props}
      testID="pdf"
      visiblePage={visiblePage}
      onLoad={loadDocument}
      onScrollToPage={showPage}
      onLayout={() => nativeRef.current.replaysPage && showPage(nativeRef.current.page)}
    />
  );
}
