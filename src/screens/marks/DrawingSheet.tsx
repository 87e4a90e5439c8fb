import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DrawingPad } from './DrawingPad';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SPACE } from '../../constants/theme';
import { useDrawingSaving } from '../../hooks/marks/useDrawingSaving';
import { useSession } from '../../hooks/useSession';

/** Saving a blank pad removes the stored drawing. */
export function DrawingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const storedDrawing = useSession().user.drawing ?? '';
  // Until the first edit, the pad follows the stored drawing.
  const [editedDrawing, setEditedDrawing] = useState<string | null>(null);
  const saving = useDrawingSaving(onClose);
  const drawing = editedDrawing ?? storedDrawing;
  const hasEdits = drawing !== storedDrawing;

  function addStroke(stroke: string): void {
    setEditedDrawing((current) => (current ?? storedDrawing) + stroke);
  }

  return (
    <ConfirmSheet
      title={t('marks.drawing.title')}
      message={t('marks.drawing.hint')}
      confirmLabel={t('common.save')}
      action={saving}
      hasUnsavedInput={hasEdits}
      onConfirm={hasEdits ? () => saving.run(drawing) : onClose}
      onClose={onClose}
    >
      <DrawingPad drawing={drawing} onAddStroke={addStroke} />
      <Button
        label={t('marks.drawing.clear')}
        icon="refresh"
        variant="text"
        isCompact
        disabled={drawing === ''}
        onPress={() => setEditedDrawing('')}
        style={styles.clear}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ clear: { alignSelf: 'flex-end', marginTop: -SPACE.md } });
