import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DocumentFinder } from './find/DocumentFinder';
import { GoToPageSheet } from './GoToPageSheet';
import { LinkSheet } from './LinkSheet';
import { PageSkeleton } from './PageSkeleton';
import { ThumbnailList } from './ThumbnailList';
import { ViewerToolbar } from './ViewerToolbar';
import { MIN_ZOOM, type OpenedPdf, type PdfPagesHandle } from '../../device/pdfRenderer';
import { useBackButton } from '../../hooks/useBackButton';
import type { FileSource } from '../../hooks/useCheckedFile';
import { createStylesHook } from '../../hooks/useTheme';
import { useOpenedPdf } from '../../hooks/viewer/useOpenedPdf';
import type { FileReference } from '../../services/fileService';
import { ErrorState } from '../ErrorState';

/** From this width the thumbnails are beside the page, and not below it. */
const SIDEBAR_MIN_WIDTH = 560;
/** From this width they are open at first, since the page is still large beside them. */
const OPEN_SIDEBAR_MIN_WIDTH = 960;

export interface DocumentViewerHandle {
  goToPage(pageNumber: number): void;
}

interface DocumentViewerProps {
  file: FileSource;
  /** Names `file` on the server, which extracts its text. With it, the viewer offers Find. */
  reference?: FileReference;
  pageCount: number;
  initialPageNumber?: number;
  onPageChange?: (pageNumber: number) => void;
  /** With `onToggleFullScreen`, the viewer shows a full-screen button. The parent hides its own controls. */
  isFullScreen?: boolean;
  onToggleFullScreen?: () => void;
  ref?: Ref<DocumentViewerHandle>;
}

/** Fills its parent, which keeps it clear of the status bar and the home bar. */
export function DocumentViewer({
  file,
  reference,
  pageCount,
  initialPageNumber = 1,
  onPageChange,
  ref,
  ...fullScreenProps
}: DocumentViewerProps) {
  const styles = useStyles();
  const { data: pdf, error, refetch, reportError } = useOpenedPdf(file);
  const pagesRef = useRef<PdfPagesHandle>(null);
  const [width, setWidth] = useState(0);
  const [lastPageNumber, setLastPageNumber] = useState(initialPageNumber);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [readyPdf, setReadyPdf] = useState<OpenedPdf>();
  const [thumbnailPreference, setThumbnailPreference] = useState<boolean>();
  const [isChoosingPage, setIsChoosingPage] = useState(false);
  const [isFindOpen, setIsFindOpen] = useState(false);
  // A file's text is fetched only once Find has been opened for that file.
  const [searchedSha256, setSearchedSha256] = useState<string>();
  const [linkAddress, setLinkAddress] = useState<string>();

  // A replaced file can have fewer pages than the one that was being read.
  const pageNumber = Math.max(1, Math.min(lastPageNumber, pageCount));
  const hasSidebar = width >= SIDEBAR_MIN_WIDTH;
  const hasThumbnails = thumbnailPreference ?? (width >= OPEN_SIDEBAR_MIN_WIDTH && pageCount > 1);

  function handlePageChange(nextPageNumber: number): void {
    setLastPageNumber(nextPageNumber);
    onPageChange?.(nextPageNumber);
  }

  function goToPage(requestedPageNumber: number): void {
    const nextPageNumber = Math.min(requestedPageNumber, pageCount);
    handlePageChange(nextPageNumber);
    pagesRef.current?.goToPage(nextPageNumber);
  }

  function openFind(): void {
    setSearchedSha256(reference?.sha256);
    setIsFindOpen(true);
  }

  useImperativeHandle(ref, () => ({ goToPage }));
  useBackButton(fullScreenProps.isFullScreen ? fullScreenProps.onToggleFullScreen : undefined);

  if (error) {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <ErrorState error={error} onRetry={refetch} />
      </ScrollView>
    );
  }

  return (
    <View
      style={styles.viewer}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <View style={[styles.viewer, hasSidebar && styles.withSidebar]}>
        <View style={styles.pages}>
          {pdf ? (
            <pdf.Pages
              ref={pagesRef}
              initialPageNumber={pageNumber}
              onReady={() => setReadyPdf(pdf)}
              onPageChange={handlePageChange}
              onZoomChange={setZoom}
              onLinkPress={setLinkAddress}
              onError={reportError}
            />
          ) : (
            <PageSkeleton progress={file.progress} />
          )}
        </View>
        {hasThumbnails && (
          <ThumbnailList
            key={hasSidebar ? 'sidebar' : 'strip'}
            pdf={pdf === readyPdf ? pdf : undefined}
            isHorizontal={!hasSidebar}
            pageNumber={pageNumber}
            pageCount={pageCount}
            onSelect={goToPage}
          />
        )}
      </View>
      {reference && reference.sha256 === searchedSha256 && (
        <DocumentFinder
          reference={reference}
          isSheetOpen={isFindOpen}
          onSheetOpenChange={setIsFindOpen}
          onGoToPage={goToPage}
        />
      )}
      <ViewerToolbar
        {...fullScreenProps}
        pageNumber={pageNumber}
        pageCount={pageCount}
        zoom={zoom}
        hasThumbnails={hasThumbnails}
        onToggleThumbnails={() => setThumbnailPreference(!hasThumbnails)}
        onChoosePage={() => setIsChoosingPage(true)}
        onFind={reference && openFind}
        onZoomBy={(factor) => pagesRef.current?.zoomBy?.(factor)}
      />
      {isChoosingPage && (
        <GoToPageSheet
          pageCount={pageCount}
          onSelect={goToPage}
          onClose={() => setIsChoosingPage(false)}
        />
      )}
      {linkAddress !== undefined && (
        <LinkSheet address={linkAddress} onClose={() => setLinkAddress(undefined)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  viewer: { flex: 1 },
  withSidebar: { flexDirection: 'row-reverse' },
  pages: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: isDark ? colors.background : colors.outline,
  },
  failure: { flexGrow: 1 },
}));
