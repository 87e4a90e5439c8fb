import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useLayout';

/** In a narrower window, the label would make the title wrap. */
const MIN_LABELED_WINDOW_WIDTH = 360;

function SelectButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const props = { label: t('inbox.selection.start'), needsConnection: true, onPress };
  return width >= MIN_LABELED_WINDOW_WIDTH * fontScale ? (
    <Button {...props} variant="onDark" isCompact />
  ) : (
    <IconButton {...props} variant="onDark" icon="checkbox-outline" />
  );
}

/** The header's buttons. Without `onStartSelection`, the visible list has nothing to select. */
export function InboxActions({ onStartSelection }: { onStartSelection?: () => void }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isWide = useIsWide();
  return (
    <>
      {onStartSelection && <SelectButton onPress={onStartSelection} />}
      {/* A wide window has this button in its side rail. */}
      {!isWide && (
        <AddButton label={t('common.newDocument')} onPress={() => navigate('NewDocument')} />
      )}
    </>
  );
}
