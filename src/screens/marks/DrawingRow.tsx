import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawingSheet } from './DrawingSheet';
import { ListRow } from '../../components/ListRow';

export function DrawingRow() {
  const { t } = useTranslation();
  const [isDrawing, setIsDrawing] = useState(false);
  return (
    <>
      <ListRow
        icon="pencil-outline"
        title={t('marks.drawing.title')}
        subtitle={t('marks.drawing.summary')}
        needsConnection
        onPress={() => setIsDrawing(true)}
      />
      {isDrawing && <DrawingSheet onClose={() => setIsDrawing(false)} />}
    </>
  );
}
