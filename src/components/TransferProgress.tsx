import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Progress } from './Progress';
import { LAYOUT, SPACE } from '../constants/theme';
import type { Action } from '../hooks/useAction';
import { IsLockedContext } from '../hooks/useIsLocked';

interface TransferProgressProps {
  label: string;
  action: Pick<Action, 'progress' | 'cancel'>;
}

/** The progress of an action's upload or download, with Cancel for as long as it can be stopped. */
export function TransferProgress({ label, action: { progress, cancel } }: TransferProgressProps) {
  const { t } = useTranslation();
  if (progress === null) return null;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <Progress label={label} fraction={progress} />
      </View>
      <IsLockedContext value={false}>
        {cancel && (
          <Button
            label={t('common.cancel')}
            aria-label={t('common.cancelTransfer')}
            variant="text"
            isCompact
            onPress={cancel}
          />
        )}
      </IsLockedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: LAYOUT.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  bar: { flex: 1 },
});
