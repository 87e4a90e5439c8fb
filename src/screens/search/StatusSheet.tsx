import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type DocumentStatus, documentStatusSchema } from '../../../core/schemas/document';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { STATUS_APPEARANCE } from '../../constants/documentAppearance';
import { SPACE } from '../../constants/theme';

interface StatusSheetProps {
  statuses: DocumentStatus[];
  onChange: (statuses: DocumentStatus[]) => void;
  onClose: () => void;
}

export function StatusSheet({ statuses, onChange, onClose }: StatusSheetProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(statuses);

  function toggleStatus(status: DocumentStatus): void {
    setSelection((current) =>
      current.includes(status) ? current.filter((other) => other !== status) : [...current, status],
    );
  }

  return (
    <Sheet
      title={t('search.status.title')}
      onClose={onClose}
      footer={<Button label={t('search.apply')} onPress={() => onChange(selection)} />}
    >
      <AppText variant="small" isSecondary>
        {t('search.status.hint')}
      </AppText>
      <View role="group" aria-label={t('search.status.title')} style={styles.pills}>
        <Pill
          role="checkbox"
          aria-checked={selection.length === 0}
          label={t('search.status.any')}
          isSelected={selection.length === 0}
          onPress={() => setSelection([])}
        />
        {documentStatusSchema.options.map((status) => {
          const isSelected = selection.includes(status);
          return (
            <Pill
              key={status}
              role="checkbox"
              aria-checked={isSelected}
              label={t(`common.status.${status}`)}
              icon={isSelected ? 'checkmark' : STATUS_APPEARANCE[status].icon}
              isSelected={isSelected}
              onPress={() => toggleStatus(status)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
