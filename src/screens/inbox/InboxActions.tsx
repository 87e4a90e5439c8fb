import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useLayout';

/** The header's buttons. Without `onStartSelection`, the visible list has nothing to select. */
export function InboxActions({ onStartSelection }: { onStartSelection?: () => void }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isWide = useIsWide();
  const SelectButton = isWide ? Button : IconButton;
  return (
    <>
      {onStartSelection && (
        <SelectButton
          icon="checkmark-done"
          variant="onDark"
          label={t('inbox.selection.start')}
          needsConnection
          onPress={onStartSelection}
        />
      )}
      {/* A wide window has this button in its side rail. */}
      {!isWide && (
        <AddButton label={t('common.newDocument')} onPress={() => navigate('NewDocument')} />
      )}
    </>
  );
}
