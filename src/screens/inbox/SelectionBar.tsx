import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SPACE } from '../../constants/theme';
import type { BatchSelection } from '../../hooks/inbox/useBatchSelection';

interface SelectionBarProps {
  selection: BatchSelection;
  onConfirm: () => void;
}

export function SelectionBar({ selection, onConfirm }: SelectionBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('inbox.selection.end')} onPress={selection.endSelection} />
      <Button
        label={t(selection.isFull ? 'inbox.selection.clear' : 'inbox.selection.all')}
        variant="text"
        isCompact
        disabled={selection.isLoadingRows}
        onPress={selection.isFull ? selection.selectNone : selection.selectAll}
      />
      <Button
        label={t('inbox.selection.confirm', { selectedCount: selection.selectedRows.length })}
        isCompact
        needsConnection
        disabled={selection.selectedRows.length === 0}
        onPress={onConfirm}
        style={styles.lastButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.gutter,
  },
  lastButton: { marginLeft: 'auto' },
});
