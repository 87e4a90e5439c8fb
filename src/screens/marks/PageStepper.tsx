import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ToastAnchor } from '../../components/ToastAnchor';
import { GoToPageSheet } from '../../components/viewer/GoToPageSheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';

interface PageStepperProps {
  pageNumber: number;
  pageCount: number;
  onChange: (pageNumber: number) => void;
}

export function PageStepper({ pageNumber, pageCount, onChange }: PageStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosingPage, setIsChoosingPage] = useState(false);
  useAnnouncement(t('viewer.page', { pageNumber }));
  return (
    <ToastAnchor style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('marks.placement.previousPage')}
        disabled={pageNumber === 1}
        isRepeatable
        onPress={() => onChange(pageNumber - 1)}
      />
      <Button
        label={t('viewer.position', { pageNumber, pageCount })}
        aria-label={t('viewer.positionLabel', { pageNumber, pageCount })}
        variant="text"
        isCompact
        onPress={() => setIsChoosingPage(true)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('marks.placement.nextPage')}
        disabled={pageNumber === pageCount}
        isRepeatable
        onPress={() => onChange(pageNumber + 1)}
      />
      {isChoosingPage && (
        <GoToPageSheet
          pageCount={pageCount}
          onSelect={onChange}
          onClose={() => setIsChoosingPage(false)}
        />
      )}
    </ToastAnchor>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
}));
