import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FilterPicker } from './FilterPicker';
import { PagePreview } from './PagePreview';
import { PageStrip } from './PageStrip';
import { PageToolbar } from './PageToolbar';
import { SaveFailure } from './SaveFailure';
import { ScannerLayout } from './ScannerLayout';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import type { SaveScan } from '../../hooks/scanner/useSaveScan';
import type { ScanPage } from '../../stores/scanPage';
import type { Scan } from '../../stores/scanStore';

interface ReviewViewProps {
  scan: Scan;
  page: ScanPage;
  save: SaveScan;
  onCrop: () => void;
  onRetake: () => void;
  /** Returns to the camera. */
  onBack: () => void;
}

/** The page editor: one page as it will be saved, with the tools that change it. */
export function ReviewView({ scan, page, save, onCrop, onRetake, onBack }: ReviewViewProps) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const pageNumber = scan.selectedIndex + 1;

  function deletePage(): void {
    setIsDeleting(false);
    if (scan.pages.length === 1) onBack();
    scan.deletePage(page.id);
  }

  return (
    <ScannerLayout
      title={t('scanner.pageTitle', { pageNumber, pageCount: scan.pages.length })}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('scanner.deletePage')}
          variant="onDark"
          onPress={() => setIsDeleting(true)}
        />
      }
      controls={
        <>
          <SaveFailure save={save} />
          {page.status !== 'failed' && <FilterPicker scan={scan} page={page} />}
          <PageToolbar scan={scan} page={page} onCrop={onCrop} onRetake={onRetake} />
          <PageStrip
            pages={scan.pages}
            selectedIndex={scan.selectedIndex}
            onSelect={scan.selectPage}
          />
        </>
      }
      footer={
        <>
          <Button
            label={t('scanner.addPage')}
            icon="add"
            variant="onDark"
            onPress={onBack}
            style={styles.button}
          />
          <Button
            label={t('common.done')}
            icon="checkmark"
            variant="accent"
            needsConnection
            onPress={save.run}
            style={styles.button}
          />
        </>
      }
      onBack={onBack}
    >
      <PagePreview key={page.id} page={page} pageNumber={pageNumber} />
      {isDeleting && (
        <ConfirmSheet
          title={t('scanner.deleteTitle', { pageNumber })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deletePage}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScannerLayout>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
