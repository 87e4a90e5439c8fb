import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CameraNotice } from './CameraNotice';
import { CaptureBar } from './CaptureBar';
import { PageStrip } from './PageStrip';
import { ScannerLayout } from './ScannerLayout';
import { ShutterButton } from './ShutterButton';
import { Viewfinder } from './Viewfinder';
import { LIMITS } from '../../../core/limits';
import { IconButton } from '../../components/IconButton';
import { useCamera } from '../../hooks/scanner/useCamera';
import type { CameraAccess } from '../../hooks/scanner/useCameraAccess';
import { usePhotoLibrary } from '../../hooks/scanner/usePhotoLibrary';
import type { ScanPage } from '../../stores/scanPage';
import type { Scan } from '../../stores/scanStore';
import { showToast } from '../../stores/toastStore';

interface CaptureViewProps {
  scan: Scan;
  access: CameraAccess;
  /** The page that the next photo replaces. Without it, photos are appended. */
  retakenPage?: ScanPage;
  onReview: () => void;
  onDone: () => void;
  onBack: () => void;
}

export function CaptureView({
  scan,
  access,
  retakenPage,
  onReview,
  onDone,
  onBack,
}: CaptureViewProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { cameraRef, traits, setTraits, isTorchOn, toggleTorch, capture } = useCamera(addPhotos);
  const library = usePhotoLibrary(addPhotos);
  const pageCount = scan.pages.length;
  const problem =
    access.status === 'denied' || access.status === 'unavailable' ? access.status : null;
  const freeCount = retakenPage ? 1 : LIMITS.scanPages - pageCount;

  function showLimit(): void {
    showToast(t('scanner.errors.pageLimit'));
  }

  function addPhotos(uris: string[], quarterTurns?: number): void {
    if (retakenPage && uris[0]) {
      scan.replacePhoto(retakenPage.id, uris[0], quarterTurns);
      onReview();
    } else if (!scan.addPhotos(uris, quarterTurns)) {
      showLimit();
    }
  }

  function reviewPage(index: number): void {
    // Leaving the camera would lose the shot in progress.
    if (capture.isBusy) return;
    scan.selectPage(index);
    onReview();
  }

  const footer = (
    <CaptureBar
      shutter={
        problem ? null : (
          <ShutterButton
            disabled={!traits}
            isBusy={capture.isBusy}
            onPress={freeCount > 0 ? capture.run : showLimit}
          />
        )
      }
      canFinish={pageCount > 0 && !capture.isBusy}
      onAddPhotos={freeCount > 0 ? () => library.run(freeCount) : showLimit}
      onDone={retakenPage ? undefined : onDone}
    />
  );

  return (
    <ScannerLayout
      title={
        retakenPage
          ? t('scanner.retakeTitle', { pageNumber: scan.selectedIndex + 1 })
          : t('scanner.title')
      }
      subtitle={pageCount === 0 ? t('scanner.noPages') : t('common.pages', { count: pageCount })}
      actions={
        traits?.hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flash' : 'flash-off-outline'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            variant={isTorchOn ? 'accent' : 'onDark'}
            onPress={toggleTorch}
          />
        )
      }
      controls={
        (pageCount > 0 || !problem) && (
          <PageStrip
            pages={scan.pages}
            selectedIndex={retakenPage && scan.selectedIndex}
            onSelect={reviewPage}
          />
        )
      }
      footer={footer}
      onBack={onBack}
    >
      {access.status === 'granted' && isFocused && (
        <Viewfinder
          cameraRef={cameraRef}
          traits={traits}
          isTorchOn={isTorchOn}
          onTraitsChange={setTraits}
          onFailure={access.markUnavailable}
        />
      )}
      {problem && <CameraNotice problem={problem} onRetry={access.askAgain} />}
    </ScannerLayout>
  );
}
