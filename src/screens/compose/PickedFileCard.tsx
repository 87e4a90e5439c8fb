import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { LocalFile } from '../../device/fileAccess';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useLayout';

interface PickedFileCardProps {
  file: LocalFile;
  disabled: boolean;
  onChange: () => void;
}

export function PickedFileCard({ file, disabled, onChange }: PickedFileCardProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const fileSize = useFormat().formatFileSize(file.byteCount);
  const fileProps = { icon: 'document-attach-outline', tone: 'success', title: file.name } as const;
  const buttonProps = {
    icon: 'swap-horizontal',
    label: t('compose.file.change'),
    variant: 'secondary',
    disabled,
    onPress: onChange,
  } as const;

  return (
    <Card isList style={styles.card}>
      {isWide ? (
        <EmptyState {...fileProps} message={fileSize}>
          <Button {...buttonProps} />
        </EmptyState>
      ) : (
        <ListRow {...fileProps} subtitle={fileSize} trailing={<IconButton {...buttonProps} />} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
