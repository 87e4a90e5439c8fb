import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureView } from './CaptureView';
import { CropView } from './CropView';
import { ReviewView } from './ReviewView';
import { SavingView } from './SavingView';
import { LeaveGuard } from '../../components/LeaveGuard';
import { useCameraAccess } from '../../hooks/scanner/useCameraAccess';
import { useSaveScan } from '../../hooks/scanner/useSaveScan';
import { useScan } from '../../hooks/scanner/useScan';
import type { ScreenProps } from '../../navigation/types';
import { getCorners } from '../../stores/scanPage';
import { showToast } from '../../stores/toastStore';

type Mode = 'capture' | 'review' | 'retake' | 'crop';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const { scan, endScan } = useScan(route.params ?? {});
  const access = useCameraAccess();
  const save = useSaveScan(scan, route.params ?? {}, openDocument);
  const [mode, setMode] = useState<Mode>('capture');
  const page = scan.pages[scan.selectedIndex];
  const showCamera = () => setMode('capture');
  const showReview = () => setMode('review');

  function openDocument(documentId: string): void {
    endScan();
    // The user may have left during the upload.
    if (!navigation.isFocused()) return;
    const { key, routes } = navigation.getState();
    const previousRoute = routes.at(-2);
    // Edit document may hold details that are not saved yet.
    if (previousRoute?.name === 'EditDocument') {
      showToast(t('compose.file.replaced'));
      return navigation.goBack();
    }
    const isAboveForm = previousRoute?.name === 'NewDocument';
    if (isAboveForm) {
      navigation.dispatch({
        ...StackActions.replace('Document', { documentId }),
        source: previousRoute.key,
        target: key,
      });
    }
    if (isAboveForm || route.params?.documentId) navigation.popTo('Document', { documentId });
    else navigation.replace('Document', { documentId });
  }

  function saveScan(): void {
    // A failure is shown beside the pages.
    showReview();
    save.run();
  }

  function discardScan(): void {
    endScan();
    save.discardDraft();
  }

  function renderMode() {
    if (save.isBusy)
      return <SavingView pages={scan.pages} save={save} onBack={navigation.goBack} />;
    if (!page || mode === 'capture' || mode === 'retake') {
      const retakenPage = mode === 'retake' ? page : undefined;
      return (
        <CaptureView
          scan={scan}
          access={access}
          retakenPage={retakenPage}
          onReview={showReview}
          onDone={saveScan}
          onBack={retakenPage ? showReview : navigation.goBack}
        />
      );
    }
    if (mode === 'crop' && page.photo) {
      return (
        <CropView
          photo={page.photo}
          initialCorners={getCorners(page)}
          onApply={(corners) => scan.editPage(page.id, { corners })}
          onClose={showReview}
        />
      );
    }
    return (
      <ReviewView
        scan={scan}
        page={page}
        save={save}
        onCrop={() => setMode('crop')}
        onRetake={() => setMode('retake')}
        onBack={showCamera}
      />
    );
  }

  const backHandlers = {
    capture: undefined,
    review: showCamera,
    retake: showReview,
    crop: showReview,
  };
  return (
    <>
      {renderMode()}
      <LeaveGuard
        action={save}
        hasUnsavedInput={scan.pages.length > 0}
        title={t('scanner.discard.title')}
        message={t('scanner.discard.message', { count: scan.pages.length })}
        onBack={save.isBusy ? undefined : backHandlers[mode]}
        onDiscard={discardScan}
      />
    </>
  );
}
