import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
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

  if (!selection.isActive) {
    return (
      <View style={[styles.bar, styles.inactiveBar]}>
        <AppText variant="small" isSecondary>
          {t('inbox.sortOrder')}
        </AppText>
        <Button
          label={t('inbox.selection.start')}
          icon="checkmark-done-outline"
          variant="text"
          isCompact
          needsConnection
          onPress={selection.startSelection}
          style={styles.lastButton}
        />
      </View>
    );
  }

  return (
    <View style={[styles.bar, styles.activeBar]}>
      <IconButton icon="close" label={t('inbox.selection.end')} onPress={selection.endSelection} />
      <Button
        label={t(selection.isFull ? 'inbox.selection.clear' : 'inbox.selection.all')}
        variant="text"
        isCompact
        disabled={selection.isLoadingRows}
        onPress={selection.isFull ? selection.clearSelection : selection.selectAll}
      />
      <Button
        label={t('inbox.selection.confirm', { selectedCount: selection.selectedRows.length })}
        isCompact
        needsConnection
        onPress={onConfirm}
        style={styles.lastButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: SPACE.xs },
  inactiveBar: { paddingLeft: SPACE.xl, paddingRight: SPACE.md },
  activeBar: { paddingLeft: SPACE.md, paddingRight: SPACE.gutter },
  lastButton: { marginLeft: 'auto' },
});
